export { PatientDetailScreen as default } from '@/features/patients/detail/PatientDetailScreen';
