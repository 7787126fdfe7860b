import { createTextSchema } from '../common';
import type { Ad, Thread } from './documents';
import { isAdVisible } from './visibility';

export const MAX_MESSAGE_LENGTH = 2000;
export const messageTextSchema = createTextSchema(1, MAX_MESSAGE_LENGTH);

export type ThreadSide = 'buyer' | 'seller';

export function getThreadId(adId: string, buyerId: string): string {
  return `${adId}_${buyerId}`;
}

export function getBlockId(userId: string, blockedUserId: string): string {
  return `${userId}_${blockedUserId}`;
}

/** Returns the side of the participant `userId`, and the side of the other participant. */
export function getThreadSides(
  { buyerId }: Pick<Thread, 'buyerId'>,
  userId: string,
): { ownSide: ThreadSide; peerSide: ThreadSide } {
  return userId === buyerId
    ? { ownSide: 'buyer', peerSide: 'seller' }
    : { ownSide: 'seller', peerSide: 'buyer' };
}

/** A sold ad starts no thread, but its threads stay open while it is visible, for the handover. */
export function canMessageAboutAd(
  ad: Pick<Ad, 'state' | 'soldAt'>,
  hasThread: boolean,
  now: number,
): boolean {
  return hasThread ? isAdVisible(ad, now) : ad.state === 'active';
}
