export { ActiveOrdersScreen as default } from '../../../src/features/admin/ActiveOrdersScreen';
