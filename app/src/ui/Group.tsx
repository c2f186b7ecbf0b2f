import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { radius, space, themedStyles } from './theme';

interface GroupProps {
  title?: string;
  note?: string;
  /** `radiogroup` around `ChoiceRow`s. */
  role?: 'radiogroup';
  children: ReactNode;
}

/** Rows on one rounded surface. */
export function Group({ title, note, role, children }: GroupProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <Text heading={2} variant="detail" color="secondary" isStrong style={styles.aside}>
          {title}
        </Text>
      )}
      <View role={role} aria-label={role && title} style={styles.rows}>
        {Children.map(Children.toArray(children), (row, index) => (
          <>
            {index > 0 && <View style={styles.rule} />}
            {row}
          </>
        ))}
      </View>
      {note !== undefined && (
        <Text variant="caption" color="secondary" style={styles.aside}>
          {note}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  group: { gap: space.sm },
  aside: { paddingHorizontal: space.lg },
  rows: { borderRadius: radius.card, backgroundColor: colors.surface, overflow: 'hidden' },
  rule: { height: StyleSheet.hairlineWidth, marginLeft: space.lg, backgroundColor: colors.hairline },
}));
