export { NewEventScreen as default } from '@/features/adverse-events/forms/NewEventScreen';
