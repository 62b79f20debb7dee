export { StudyDetailScreen as default } from '@/features/studies/StudyDetailScreen';
