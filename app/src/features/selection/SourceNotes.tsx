import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../ui/Banner';
import { space } from '../../ui/theme';
import type { Load } from '../../ui/useLoad';
import type { OpenSource } from './openSelection';
import { strings } from './strings';

/** Says what the selection has lost to changes in the library. */
export function SourceNotes({ source, refresh }: { source: OpenSource; refresh: Load<void> }): ReactNode {
  const [dismissedFor, setDismissedFor] = useState<OpenSource | null>(null);
  const { droppedCount, hiddenCount } = source;
  return (
    <>
      {refresh.status === 'failed' && (
        <Banner
          tone="problem"
          title={strings.notes.stale}
          message={refresh.message}
          onRetry={refresh.retry}
          style={styles.note}
        />
      )}
      {droppedCount > 0 && dismissedFor !== source && (
        <Banner
          message={strings.notes.dropped(droppedCount)}
          onDismiss={() => setDismissedFor(source)}
          style={styles.note}
        />
      )}
      {hiddenCount > 0 && <Banner message={strings.notes.hidden(hiddenCount)} style={styles.note} />}
    </>
  );
}

const styles = StyleSheet.create({ note: { marginHorizontal: space.sm, marginTop: space.sm } });
