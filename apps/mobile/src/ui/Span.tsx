import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { fonts, type ColorName } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';

import { preventDateWrapping } from './no-break-space';

interface SpanProps {
  isBold?: boolean;
  isMono?: boolean;
  isStruck?: boolean;
  color?: ColorName;
  children: ReactNode;
}

/** A range inside a `Text`, from which it inherits every style that it does not set. */
export function Span({ isBold, isMono, isStruck, color, children }: SpanProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Text
      style={[
        isBold && { fontFamily: fonts.bold },
        isMono && { fontFamily: fonts.mono },
        isStruck && { textDecorationLine: 'line-through', color: colors.textSecondary },
        color && { color: colors[color] },
      ]}
    >
      {typeof children === 'string' ? preventDateWrapping(children) : children}
    </Text>
  );
}
