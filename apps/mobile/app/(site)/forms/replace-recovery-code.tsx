export { ReplaceRecoveryCodeScreen as default } from '@/features/identifiers/ReplaceRecoveryCodeScreen';
