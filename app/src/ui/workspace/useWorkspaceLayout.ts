import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHasLargeText, useIsWide } from '../useLayout';

const TILE_SIDE = { usual: 135, largeText: 200 };
const GRID_SHARE_OF_SPLIT = 0.47;
/** What the dial and the mixes need side by side. */
const CONTROLS_WIDTH = 360;
/** In a lower window, such as a phone on its side, controls beneath the photos would leave no room for them. */
const ROOMY_HEIGHT = 600;

interface WorkspaceLayout {
  isSplit: boolean;
  /** Where there is no room to fix them, the controls and the timeline scroll away `above` the grid. */
  controlsAt: 'below' | 'beside' | 'above';
  gridWidth: number;
  columns: number;
}

export function useWorkspaceLayout(): WorkspaceLayout {
  const window = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const hasLargeText = useHasLargeText();
  const width = window.width - left - right;
  const isLow = window.height < ROOMY_HEIGHT;
  const isSplit = useIsWide() && !isLow;

  const fixedAt = isLow ? 'beside' : 'below';
  const widthNeeded = CONTROLS_WIDTH + (isLow ? 2 * TILE_SIDE.usual : 0);
  const controlsAt = hasLargeText || width < widthNeeded ? 'above' : fixedAt;
  const shared = controlsAt === 'beside' ? width - CONTROLS_WIDTH : width;
  const gridWidth = isSplit ? Math.round(shared * GRID_SHARE_OF_SPLIT) : shared;
  const columns = Math.max(2, Math.round(gridWidth / TILE_SIDE[hasLargeText ? 'largeText' : 'usual']));
  return { isSplit, controlsAt, gridWidth, columns };
}
