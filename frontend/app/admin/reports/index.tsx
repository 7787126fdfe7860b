export { ReportsScreen as default } from '../../../src/features/admin/ReportsScreen';
