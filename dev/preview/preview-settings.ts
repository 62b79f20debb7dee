/** localStorage keys through which a test, or a developer at the browser's console, configures the preview. */
export const PREVIEW_SETTING_KEYS = {
  apiUrl: 'preview.apiUrl',
  /** Any value makes the mail stand-in report that the device has no mail account. */
  hasNoMailAccount: 'preview.hasNoMailAccount',
};

/** The secure storage stand-in keeps its values in localStorage under this prefix. */
export const SECURE_KEY_PREFIX = 'preview.secure.';
