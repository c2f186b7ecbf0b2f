import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { sizes, space, themedStyles } from './theme';
import { Touchable } from './Touchable';
import { useHasLargeText } from './useLayout';

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly Value[];
  labels: Readonly<Record<Value, string>>;
  value: Value | null;
  onChange: (value: Value) => void;
  /** `tabs` switch what is shown, where a `choice` sets a value. */
  kind?: 'choice' | 'tabs';
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  labels,
  value,
  onChange,
  kind = 'choice',
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <View role={kind === 'tabs' ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isChosen = option === value;
        return (
          <Touchable
            key={option}
            label={labels[option]}
            {...(kind === 'tabs'
              ? { role: 'tab', 'aria-selected': isChosen }
              : { role: 'radio', 'aria-checked': isChosen })}
            onPress={() => onChange(option)}
            style={[styles.segment, !hasLargeText && styles.even, isChosen && styles.chosen]}
          >
            <Text variant="detail" isStrong={isChosen} isCentered>
              {labels[option]}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: sizes.touch / 2, backgroundColor: colors.fill },
  segment: {
    flexGrow: 1,
    minHeight: sizes.touch,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: sizes.touch / 2,
    borderWidth: 3,
    borderColor: colors.fill,
  },
  even: { flexBasis: 0 },
  chosen: { backgroundColor: colors.raised },
}));
