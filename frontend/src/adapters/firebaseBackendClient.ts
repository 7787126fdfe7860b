import {
  operationContracts,
  parseDocument,
  SECOND_MS,
  type CollectionName,
  type OperationInput,
  type OperationName,
  type OperationOutput,
  type OperationResponse,
} from '@super-delivery/domain';
import { omitBy, withTimeout } from 'es-toolkit';
import { onAuthStateChanged, signInWithCustomToken, type Auth } from 'firebase/auth';
import {
  collection,
  deleteDoc,
  disableNetwork,
  doc,
  enableNetwork,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  setDoc,
  startAfter,
  updateDoc,
  where,
  documentId,
  type DocumentData,
  type DocumentSnapshot,
  type Firestore,
  type QuerySnapshot,
  type SnapshotMetadata,
} from 'firebase/firestore';
import { getFunctions, httpsCallableFromURL } from 'firebase/functions';

import { toOperationError } from './firebaseErrors';
import type {
  BackendClient,
  CallOptions,
  Observer,
  PageCursor,
  QueryDescription,
} from '../services/backendClient';
import { recordServerTime } from '../services/serverClock';

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;
const LISTENER_OPTIONS = { includeMetadataChanges: true };

export interface FirebaseConnection {
  auth: Auth;
  firestore: Firestore;
  functionsUrl: string;
}

// An offline Firestore write never settles, so every request has a timeout.
async function sendRequest<T>(send: () => Promise<T>, timeoutMs = REQUEST_TIMEOUT_MS): Promise<T> {
  try {
    return await withTimeout(send, timeoutMs);
  } catch (error) {
    throw toOperationError(error);
  }
}

function createSnapshotObserver<Snapshot extends { metadata: SnapshotMetadata }, T>(
  observer: Observer<T>,
  parseSnapshot: (snapshot: Snapshot) => T,
) {
  const reportError = (error: unknown) => observer.onError(toOperationError(error));
  return {
    next(snapshot: Snapshot) {
      // A snapshot from the SDK's memory cache can be empty or partial, and must not replace data.
      if (snapshot.metadata.fromCache) return observer.onDisconnect?.();
      try {
        observer.onData(parseSnapshot(snapshot));
      } catch (error) {
        reportError(error);
      }
    },
    error: reportError,
  };
}

function parseDocuments<Name extends CollectionName>(name: Name, snapshot: QuerySnapshot) {
  return snapshot.docs.map((document) => parseDocument(name, document.id, document.data()));
}

export function createFirebaseBackendClient(connection: FirebaseConnection): BackendClient {
  const { auth, firestore, functionsUrl } = connection;
  const functions = getFunctions(auth.app);

  function buildQuery<Name extends CollectionName>(
    name: Name,
    description: QueryDescription<Name>,
    cursor: PageCursor | null = null,
  ) {
    const ordering = description.orderBy;
    return query(
      collection(firestore, name),
      ...description.where.map((filter) => where(...filter)),
      ...(ordering ? [orderBy(...ordering), orderBy(documentId(), ordering[1])] : []),
      ...(cursor ? [startAfter(...cursor)] : []),
      limit(description.limit),
    );
  }

  function callOperation<Name extends OperationName>(
    name: Name,
    input: OperationInput<Name>,
    { timeoutMs = REQUEST_TIMEOUT_MS }: CallOptions = {},
  ): Promise<OperationOutput<Name>> {
    const call = httpsCallableFromURL<unknown, OperationResponse>(
      functions,
      `${functionsUrl}/handleOperation`,
      { timeout: timeoutMs },
    );
    return sendRequest(async () => {
      await auth.authStateReady();
      // The callable protocol encodes undefined as null, which an optional field refuses.
      const definedInput = omitBy(input, (value) => value === undefined);
      const { data } = await call({ name, input: definedInput });
      recordServerTime(data.serverTime);
      return operationContracts[name].output.parse(data.output) as OperationOutput<Name>;
    }, timeoutMs);
  }

  return {
    functionsUrl,
    callOperation,
    signIn: (customToken) =>
      sendRequest(async () => void (await signInWithCustomToken(auth, customToken))),
    signOut: () => auth.signOut(),
    getUid: () => auth.currentUser?.uid ?? null,
    subscribeToUid: (onChange) => onAuthStateChanged(auth, (user) => onChange(user?.uid ?? null)),
    subscribeToDocument: (name, id, observer) =>
      onSnapshot(
        doc(firestore, name, id),
        LISTENER_OPTIONS,
        createSnapshotObserver(observer, (snapshot: DocumentSnapshot) =>
          snapshot.exists() ? parseDocument(name, id, snapshot.data()) : null,
        ),
      ),
    subscribeToQuery: (name, description, observer) =>
      onSnapshot(
        buildQuery(name, description),
        LISTENER_OPTIONS,
        createSnapshotObserver(observer, (snapshot: QuerySnapshot) =>
          parseDocuments(name, snapshot),
        ),
      ),
    readPage: (name, description, cursor) =>
      sendRequest(async () =>
        parseDocuments(name, await getDocsFromServer(buildQuery(name, description, cursor))),
      ),
    setDocument: (name, id, fields) => sendRequest(() => setDoc(doc(firestore, name, id), fields)),
    updateDocument: (name, id, fields) =>
      sendRequest(() => updateDoc(doc(firestore, name, id), fields as DocumentData)),
    deleteDocument: (name, id) => sendRequest(() => deleteDoc(doc(firestore, name, id))),
    async reconnect() {
      await disableNetwork(firestore);
      await enableNetwork(firestore);
    },
  };
}
