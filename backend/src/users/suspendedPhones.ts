import type { BackendContext } from '../core/context';
import { hashWithSecret } from '../core/hashing';

/** The document exists when a suspended account with the E.164 number `phone` was deleted. */
export function getSuspendedPhoneReference(context: BackendContext, phone: string) {
  return context.firestore.collection('suspendedPhones').doc(hashWithSecret(context, phone));
}
