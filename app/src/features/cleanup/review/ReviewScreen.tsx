import { TIDY } from '@photo-cleaner/core/cleanup/messages';
import type { SweepSetup } from '@photo-cleaner/core/model/sweep';
import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useCallback, type ReactNode } from 'react';
import { useAppDispatch } from '../../../state/hooks';
import { Button } from '../../../ui/Button';
import { Screen } from '../../../ui/Screen';
import { EmptyState } from '../../../ui/States';
import { AnalysisScreen } from '../../analysis/AnalysisScreen';
import { UnjudgedNote } from '../../analysis/UnjudgedNote';
import { useAnalysis, type JobOptions } from '../../analysis/useAnalysis';
import { ConfirmationScreen } from '../confirmation/ConfirmationScreen';
import { Deleting } from '../Deleting';
import { NoReview } from '../NoReview';
import { marksOf } from '../state/marks';
import { runSweep } from '../state/sweeps';
import { strings } from '../strings';
import { useGoHome } from '../useGoHome';
import { useCleanupInFront } from './useCleanupInFront';
import { Workspace } from './Workspace';

/** A sweep that finds something opens its review, which takes this one's place. */
function Sweeping({ setup }: { setup: SweepSetup }): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const goHome = useGoHome();
  const analysis = useAnalysis(
    useCallback((options: JobOptions) => dispatch(runSweep(setup, options)), [dispatch, setup]),
  );

  if (analysis.status !== 'done' || analysis.value.sets.length > 0) {
    return <AnalysisScreen title={strings.setup.title} analysis={analysis} onCancel={() => navigation.goBack()} />;
  }
  const { judgedCount, skipped, cloudOnlyIds } = analysis.value;
  return (
    <Screen title={strings.title} footer={<Button label={strings.done} onPress={goHome} />}>
      <EmptyState icon={CircleCheck} title={TIDY} message={strings.judged(judgedCount)} />
      <UnjudgedNote skipped={skipped} cloudOnlyIds={cloudOnlyIds} />
    </Screen>
  );
}

export function ReviewScreen(): ReactNode {
  const cleanup = useCleanupInFront();
  const { draft, deletion } = cleanup;
  const marks = marksOf(cleanup);
  if (deletion) {
    return (
      <Screen title={strings.title}>
        <Deleting deletion={deletion} />
      </Screen>
    );
  }
  // A deletion that was cut off can turn out to have taken everything, which leaves only Finish.
  if (marks?.sets.length === 0) return <ConfirmationScreen />;
  if (marks) return <Workspace key={marks.sweep.id} marks={marks} />;
  return draft ? <Sweeping setup={draft} /> : <NoReview title={strings.title} />;
}
