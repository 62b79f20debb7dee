export { UnlockScreen as default } from '@/features/identifiers/UnlockScreen';
