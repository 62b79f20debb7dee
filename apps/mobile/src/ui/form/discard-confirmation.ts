import type { Confirmation } from '@/ui/sheets/useConfirm';

export const DISCARD_CONFIRMATION: Confirmation = {
  title: 'Discard changes?',
  message: 'What you entered has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};
