import { randomInt } from 'node:crypto';

import { DAY_MS, HOUR_MS, OperationError } from '@super-delivery/domain';
import type { Transaction } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import type { BackendContext } from '../core/context';
import { checkQuota, type Quota } from '../core/quota';

const errorReason = 'sign_in_quota_exceeded';

export const PHONE_QUOTA: Quota = { name: 'signInPhone', limit: 10, windowMs: DAY_MS, errorReason };
/** Generous, because a carrier puts many phones behind one address. */
export const IP_ADDRESS_QUOTA: Quota = {
  name: 'signInIpAddress',
  limit: 300,
  windowMs: HOUR_MS,
  errorReason,
};

// The overall daily quota is split over counters, so that no document is hot. Existing accounts have
// their own half, so that a flood of new numbers cannot lock them out.
export const DAILY_SHARD_COUNT = 10;
export const DAILY_SHARD_QUOTA: Quota = {
  name: 'signInDaily',
  limit: 1000,
  windowMs: DAY_MS,
  errorReason,
};

interface SignInRequest {
  phone: string;
  ipAddress: string;
  hasAccount: boolean;
}

async function checkDailyQuota(
  context: BackendContext,
  transaction: Transaction,
  hasAccount: boolean,
) {
  const pool = hasAccount ? 'existing' : 'new';
  try {
    return await checkQuota(
      context,
      transaction,
      DAILY_SHARD_QUOTA,
      `${pool}:${randomInt(DAILY_SHARD_COUNT)}`,
    );
  } catch (error) {
    if (error instanceof OperationError) logger.error('sign_in_daily_quota_reached', { pool });
    throw error;
  }
}

/** Returns the functions that record this request against each quota. */
export async function checkSignInQuotas(
  context: BackendContext,
  transaction: Transaction,
  { phone, ipAddress, hasAccount }: SignInRequest,
): Promise<(() => void)[]> {
  return [
    await checkQuota(context, transaction, PHONE_QUOTA, phone),
    await checkQuota(context, transaction, IP_ADDRESS_QUOTA, ipAddress),
    await checkDailyQuota(context, transaction, hasAccount),
  ];
}
