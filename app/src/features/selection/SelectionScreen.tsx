import { NO_PHOTOS } from '@photo-cleaner/core/selection/opening';
import { useNavigation } from '@react-navigation/native';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useCallback, type ReactNode } from 'react';
import type { RouteProps } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { Screen } from '../../ui/Screen';
import { EmptyState } from '../../ui/States';
import { AnalysisScreen } from '../analysis/AnalysisScreen';
import { UnjudgedNote } from '../analysis/UnjudgedNote';
import { useAnalysis, type JobOptions } from '../analysis/useAnalysis';
import { openSelection, type OpenSource } from './openSelection';
import { selectSelection } from './selectionsSlice';
import { SourceNotes } from './SourceNotes';
import { strings } from './strings';
import { useFreshSource } from './useFreshSource';
import { Workspace } from './Workspace';

function NothingToPick({ reason, children }: { reason: string; children?: ReactNode }): ReactNode {
  const navigation = useNavigation();
  const action = { label: strings.goBack, onPress: () => navigation.goBack() };
  return (
    <Screen title={strings.title}>
      <EmptyState icon={ImageOff} title={reason} message={strings.emptyAdvice} action={action} />
      {children}
    </Screen>
  );
}

function OpenSelection({ id, first }: { id: string; first: OpenSource }): ReactNode {
  const { source, refresh } = useFreshSource(id, first);
  const selection = useAppSelector((state) => selectSelection(state, id));
  const notes = <SourceNotes source={source} refresh={refresh} />;
  const unjudged = <UnjudgedNote skipped={source.skipped} cloudOnlyIds={source.cloudOnlyIds} />;
  if (selection && source.picker.photos.length > 0) {
    return <Workspace selection={selection} picker={source.picker} notes={notes} footer={unjudged} />;
  }
  return (
    <NothingToPick reason={NO_PHOTOS}>
      {notes}
      {unjudged}
    </NothingToPick>
  );
}

export function SelectionScreen({ navigation, route }: RouteProps<'Selection'>): ReactNode {
  const dispatch = useAppDispatch();
  const { selectionId } = route.params;
  const analysis = useAnalysis(
    useCallback((options: JobOptions) => dispatch(openSelection(selectionId, options)), [dispatch, selectionId]),
  );

  if (analysis.status !== 'done') {
    return <AnalysisScreen title={strings.title} analysis={analysis} onCancel={() => navigation.goBack()} />;
  }
  if (!analysis.value) return <NothingToPick reason={strings.gone} />;
  return <OpenSelection id={selectionId} first={analysis.value} />;
}
