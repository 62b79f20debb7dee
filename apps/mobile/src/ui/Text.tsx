import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { typography, type ColorName } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';

import { preventDateWrapping } from './no-break-space';

type TextVariant = keyof typeof typography;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isStruck?: boolean;
  isCentered?: boolean;
}

const SECONDARY_VARIANTS: TextVariant[] = ['meta', 'caption', 'label'];
const MAX_FONT_SCALE = 2;

export function Text({
  variant = 'body',
  color,
  isStruck,
  isCentered,
  style,
  children,
  ...textProps
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const defaultColor = isStruck || SECONDARY_VARIANTS.includes(variant) ? 'textSecondary' : 'text';

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color ?? defaultColor], flexShrink: 1 },
        isStruck && { textDecorationLine: 'line-through' },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    >
      {typeof children === 'string' ? preventDateWrapping(children) : children}
    </NativeText>
  );
}
