export { ReentryScreen as default } from '@/features/adverse-events/forms/ReentryScreen';
