import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useCallback, useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { PermissionGate } from '../features/permission/PermissionGate';
import { PlatformContext } from '../platform/PlatformContext';
import type { Platform } from '../platform/types';
import { startUp } from '../state/startUp';
import { createStore } from '../state/store';
import { Page } from '../ui/Page';
import { ErrorState, LoadingState } from '../ui/States';
import { ThemeProvider } from '../ui/theme';
import { Toaster } from '../ui/Toaster';
import { useLoad } from '../ui/useLoad';
import { CrashBoundary } from './CrashBoundary';
import { Main } from './Main';
import { strings } from './strings';

interface AppProps {
  createPlatform: () => Promise<Platform>;
}

function Start({ createPlatform }: AppProps): ReactNode {
  const start = useLoad(
    useCallback(async () => {
      const platform = await createPlatform();
      const store = createStore(platform);
      await store.dispatch(startUp());
      return { platform, store };
    }, [createPlatform]),
  );
  useEffect(() => {
    if (start.status !== 'loading') hideSplash();
  }, [start.status]);

  if (start.status !== 'done') {
    return (
      <Page>
        {start.status === 'failed' ? (
          <ErrorState heading={1} title={strings.startFailed} message={start.message} onRetry={start.retry} />
        ) : (
          <LoadingState />
        )}
      </Page>
    );
  }
  return (
    <PlatformContext value={start.value.platform}>
      <Provider store={start.value.store}>
        <PermissionGate>
          <Main />
        </PermissionGate>
      </Provider>
    </PlatformContext>
  );
}

export function App(props: AppProps): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeProvider>
          <StatusBar style="auto" />
          <CrashBoundary>
            <Start {...props} />
          </CrashBoundary>
          <Toaster />
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
