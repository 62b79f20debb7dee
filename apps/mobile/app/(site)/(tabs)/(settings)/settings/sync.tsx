export { SyncScreen as default } from '@/features/sync/screen/SyncScreen';
