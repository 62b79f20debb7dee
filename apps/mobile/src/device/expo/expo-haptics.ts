import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import type { Haptics } from '@/device/device-services';

function playFeedback(type: NotificationFeedbackType): void {
  // A phone without a vibrator rejects the call; the action that it confirms has already succeeded.
  notificationAsync(type).catch(() => undefined);
}

export const expoHaptics: Haptics = {
  signalSave: () => playFeedback(NotificationFeedbackType.Success),
  signalStrike: () => playFeedback(NotificationFeedbackType.Warning),
};
