import { createNavigationContainerRef, type LinkingOptions } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { Platform } from 'react-native';

export type Routes = {
  Home: undefined;
  Source: undefined;
  Selection: { selectionId: string; show?: string };
  CleanupSetup: undefined;
  Review: undefined;
  Confirmation: undefined;
  History: undefined;
  Upgrade: undefined;
  Settings: undefined;
};

export type RouteProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation learns the app's routes
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends Routes {}
  }
}

export const navigationRef = createNavigationContainerRef<Routes>();

/** Addresses give a browser its Back and reload. No other app may link into the phone's screens. */
export const linking: LinkingOptions<Routes> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  config: {
    initialRouteName: 'Home',
    screens: {
      Home: '',
      Source: 'pick',
      Selection: 'selection/:selectionId',
      CleanupSetup: 'cleanup',
      Review: 'review',
      Confirmation: 'confirm',
      History: 'history',
      Upgrade: 'upgrade',
      Settings: 'settings',
    },
  },
};
