export { NewCourseScreen as default } from '@/features/drugs/forms/NewCourseScreen';
