import type { DocumentData } from 'firebase-admin/firestore';

import type { LocalBackend } from '../../dev/localBackend';

/** Returns every document of every collection, and every Auth user. The app has no subcollections. */
export async function dumpDatabase({ context }: LocalBackend) {
  const collections = await context.firestore.listCollections();
  const snapshots = await Promise.all(collections.map((collection) => collection.get()));
  const documents = snapshots
    .flatMap(({ docs }) => docs)
    .map((snapshot): { path: string; fields: DocumentData } => ({
      path: snapshot.ref.path,
      fields: snapshot.data(),
    }));
  const { users } = await context.auth.listUsers();
  return { documents, authUsers: users.map(({ uid, phoneNumber }) => ({ uid, phoneNumber })) };
}

export type DatabaseDump = Awaited<ReturnType<typeof dumpDatabase>>;

/** Replaces the backend's documents and Auth users with `dump`. The clock keeps its time. */
export async function restoreDatabase(backend: LocalBackend, dump: DatabaseDump): Promise<void> {
  const { firestore, auth } = backend.context;
  const time = backend.clock.now();
  await backend.reset();
  backend.clock.setTime(time);
  const batch = firestore.batch();
  for (const { path, fields } of dump.documents) batch.set(firestore.doc(path), fields);
  await Promise.all([batch.commit(), auth.importUsers(dump.authUsers)]);
}
