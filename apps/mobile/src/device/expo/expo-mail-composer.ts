import { composeAsync, isAvailableAsync } from 'expo-mail-composer';

import type { MailComposer } from '@/device/device-services';

export const expoMailComposer: MailComposer = {
  isAvailable: isAvailableAsync,

  async openDraft({ to, cc, subject, body, attachment }) {
    await composeAsync({ recipients: to, ccRecipients: cc, subject, body, attachments: [attachment.uri] });
  },
};
