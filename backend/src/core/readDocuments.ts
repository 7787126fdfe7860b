import type { DocumentReference, DocumentSnapshot, Transaction } from 'firebase-admin/firestore';

type SnapshotsOf<References> = {
  [Index in keyof References]: References[Index] extends { get(): Promise<infer Snapshot> }
    ? Snapshot
    : never;
};

/** Reads documents of different collections in one round trip. `getAll` types only one collection. */
export async function readDocuments<const References extends readonly { get(): unknown }[]>(
  transaction: Transaction,
  references: References,
): Promise<SnapshotsOf<References>> {
  const snapshots: DocumentSnapshot[] = await transaction.getAll(
    ...(references as unknown as DocumentReference[]),
  );
  return snapshots as SnapshotsOf<References>;
}
