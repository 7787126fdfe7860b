export { AdminOrderScreen as default } from '../../../src/features/admin/AdminOrderScreen';
