import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { useIsNarrowWindow } from './useIsNarrowWindow';

test.each([
  { width: 390, fontScale: 1, expected: false },
  { width: 390, fontScale: 1.3, expected: true },
  { width: 320, fontScale: 1, expected: true },
  { width: 320, fontScale: 0.85, expected: true },
])('width $width at font scale $fontScale is narrow: $expected', async ({ width, fontScale, expected }) => {
  Dimensions.set({ window: { width, height: 844, scale: 3, fontScale } });

  const { result } = await renderHook(useIsNarrowWindow);

  expect(result.current).toBe(expected);
});
