export { SiteLayout as default } from '@/navigation/SiteLayout';

// A link that opens a form gets the tabs beneath it, so that the form can close.
export const unstable_settings = { anchor: '(tabs)' };
