import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../ui/Button';
import { Overlay } from '../../ui/Overlay';
import { Page } from '../../ui/Page';
import { strings } from '../../ui/strings';
import { Text } from '../../ui/Text';
import { space, ThemeProvider } from '../../ui/theme';

interface DarkroomProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** Covers the screen for as long as it is rendered. It is dark in either appearance, as photos are judged best so. */
export function Darkroom({ children, ...overlay }: DarkroomProps): ReactNode {
  return (
    <ThemeProvider scheme="dark">
      <Overlay {...overlay} isOpen>
        <Page layout="fill" ground="photos">
          <StatusBar style="light" />
          {children}
        </Page>
      </Overlay>
    </ThemeProvider>
  );
}

/** Its children are the buttons at its end. */
export function DarkroomBar({ title, detail, onClose, children }: DarkroomProps & { detail?: string }): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { marginTop: top }]}>
      <IconButton icon={X} label={strings.close} onPress={onClose} />
      <View style={styles.title}>
        <Text role="status" variant="headline">
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" color="secondary" numberOfLines={2}>
            {detail}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 52, flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.xs },
  title: { flex: 1, paddingHorizontal: space.xs },
});
