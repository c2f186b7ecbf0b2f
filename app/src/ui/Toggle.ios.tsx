import type { ReactNode } from 'react';
import { Switch } from 'react-native';
import { useTheme } from './theme';

export function Toggle({ isOn }: { isOn: boolean }): ReactNode {
  return <Switch value={isOn} trackColor={{ true: useTheme().colors.accent }} />;
}
