import { useWindowDimensions } from 'react-native';

export const GRID_GAP = 4;

export interface GridRowHeights {
  heading: number;
  overall: number;
  organ: number;
}

/** The row labels stay put while the visits scroll, so both need the same fixed heights at any text size. */
export function useGridRowHeights(): GridRowHeights {
  const { fontScale } = useWindowDimensions();
  return { heading: 36 * fontScale, overall: 42 * fontScale, organ: 30 * fontScale };
}
