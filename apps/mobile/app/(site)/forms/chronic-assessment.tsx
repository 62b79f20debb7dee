export { ChronicFormScreen as default } from '@/features/gvhd/chronic/ChronicFormScreen';
