import { StackActions, useNavigation } from '@react-navigation/native';
import BrushCleaning from 'lucide-react-native/icons/brush-cleaning';
import type { ReactNode } from 'react';
import { Screen } from '../../ui/Screen';
import { EmptyState } from '../../ui/States';
import { strings } from './strings';

/** Where a browser's Forward or reload leads once the sweep is over. */
export function NoReview({ title }: { title: string }): ReactNode {
  const navigation = useNavigation();
  const action = { label: strings.start, onPress: () => navigation.dispatch(StackActions.popTo('CleanupSetup')) };
  return (
    <Screen title={title}>
      <EmptyState icon={BrushCleaning} title={strings.none} message={strings.noneHelp} action={action} />
    </Screen>
  );
}
