export { AdverseEventScreen as default } from '@/features/adverse-events/detail/AdverseEventScreen';
