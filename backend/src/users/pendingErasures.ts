import type { BackendContext } from '../core/context';

/** `pendingErasures/{uid}` exists from the deletion request until its erasure is complete. */
export function getPendingErasures({ firestore }: BackendContext) {
  return firestore.collection('pendingErasures');
}
