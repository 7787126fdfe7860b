import { deleteAccount } from './deleteAccount';
import { eraseAccount, erasePendingAccounts } from './eraseAccount';
import type { Feature } from '../core/feature';

export const usersFeature: Feature = {
  operations: [deleteAccount],
  tasks: { eraseAccount },
  dailyJobs: [erasePendingAccounts],
};
