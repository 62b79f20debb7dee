export { StudyFormScreen as default } from '@/features/studies/StudyFormScreen';
