export { PatientListScreen as default } from '@/features/patients/list/PatientListScreen';
