import type { DeviceServices } from '@/device/device-services';

import { PREVIEW_SETTING_KEYS, SECURE_KEY_PREFIX } from '../preview-settings';
import { browserDocuments } from './browser-documents';
import { BrowserDatePicker } from './BrowserDatePicker';
import { showDocumentDialog } from './DocumentDialog';

export const browserDeviceServices: DeviceServices = {
  secureStorage: {
    getItem: async (key) => localStorage.getItem(SECURE_KEY_PREFIX + key),
    setItem: async (key, value) => localStorage.setItem(SECURE_KEY_PREFIX + key, value),
    removeItem: async (key) => localStorage.removeItem(SECURE_KEY_PREFIX + key),
  },
  documents: browserDocuments,
  mailComposer: {
    isAvailable: async () => localStorage.getItem(PREVIEW_SETTING_KEYS.hasNoMailAccount) === null,
    openDraft: ({ to, cc, subject, body, attachment }) =>
      showDocumentDialog('Mail composer', attachment, {
        To: to.join(', '),
        Cc: cc.join(', '),
        Subject: subject,
        Message: body,
        Attachment: attachment.name,
      }),
  },
  haptics: { signalSave: () => undefined, signalStrike: () => undefined },
  reportCrash: (error) => window.reportError(error),
  DatePicker: BrowserDatePicker,
};
