import type { ReactNode } from 'react';

import { Circle } from './Circle';
import { Icon } from './Icon';
import type { IconName } from './icons';

export function IconCircle({ icon, size = 40 }: { icon: IconName; size?: number }): ReactNode {
  return (
    <Circle size={size}>
      <Icon name={icon} size={size / 2} color="primary" />
    </Circle>
  );
}
