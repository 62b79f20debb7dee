import type { ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';

import { useSeverityColors } from '@/ui/theme/severity';
import { radius } from '@/ui/theme/tokens';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
}

export function Skeleton({ width = '100%', height = 14 }: SkeletonProps): ReactNode {
  const { fill } = useSeverityColors(null);
  return <View style={{ width, height, borderRadius: radius.badge, backgroundColor: fill }} />;
}
