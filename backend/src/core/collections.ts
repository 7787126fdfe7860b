import {
  DEFAULT_SETTINGS,
  OperationError,
  parseDocument,
  SETTINGS_ID,
  type CollectionName,
  type DocumentOf,
  type Settings,
} from '@super-delivery/domain';
import { omit } from 'es-toolkit';
import type {
  CollectionReference,
  DocumentData,
  DocumentSnapshot,
  QueryDocumentSnapshot,
} from 'firebase-admin/firestore';

import type { BackendContext } from './context';

/**
 * Returns a collection whose reads are validated by its domain schema. Reads omit fields that the
 * schema lacks, such as derived index fields, so change an existing document with `update`.
 */
export function getCollection<Name extends CollectionName>(
  { firestore }: Pick<BackendContext, 'firestore'>,
  name: Name,
): CollectionReference<DocumentOf<Name>, DocumentOf<Name>> {
  return firestore.collection(name).withConverter<DocumentOf<Name>, DocumentOf<Name>>({
    toFirestore: (document: DocumentData) => omit(document, ['id']),
    fromFirestore: (snapshot: QueryDocumentSnapshot) =>
      parseDocument(name, snapshot.id, snapshot.data()),
  });
}

/** Returns the snapshot's data, or refuses the operation with `not_found`. */
export function requireData<T>(snapshot: DocumentSnapshot<T>): T {
  const data = snapshot.data();
  if (!data) throw new OperationError('not_found', `${snapshot.ref.path} does not exist`);
  return data;
}

export async function readSettings(context: BackendContext): Promise<Settings> {
  const snapshot = await getCollection(context, 'settings').doc(SETTINGS_ID).get();
  return snapshot.data() ?? DEFAULT_SETTINGS;
}
