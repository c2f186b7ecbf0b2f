import { timeLeftText } from '@photo-cleaner/core/model/amounts';
import { useKeepAwake } from 'expo-keep-awake';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../ui/announce';
import { Button } from '../../ui/Button';
import { Group } from '../../ui/Group';
import { ProgressBar } from '../../ui/ProgressBar';
import { Screen } from '../../ui/Screen';
import { ErrorState } from '../../ui/States';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { Findings } from './Findings';
import { ReadingLibrary } from './ReadingLibrary';
import { strings } from './strings';
import type { Analysis } from './useAnalysis';

interface AnalysisScreenProps {
  title: string;
  analysis: Analysis<unknown>;
  /** Leaves the screen. The job has been stopped. */
  onCancel: () => void;
}

function StayAwake(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** What a screen shows in its own place until its analysis is done. */
export function AnalysisScreen({ title, analysis, onCancel }: AnalysisScreenProps): ReactNode {
  const { progress, listing, isPaused, setIsPaused } = analysis;
  const headline = progress && (isPaused ? strings.paused : strings.stages[progress.stage]);
  useAnnouncement(headline);

  if (analysis.status === 'failed') {
    return (
      <Screen title={title}>
        <ErrorState title={strings.failed} message={analysis.message} onRetry={analysis.retry} />
      </Screen>
    );
  }
  if (!progress || !headline) {
    return (
      <Screen title={title}>
        <StayAwake />
        <ReadingLibrary progress={listing} />
      </Screen>
    );
  }

  function cancel(): void {
    setIsPaused(true);
    onCancel();
  }

  const footer = (
    <View style={styles.line}>
      <Button label={strings.cancel} variant="secondary" onPress={cancel} style={styles.button} />
      <Button
        label={isPaused ? strings.resume : strings.pause}
        icon={isPaused ? Play : Pause}
        variant={isPaused ? 'primary' : 'secondary'}
        onPress={() => setIsPaused(!isPaused)}
        style={styles.button}
      />
    </View>
  );
  return (
    <Screen title={title} footer={footer}>
      {!isPaused && <StayAwake />}
      <Group note={strings.reassurance}>
        <View style={styles.progress}>
          <Text heading={2} variant="title">
            {headline}
          </Text>
          <ProgressBar label={headline} done={progress.done} total={progress.total} />
          <View style={styles.line}>
            <Text variant="detail" isStrong>
              {strings.count(progress)}
            </Text>
            {progress.secondsLeft !== null && !isPaused && (
              <Text variant="detail" color="secondary">
                {timeLeftText(progress.secondsLeft)}
              </Text>
            )}
          </View>
        </View>
      </Group>
      <Findings found={progress.found} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { gap: space.md, padding: space.lg },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: space.sm },
  button: { flexGrow: 1, minWidth: '45%' },
});
