export { NewGradeScreen as default } from '@/features/adverse-events/forms/NewGradeScreen';
