export { ApplicationsScreen as default } from '../../../src/features/admin/ApplicationsScreen';
