export type UserErrorReason = 'deletion_blocked_by_order';
