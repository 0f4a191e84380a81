import type { ViewStyle } from 'react-native';
import { radii } from '../../theme';

export const GRID_COLUMN_COUNT = 3;
export const GRID_TILE_PADDING = 1;

/** Rounds the corners of the tile at index that are outer corners of the grid. */
export function getGridTileStyle(index: number, tileCount: number): ViewStyle {
  const columnIndex = index % GRID_COLUMN_COUNT;
  const isTop = index < GRID_COLUMN_COUNT;
  const isBottom = index + GRID_COLUMN_COUNT >= tileCount;
  const isLeft = columnIndex === 0;
  const isRight = columnIndex === GRID_COLUMN_COUNT - 1 || index === tileCount - 1;

  return {
    padding: GRID_TILE_PADDING,
    overflow: 'hidden',
    borderTopLeftRadius: isTop && isLeft ? radii.lg : 0,
    borderTopRightRadius: isTop && isRight ? radii.lg : 0,
    borderBottomLeftRadius: isBottom && isLeft ? radii.lg : 0,
    borderBottomRightRadius: isBottom && isRight ? radii.lg : 0,
  };
}
