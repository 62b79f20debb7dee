export { PatientFormScreen as default } from '@/features/patients/form/PatientFormScreen';
