export { ChronicDetailScreen as default } from '@/features/gvhd/chronic/ChronicDetailScreen';
