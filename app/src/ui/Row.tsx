import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { space } from './theme';
import { Toggle } from './Toggle';
import { Touchable } from './Touchable';
import { useHasLargeText } from './useLayout';

interface Words {
  label: string;
  /** A second line. */
  detail?: string;
  /** Shown at the end of the row. */
  value?: string;
  icon?: Glyph;
  tone?: 'text' | 'accent' | 'danger';
}

/** In the order shown, which voice control relies on. */
function spoken({ label, detail, value }: Words): string {
  return [label, detail, value].filter(Boolean).join(', ');
}

function RowWords({ label, detail, value, icon, tone = 'text' }: Words): ReactNode {
  const hasLargeText = useHasLargeText();
  const valueText = value !== undefined && (
    <Text color="secondary" style={!hasLargeText && styles.value}>
      {value}
    </Text>
  );
  return (
    <>
      {icon && <Icon icon={icon} color={tone === 'danger' ? 'danger' : 'accent'} />}
      <View style={styles.words}>
        <Text color={tone}>{label}</Text>
        {detail !== undefined && (
          <Text variant="detail" color="secondary">
            {detail}
          </Text>
        )}
        {hasLargeText && valueText}
      </View>
      {!hasLargeText && valueText}
    </>
  );
}

interface RowProps extends Words {
  onPress?: () => void;
  /** For a row that leads to another screen. */
  hasChevron?: boolean;
  isDisabled?: boolean;
}

export function Row({ onPress, hasChevron, isDisabled, ...words }: RowProps): ReactNode {
  if (!onPress) {
    return (
      <View accessible style={styles.row}>
        <RowWords {...words} />
      </View>
    );
  }
  return (
    <Touchable label={spoken(words)} onPress={onPress} disabled={isDisabled} style={styles.row}>
      <RowWords {...words} />
      {hasChevron && <Icon icon={ChevronRight} size={18} color="secondary" />}
    </Touchable>
  );
}

interface ChoiceRowProps extends Words {
  isChosen: boolean;
  onPress: () => void;
  isDisabled?: boolean;
}

export function ChoiceRow({ isChosen, onPress, isDisabled, ...words }: ChoiceRowProps): ReactNode {
  return (
    <Touchable
      role="radio"
      label={spoken(words)}
      aria-checked={isChosen}
      onPress={onPress}
      disabled={isDisabled}
      style={styles.row}
    >
      <RowWords {...words} />
      <View style={styles.tick}>{isChosen && <Icon icon={Check} color="accent" />}</View>
    </Touchable>
  );
}

interface SwitchRowProps extends Words {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch. */
export function SwitchRow({ isOn, onChange, ...words }: SwitchRowProps): ReactNode {
  return (
    <Touchable
      role="switch"
      label={spoken(words)}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <RowWords {...words} />
      <View aria-hidden style={styles.untouchable}>
        <Toggle isOn={isOn} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
  },
  words: { flex: 1, gap: 2 },
  value: { maxWidth: '50%', textAlign: 'right' },
  tick: { width: 22 },
  untouchable: { pointerEvents: 'none' },
});
