import { DefaultTheme, NavigationContainer, type Theme as NavigationTheme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactNode } from 'react';
import { ConfirmationScreen } from '../features/cleanup/confirmation/ConfirmationScreen';
import { HistoryScreen } from '../features/cleanup/history/HistoryScreen';
import { ReviewScreen } from '../features/cleanup/review/ReviewScreen';
import { SetupScreen } from '../features/cleanup/setup/SetupScreen';
import { HomeScreen } from '../features/home/HomeScreen';
import { SelectionScreen } from '../features/selection/SelectionScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { SourceScreen } from '../features/source/SourceScreen';
import { UpgradeScreen } from '../features/upgrade/UpgradeScreen';
import { usePlatform } from '../platform/PlatformContext';
import { ScreenFrame } from '../shell/ScreenFrame';
import { strings } from '../shell/strings';
import { useTheme, type Theme } from '../ui/theme';
import { headerOptions } from './header';
import { linking, navigationRef, type Routes } from './routes';

const Stack = createNativeStackNavigator<Routes>();

function navigationTheme({ scheme, colors }: Theme): NavigationTheme {
  const { accent, listGround, text, hairline } = colors;
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { primary: accent, notification: accent, background: listGround, card: listGround, text, border: hairline },
  };
}

export function Navigator({ onReady }: { onReady: () => void }): ReactNode {
  const theme = useTheme();
  const { store } = usePlatform();
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={useMemo(() => navigationTheme(theme), [theme])}
      linking={linking}
      documentTitle={{ formatter: (options) => strings.windowTitle(options?.title) }}
      onReady={onReady}
    >
      <Stack.Navigator
        screenOptions={{ ...headerOptions, title: '' }}
        screenLayout={({ children }) => <ScreenFrame>{children}</ScreenFrame>}
      >
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="Selection" component={SelectionScreen} options={{ fullScreenGestureEnabled: false }} />
        <Stack.Screen name="Source" component={SourceScreen} />
        <Stack.Screen name="CleanupSetup" component={SetupScreen} />
        <Stack.Screen name="Review" component={ReviewScreen} options={{ fullScreenGestureEnabled: false }} />
        <Stack.Screen name="Confirmation" component={ConfirmationScreen} />
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        {store && <Stack.Screen name="Upgrade" component={UpgradeScreen} options={{ presentation: 'modal' }} />}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
