export { StudyListScreen as default } from '@/features/studies/StudyListScreen';
