import type { User } from '@super-delivery/domain';
import { FirebaseAuthError } from 'firebase-admin/auth';

import { removeAdsOfUser } from '../ads/moderation';
import type { BackendContext } from '../core/context';
import { takeDriverOffline } from '../dispatch/availability';
import { hideStore } from '../stores/erasure';

/** Releases the phone number and invalidates the refresh tokens. */
async function deleteAuthUser({ auth }: BackendContext, userId: string): Promise<void> {
  try {
    await auth.deleteUser(userId);
  } catch (error) {
    if (!(error instanceof FirebaseAuthError && error.hasCode('user-not-found'))) throw error;
  }
}

/** The part of a deletion that other users notice at once. Idempotent. */
export async function closeAccount(context: BackendContext, { id, role }: User): Promise<void> {
  if (role === 'merchant') await hideStore(context, id);
  if (role === 'driver') await takeDriverOffline(context, id);
  await removeAdsOfUser(context, id);
  await deleteAuthUser(context, id);
}
