import { AsyncLocalStorage } from 'node:async_hooks';

import { Firestore, Query, QuerySnapshot, Transaction, WriteBatch } from 'firebase-admin/firestore';

export interface FirestoreUsage {
  readCount: number;
  writeCount: number;
}

const usageStorage = new AsyncLocalStorage<FirestoreUsage>();

/** Counts as Firestore bills: one read per document, and one for an empty query or a small count. */
function countReads(result: unknown): number {
  if (Array.isArray(result)) return result.length;
  return result instanceof QuerySnapshot ? Math.max(1, result.size) : 1;
}

function observeMethod(
  prototype: object,
  name: string,
  onCall: (usage: FirestoreUsage, result: unknown) => void,
) {
  const method = Reflect.get(prototype, name) as (...args: unknown[]) => unknown;
  Reflect.set(prototype, name, function (this: unknown, ...args: unknown[]) {
    const result = method.apply(this, args);
    const usage = usageStorage.getStore();
    if (usage) onCall(usage, result);
    return result;
  });
}

// The SDK exports this class as a type only.
const AggregateQuery = new Firestore().collection('unused').count().constructor as {
  prototype: object;
};

// `DocumentReference.get` calls `Firestore.getAll`, and every write goes through a `WriteBatch`.
const READ_METHODS = [
  [Firestore, 'getAll'],
  [Query, 'get'],
  [AggregateQuery, 'get'],
  [Transaction, 'get'],
  [Transaction, 'getAll'],
] as const;
for (const [{ prototype }, name] of READ_METHODS) {
  observeMethod(prototype, name, (usage, promise) => {
    (promise as Promise<unknown>).then(
      (result) => (usage.readCount += countReads(result)),
      () => undefined,
    );
  });
}
for (const name of ['create', 'set', 'update', 'delete']) {
  observeMethod(WriteBatch.prototype, name, (usage) => (usage.writeCount += 1));
}

/** Counts the Admin SDK reads and writes that `action` causes in this process. */
export async function countUsage<T>(
  action: () => Promise<T>,
): Promise<FirestoreUsage & { result: T }> {
  const usage = { readCount: 0, writeCount: 0 };
  const result = await usageStorage.run(usage, action);
  return { ...usage, result };
}
