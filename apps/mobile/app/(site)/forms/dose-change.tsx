export { DoseChangeScreen as default } from '@/features/drugs/forms/DoseChangeScreen';
