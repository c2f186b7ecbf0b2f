import type { ReviewTotals } from '@photo-cleaner/core/cleanup/reviewSummary';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../../ui/announce';
import { Button } from '../../../ui/Button';
import { Text } from '../../../ui/Text';
import { space } from '../../../ui/theme';
import { strings } from '../strings';

export function Footer({ totals, onContinue }: { totals: ReviewTotals; onContinue: () => void }): ReactNode {
  useAnnouncement(strings.toDelete(totals));
  return (
    <View style={styles.footer}>
      <View accessible role="status" style={styles.words}>
        <Text variant="headline">{strings.toDelete(totals)}</Text>
        <Text variant="detail" color="secondary">
          {strings.frees(totals)}
        </Text>
      </View>
      <Button label={strings.continue} onPress={onContinue} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.lg, rowGap: space.sm },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 190 },
  button: { flexGrow: 1 },
});
