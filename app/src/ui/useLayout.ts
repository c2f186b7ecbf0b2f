import { useWindowDimensions } from 'react-native';
import { sizes } from './theme';

export function useIsWide(): boolean {
  return useWindowDimensions().width >= sizes.wide;
}

/** True where words that usually sit side by side need a line each. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > 1.3;
}
