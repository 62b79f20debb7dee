import type { ReactNode } from 'react';

import { Circle } from './Circle';
import { Text } from './Text';

/** `name` may be an e-mail address, which is the display name of a user who gave none. */
function getInitials(name: string): string {
  const words = name
    .replace(/@.*/, '')
    .split(/[\s._-]+/)
    .filter(Boolean);
  const letters = words.length > 1 ? words.map(([firstLetter]) => firstLetter) : [...words.join('')];
  return letters.slice(0, 2).join('').toUpperCase();
}

export function Avatar({ name, size = 40 }: { name: string; size?: number }): ReactNode {
  return (
    <Circle size={size}>
      <Text variant="header" color="primary" allowFontScaling={false} style={{ fontSize: size * 0.35 }}>
        {getInitials(name)}
      </Text>
    </Circle>
  );
}
