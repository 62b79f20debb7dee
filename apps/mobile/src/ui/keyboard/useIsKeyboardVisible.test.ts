import { act, renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { useIsKeyboardVisible } from './useIsKeyboardVisible';

const emitEvent = (name: string) => act(() => DeviceEventEmitter.emit(name, {}));

test('a screen that mounts while the keyboard is closing ends with it hidden', () => {
  const previousScreen = renderHook(useIsKeyboardVisible);
  emitEvent('keyboardDidShow');
  emitEvent('keyboardWillHide');
  previousScreen.unmount();
  const { result } = renderHook(useIsKeyboardVisible);
  expect(result.current).toBe(true);

  emitEvent('keyboardDidHide');

  expect(result.current).toBe(false);
});
