export { LinkRequestFormScreen as default } from '@/features/registration/LinkRequestFormScreen';
