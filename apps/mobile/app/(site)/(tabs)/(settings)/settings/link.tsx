export { LinkRequestListScreen as default } from '@/features/registration/LinkRequestListScreen';
