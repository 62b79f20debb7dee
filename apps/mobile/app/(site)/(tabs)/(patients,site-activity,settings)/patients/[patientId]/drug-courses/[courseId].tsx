export { CourseScreen as default } from '@/features/drugs/detail/CourseScreen';
