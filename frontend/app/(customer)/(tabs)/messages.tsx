export { InboxScreen as default } from '../../../src/features/chat/InboxScreen';
