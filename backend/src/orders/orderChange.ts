import type { Transaction } from 'firebase-admin/firestore';

import type { BackendContext } from '../core/context';
import { deriveDocumentId } from '../core/hashing';
import type { OrderState } from '../dispatch/dispatchState';

/** An open transaction over one order. Changes to `order` and `dispatch` are saved at its end. */
export interface OrderChange extends OrderState {
  context: BackendContext;
  transaction: Transaction;
  now: number;
  /** Hashes of the requests already applied. Stored on the order, outside its schema. */
  requestKeys: string[];
  /** The driver whose offer or job this change ends. */
  freedDriverId: string | null;
}

/** Returns false if the request was already applied. Otherwise records it with the change. */
export function recordRequest(change: OrderChange, userId: string, requestId: string): boolean {
  const requestKey = deriveDocumentId(userId, requestId);
  if (change.requestKeys.includes(requestKey)) return false;
  change.requestKeys.push(requestKey);
  return true;
}
