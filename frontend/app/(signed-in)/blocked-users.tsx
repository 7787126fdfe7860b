export { BlockedUsersScreen as default } from '../../src/features/chat/BlockedUsersScreen';
