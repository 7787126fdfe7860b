export { SuspendedUsersScreen as default } from '../../src/features/admin/SuspendedUsersScreen';
