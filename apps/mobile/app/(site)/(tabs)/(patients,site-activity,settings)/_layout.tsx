export { TabStackLayout as default } from '@/navigation/TabStackLayout';

// A link that opens a detail screen gets its tab's first screen beneath it, so that Back works.
export const unstable_settings = {
  patients: { anchor: 'index' },
  'site-activity': { anchor: 'activity' },
  settings: { anchor: 'settings/index' },
};
