export { SignScreen as default } from '@/features/review/sign/SignScreen';
