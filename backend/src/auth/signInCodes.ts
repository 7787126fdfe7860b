import type { DocumentReference, Timestamp } from 'firebase-admin/firestore';

import type { BackendContext } from '../core/context';
import { hashWithSecret } from '../core/hashing';

/** `signInCodes/{hash of the phone number}`, unreadable by clients. */
export interface SignInCode {
  codeHash: string;
  failedAttemptCount: number;
  createdAt: number;
  deleteAt: Timestamp;
}

export function getSignInCodeReference(context: BackendContext, phone: string) {
  const id = hashWithSecret(context, `signInCode:${phone}`);
  return context.firestore.collection('signInCodes').doc(id) as DocumentReference<SignInCode>;
}

export function hashSignInCode(context: BackendContext, phone: string, code: string): string {
  return hashWithSecret(context, `${phone}:${code}`);
}
