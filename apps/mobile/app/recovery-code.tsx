export { RecoveryCodeScreen as default } from '@/features/identifiers/RecoveryCodeScreen';
