export { AcuteDetailScreen as default } from '@/features/gvhd/acute/AcuteDetailScreen';
