import { HOUR_MS } from '@super-delivery/domain';

import { encodePhoto } from './encodePhoto';
import { getPhotoRecords, savePhoto, toPhotoUrl } from './photoStorage';
import { hashWithSecret } from '../core/hashing';
import { defineOperation } from '../core/operation';
import { checkQuota, type Quota } from '../core/quota';

const PHOTO_QUOTA: Quota = { name: 'photos', limit: 600, windowMs: HOUR_MS };
const PHOTO_ID_LENGTH = 32;

export const uploadPhoto = defineOperation('uploadPhoto', 'user', async (context, input, user) => {
  // The keyed hash gives 128 unguessable bits that are the same for a retry.
  const photoId = hashWithSecret(context, `photo:${user.id}:${input.requestId}`).slice(
    0,
    PHOTO_ID_LENGTH,
  );
  const existing = await getPhotoRecords(context).doc(photoId).get();
  if (!existing.exists) {
    const photo = await encodePhoto(Buffer.from(input.base64, 'base64'));
    await context.firestore.runTransaction(async (transaction) => {
      const recordUse = await checkQuota(context, transaction, PHOTO_QUOTA, user.id);
      recordUse();
    });
    await savePhoto(context, user.id, photoId, photo);
  }
  return { photoUrl: toPhotoUrl(photoId) };
});
