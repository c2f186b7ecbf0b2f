import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { sizes, themedStyles } from './theme';
import { Touchable } from './Touchable';
import { useHasLargeText } from './useLayout';

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly Value[];
  labelOf: (value: Value) => string;
  value: Value | null;
  onChange: (value: Value) => void;
  /** `tabs` switch what is shown, and are equally wide. A `choice` sets a value, and fits a narrow place. */
  kind?: 'choice' | 'tabs';
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  labelOf,
  value,
  onChange,
  kind = 'choice',
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const isEven = !useHasLargeText() && kind === 'tabs';
  return (
    <View role={kind === 'tabs' ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isChosen = option === value;
        return (
          <Touchable
            key={option}
            label={labelOf(option)}
            {...(kind === 'tabs'
              ? { role: 'tab', 'aria-selected': isChosen }
              : { role: 'radio', 'aria-checked': isChosen })}
            onPress={() => onChange(option)}
            style={[styles.segment, isEven && styles.even, isChosen && styles.chosen]}
          >
            <Text variant="detail" isStrong={isChosen} isCentered>
              {labelOf(option)}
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
    borderRadius: sizes.touch / 2,
    borderWidth: 3,
    borderColor: colors.fill,
  },
  even: { flexBasis: 0 },
  chosen: { backgroundColor: colors.raised },
}));
