import { createHash, createHmac } from 'node:crypto';

import type { BackendContext } from './context';

/** Returns the same document ID for every retry of one user's request. */
export function deriveDocumentId(userId: string, requestId: string): string {
  return createHash('sha256').update(`${userId}:${requestId}`).digest('hex').slice(0, 24);
}

/** Returns a keyed hash of `value`, for low-entropy data that an unkeyed hash would not hide. */
export function hashWithSecret({ hashSecret }: Pick<BackendContext, 'hashSecret'>, value: string) {
  return createHmac('sha256', hashSecret).update(value).digest('hex');
}
