export { CreateSiteScreen as default } from '@/features/auth/CreateSiteScreen';
