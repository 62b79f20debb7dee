import type { ReactNode } from 'react';
import { Image } from 'react-native';

export function Logo({ size = 72 }: { size?: number }): ReactNode {
  return (
    <Image aria-hidden source={require('../../assets/logo.png')} style={{ width: size, height: size }} />
  );
}
