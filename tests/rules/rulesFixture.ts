import { readFileSync } from 'node:fs';
import path from 'node:path';

import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import {
  deleteDoc,
  doc,
  getDoc,
  setDoc,
  setLogLevel,
  updateDoc,
  type DocumentData,
  type Firestore,
} from 'firebase/firestore';

import { ROOT_DIRECTORY } from '../../dev/cli/environment';
import { getWorkerProjectId } from '../support/testBackend';

const USERS = {
  customer: { role: 'customer' },
  receiver: { role: 'customer' },
  stranger: { role: 'customer' },
  merchant: { role: 'merchant' },
  otherMerchant: { role: 'merchant' },
  driver: { role: 'driver' },
  otherDriver: { role: 'driver' },
  admin: { role: 'customer', isAdmin: true },
  suspended: { role: 'customer', isSuspended: true },
  deleted: { role: 'customer', deletionRequestedAt: 1 },
};

/** Each is also a uid, except `signedOut`. */
export type Caller = keyof typeof USERS | 'signedOut';
export const ALL_CALLERS = [...Object.keys(USERS), 'signedOut'] as Caller[];
export const ACCOUNT_HOLDERS = ALL_CALLERS.filter(
  (caller) => caller !== 'deleted' && caller !== 'signedOut',
);

type Request = (firestore: Firestore) => Promise<unknown>;

export const readDocument =
  (documentPath: string): Request =>
  (firestore) =>
    getDoc(doc(firestore, documentPath));
export const deleteDocument =
  (documentPath: string): Request =>
  (firestore) =>
    deleteDoc(doc(firestore, documentPath));
export const setDocument =
  (documentPath: string, fields: DocumentData): Request =>
  (firestore) =>
    setDoc(doc(firestore, documentPath), fields);
export const updateDocument =
  (documentPath: string, fields: DocumentData): Request =>
  (firestore) =>
    updateDoc(doc(firestore, documentPath), fields);

/** Loads firestore.rules, and stores the users and `documents` before each test. */
export function setUpRules(documents: Record<string, DocumentData>) {
  let environment: RulesTestEnvironment;
  const clients = new Map<Caller, Firestore>();
  const users = Object.entries(USERS).map(([uid, fields]): [string, DocumentData] => [
    `users/${uid}`,
    {
      authId: uid,
      name: uid,
      language: 'en',
      isAdmin: false,
      isSuspended: false,
      deletionRequestedAt: null,
      ...fields,
    },
  ]);

  beforeAll(async () => {
    // The SDK logs each denied write.
    setLogLevel('silent');
    const rules = readFileSync(path.join(ROOT_DIRECTORY, 'firestore.rules'), 'utf8');
    environment = await initializeTestEnvironment({
      projectId: `${getWorkerProjectId()}-rules`,
      firestore: { rules },
    });
    for (const caller of ALL_CALLERS) {
      const context =
        caller === 'signedOut'
          ? environment.unauthenticatedContext()
          : environment.authenticatedContext(caller);
      clients.set(caller, context.firestore() as unknown as Firestore);
    }
  });
  beforeEach(async () => {
    await environment.clearFirestore();
    await environment.withSecurityRulesDisabled(async (context) => {
      const firestore = context.firestore();
      const batch = firestore.batch();
      for (const [documentPath, fields] of [...users, ...Object.entries(documents)])
        batch.set(firestore.doc(documentPath), fields);
      await batch.commit();
    });
  });
  afterAll(() => environment.cleanup());

  /** Sends `request` as each caller and returns those whom the rules allow. */
  return async function listAllowedCallers(request: Request): Promise<Caller[]> {
    const allowedCallers: Caller[] = [];
    for (const [caller, firestore] of clients) {
      try {
        await request(firestore);
        allowedCallers.push(caller);
      } catch (error) {
        if ((error as { code?: string }).code !== 'permission-denied') throw error;
      }
    }
    return allowedCallers;
  };
}
