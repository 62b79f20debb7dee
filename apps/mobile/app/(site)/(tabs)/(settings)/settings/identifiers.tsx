export { IdentifiersScreen as default } from '@/features/identifiers/IdentifiersScreen';
