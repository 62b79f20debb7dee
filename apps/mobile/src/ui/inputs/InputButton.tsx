import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ButtonAction } from '@/ui/Button';
import { IconButton } from '@/ui/IconButton';

/** An icon button at the trailing edge of an `InputBox`. */
export function InputButton(action: Required<ButtonAction>): ReactNode {
  return (
    <View style={{ marginHorizontal: -10 }}>
      <IconButton {...action} color="textSecondary" />
    </View>
  );
}
