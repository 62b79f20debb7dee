export { AuditTrailScreen as default } from '@/features/audit/AuditTrailScreen';
