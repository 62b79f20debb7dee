export { EditEventScreen as default } from '@/features/adverse-events/forms/EditEventScreen';
