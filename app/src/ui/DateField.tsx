import type { Day } from '@photo-cleaner/core/model/time';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DatePicker } from './DatePicker';
import { Text } from './Text';
import { space } from './theme';

export interface DateFieldProps {
  label: string;
  value: Day;
  onChange: (day: Day) => void;
  max?: Day;
}

/** A row for a `Group`, with the system's date picker. */
export function DateField(props: DateFieldProps): ReactNode {
  return (
    <View style={styles.row}>
      <Text>{props.label}</Text>
      <DatePicker {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: 6,
  },
});
