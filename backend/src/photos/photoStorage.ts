import type { CollectionReference, Transaction, WriteBatch } from 'firebase-admin/firestore';

import type { BackendContext } from '../core/context';

export const PHOTO_VARIANTS = ['full', 'thumbnail'] as const;
export type PhotoVariant = (typeof PHOTO_VARIANTS)[number];
export type EncodedPhoto = Record<PhotoVariant, Buffer>;

/** `photos/{id}`. Its JPEGs are in `photoVariants/{id}_{variant}`. Clients can read neither. */
export interface PhotoRecord {
  ownerId: string;
  /** The number of stores, products, ads and orders that show the photo. */
  referenceCount: number;
  createdAt: number;
}

const PHOTO_URL_PREFIX = '/photos/';

export function toPhotoUrl(photoId: string): string {
  return `${PHOTO_URL_PREFIX}${photoId}`;
}

export function toPhotoId(photoUrl: string): string {
  return photoUrl.slice(PHOTO_URL_PREFIX.length);
}

export function getPhotoRecords({ firestore }: BackendContext) {
  return firestore.collection('photos') as CollectionReference<PhotoRecord>;
}

export function getVariantReference(context: BackendContext, photoId: string, variant: string) {
  return context.firestore.collection('photoVariants').doc(`${photoId}_${variant}`);
}

export async function savePhoto(
  context: BackendContext,
  ownerId: string,
  photoId: string,
  photo: EncodedPhoto,
): Promise<void> {
  const batch = context.firestore.batch();
  const record: PhotoRecord = { ownerId, referenceCount: 0, createdAt: context.clock.now() };
  batch.set(getPhotoRecords(context).doc(photoId), record);
  for (const variant of PHOTO_VARIANTS) {
    batch.set(getVariantReference(context, photoId, variant), { bytes: photo[variant] });
  }
  await batch.commit();
}

export function addPhotoDeletion(
  context: BackendContext,
  writer: Transaction | WriteBatch,
  photoId: string,
): void {
  writer.delete(getPhotoRecords(context).doc(photoId));
  for (const variant of PHOTO_VARIANTS)
    writer.delete(getVariantReference(context, photoId, variant));
}
