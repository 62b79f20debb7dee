export { AcuteFormScreen as default } from '@/features/gvhd/acute/AcuteFormScreen';
