import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

export const headerOptions: NativeStackNavigationOptions = {
  headerShadowVisible: false,
  headerBackButtonDisplayMode: 'minimal',
};
