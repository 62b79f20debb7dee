import type { ReactNode } from 'react';

import type { IconName } from '@/ui/theme/icons';

import { Circle } from './Circle';
import { Icon } from './Icon';

export function IconCircle({ icon, size = 40 }: { icon: IconName; size?: number }): ReactNode {
  return (
    <Circle size={size}>
      <Icon name={icon} size={size / 2} color="primary" />
    </Circle>
  );
}
