import type { ReactNode } from 'react';
import type { RouteProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';

export function HomeScreen({ navigation }: RouteProps<'Home'>): ReactNode {
  return (
    <Screen title="Photo Cleaner">
      <Button label="Pick the best" onPress={() => navigation.navigate('Source')} />
      <Button label="Clean up" onPress={() => navigation.navigate('CleanupSetup')} />
    </Screen>
  );
}
