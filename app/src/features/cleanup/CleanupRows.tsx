import { useNavigation } from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { useAppSelector, useSelectorInFront } from '../../state/hooks';
import { Group } from '../../ui/Group';
import { Row } from '../../ui/Row';
import { selectCleanup, selectHasUnfinishedReview, selectHistory } from './state/cleanupState';
import { marksOf } from './state/marks';
import { strings } from './strings';

export function ContinueReviewRow(): ReactNode {
  const navigation = useNavigation();
  const totals = marksOf(useSelectorInFront(selectCleanup))?.totals;
  return (
    <Row
      icon={ListChecks}
      label={strings.home.continueReview}
      detail={totals && strings.toDelete(totals)}
      hasChevron
      onPress={() => navigation.navigate('Review')}
    />
  );
}

/** Home's ways into an open review and into past ones. */
export function CleanupRows(): ReactNode {
  const navigation = useNavigation();
  const hasReview = useAppSelector(selectHasUnfinishedReview);
  const hasHistory = useAppSelector(selectHistory).length > 0;
  if (!hasReview && !hasHistory) return null;
  return (
    <Group>
      {hasReview && <ContinueReviewRow />}
      {hasHistory && (
        <Row
          icon={ArchiveRestore}
          label={strings.home.history}
          detail={strings.home.historyDetail}
          hasChevron
          onPress={() => navigation.navigate('History')}
        />
      )}
    </Group>
  );
}
