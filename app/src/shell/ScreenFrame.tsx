import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import { noticeDismissed } from '../state/noticesSlice';
import { flushSaves } from '../state/saving';
import { Banner } from '../ui/Banner';
import { centredColumn, space } from '../ui/theme';
import { CrashBoundary } from './CrashBoundary';
import { strings } from './strings';

function Notices(): ReactNode {
  const dispatch = useAppDispatch();
  const { messages, saveFailure } = useAppSelector((state) => state.notices);
  if (!useIsFocused() || (messages.length === 0 && saveFailure === null)) return null;
  return (
    <View style={styles.notices}>
      {saveFailure !== null && (
        <Banner
          tone="problem"
          title={strings.saveFailed}
          message={saveFailure}
          onRetry={() => void dispatch(flushSaves())}
        />
      )}
      {messages.map((message) => (
        <Banner key={message} tone="problem" message={message} onDismiss={() => dispatch(noticeDismissed(message))} />
      ))}
    </View>
  );
}

/** Around every screen: the app's notices above it, and a way on if it crashes. */
export function ScreenFrame({ children }: { children: ReactNode }): ReactNode {
  return (
    <>
      <Notices />
      <CrashBoundary>{children}</CrashBoundary>
    </>
  );
}

const styles = StyleSheet.create({
  notices: { ...centredColumn, gap: space.sm, paddingVertical: space.sm },
});
