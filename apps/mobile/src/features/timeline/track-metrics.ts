import { type Timeline, type TrackMetrics } from '@graftline/clinical';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, typography } from '@/ui/theme/tokens';

export const TRACK_HEIGHT = 24;
/** The distance from a card's edge to the track. */
export const TRACK_INSET = spacing.lg;
export const MAX_LABEL_SCALE = 1.3;
/** The advance width of IBM Plex Mono, as a fraction of the font size. Inter's digits are about as wide. */
const CHARACTER_WIDTH_RATIO = 0.6;

/** The same for the axis and for every row, so that they line up. */
export function useTrackMetrics({ dayCount }: Timeline): TrackMetrics {
  const { width, fontScale } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const fontSize = typography.caption.fontSize * Math.min(fontScale, MAX_LABEL_SCALE);
  return {
    trackWidth: width - left - right - 2 * (spacing.screen + TRACK_INSET),
    characterWidth: fontSize * CHARACTER_WIDTH_RATIO,
    dayCount,
  };
}
