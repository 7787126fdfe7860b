import { blockUser } from './blockUser';
import { sendMessage } from './sendMessage';
import { unblockUser } from './unblockUser';
import type { Feature } from '../core/feature';

export const chatFeature: Feature = { operations: [sendMessage, blockUser, unblockUser] };
