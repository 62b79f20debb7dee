import type { Edit } from '@/sync/edits';
import type { IconName } from '@/ui/theme/icons';

export const ACTION_ICONS: Record<Edit['action'], IconName> = {
  create: 'add',
  update: 'edit',
  strike: 'strike',
  confirm: 'check',
};
