export { StayInformedScreen as default } from '@/features/registration/StayInformedScreen';
