import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Sheet } from '../Sheet';
import { strings } from '../strings';
import { Text } from '../Text';
import { radius, space, themedStyles } from '../theme';
import { MODIFIER_NAME } from './listenToKeys';
import type { Shortcut } from './useShortcuts';

const KEY_NAMES: Record<string, string> = {
  $mod: MODIFIER_NAME,
  ArrowLeft: '←',
  ArrowRight: '→',
  ArrowUp: '↑',
  ArrowDown: '↓',
  Escape: 'Esc',
};

function keyText(key: string): string {
  return key
    .split(/\b\+/)
    .map((part) => KEY_NAMES[part] ?? (part.length === 1 ? part.toUpperCase() : part))
    .join(' ');
}

interface ShortcutsSheetProps {
  shortcuts: readonly Omit<Shortcut, 'run'>[];
  isOpen: boolean;
  onClose: () => void;
}

export function ShortcutsSheet({ shortcuts, ...sheet }: ShortcutsSheetProps): ReactNode {
  const styles = useStyles();
  return (
    <Sheet {...sheet} title={strings.shortcuts}>
      <View tabIndex={0} style={styles.list}>
        {shortcuts.map(({ label, keys }) => (
          <View key={label} accessible style={styles.line}>
            <Text style={styles.label}>{label}</Text>
            {keys.map((key) => (
              <Text key={key} variant="detail" isStrong isCentered style={styles.key}>
                {keyText(key)}
              </Text>
            ))}
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const useStyles = themedStyles((colors) => ({
  list: { gap: space.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  label: { flex: 1 },
  key: {
    minWidth: 32,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.small,
    backgroundColor: colors.fill,
    overflow: 'hidden',
  },
}));
