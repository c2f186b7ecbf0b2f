import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHasLargeText, useIsWide } from '../../ui/useLayout';

const TILE_SIDE = { usual: 135, largeText: 200 };
const GRID_SHARE_OF_SPLIT = 0.47;
/** In a lower window, such as a phone on its side, fixed controls would leave no room for the photos. */
const ROOMY_HEIGHT = 600;

interface WorkspaceLayout {
  isSplit: boolean;
  /** The timeline and the controls scroll away with the grid. */
  isCramped: boolean;
  gridWidth: number;
  columns: number;
}

export function useWorkspaceLayout(): WorkspaceLayout {
  const { width, height } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const hasLargeText = useHasLargeText();
  const isSplit = useIsWide() && height >= ROOMY_HEIGHT;
  const gridWidth = Math.round((width - left - right) * (isSplit ? GRID_SHARE_OF_SPLIT : 1));
  return {
    isSplit,
    isCramped: hasLargeText || height < ROOMY_HEIGHT,
    gridWidth,
    columns: Math.max(2, Math.round(gridWidth / TILE_SIDE[hasLargeText ? 'largeText' : 'usual'])),
  };
}
