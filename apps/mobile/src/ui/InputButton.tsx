import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ButtonAction } from './Button';
import { IconButton } from './IconButton';

/** An icon button at the trailing edge of an `InputBox`. */
export function InputButton(action: Required<ButtonAction>): ReactNode {
  return (
    <View style={{ marginHorizontal: -10 }}>
      <IconButton {...action} color="textSecondary" />
    </View>
  );
}
