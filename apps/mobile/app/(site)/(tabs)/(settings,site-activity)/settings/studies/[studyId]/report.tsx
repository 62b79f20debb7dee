export { StudyReportScreen as default } from '@/features/reports/screen/StudyReportScreen';
