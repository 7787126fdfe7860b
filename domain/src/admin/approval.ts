import type { ApprovalStatus } from '../common';

export type ReviewStatus = Exclude<ApprovalStatus, 'pending'>;

/** The statuses that an administrator can set, by current status. */
export const APPROVAL_TRANSITIONS: Record<ApprovalStatus, ReviewStatus[]> = {
  pending: ['rejected', 'approved'],
  approved: ['suspended'],
  rejected: ['approved'],
  suspended: ['approved'],
};
