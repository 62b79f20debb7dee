import { router } from 'expo-router';

import type { ButtonAction } from '@/ui/Button';

export const OPEN_SYNC_ACTION: ButtonAction = {
  label: 'Review',
  // The anchor puts Settings under the screen, even if that tab has not been opened yet.
  onPress: () => router.navigate('/settings/sync', { withAnchor: true }),
};
