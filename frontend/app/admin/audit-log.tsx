export { AuditLogScreen as default } from '../../src/features/admin/AuditLogScreen';
