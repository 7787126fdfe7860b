export { ReportScreen as default } from '../../../src/features/admin/ReportScreen';
