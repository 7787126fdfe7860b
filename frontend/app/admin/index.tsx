export { AdminHomeScreen as default } from '../../src/features/admin/AdminHomeScreen';
