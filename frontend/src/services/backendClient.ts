import type {
  CollectionName,
  DocumentOf,
  OperationError,
  OperationInput,
  OperationName,
  OperationOutput,
} from '@super-delivery/domain';

export type Unsubscribe = () => void;
export type DocumentFields<Name extends CollectionName> = Omit<DocumentOf<Name>, 'id'>;
type FieldName<Name extends CollectionName> = keyof DocumentOf<Name> & string;

/** A Firestore query as plain data, so that it can also be a cache key. */
export interface QueryDescription<Name extends CollectionName> {
  where: [FieldName<Name>, '==' | '<' | '>' | '>=' | 'in' | 'array-contains', unknown][];
  orderBy?: [FieldName<Name>, 'asc' | 'desc'];
  limit: number;
}

/** The `orderBy` value and the ID of the last document of the previous page. */
export type PageCursor = [unknown, string];

export interface Observer<T> {
  /** Receives only data that the server confirmed, plus this client's pending writes. */
  onData: (data: T) => void;
  /** Ends the subscription. */
  onError: (error: OperationError) => void;
  /** Called when the subscription cannot reach the server. It recovers by itself. */
  onDisconnect?: () => void;
}

export interface CallOptions {
  timeoutMs?: number;
}

/** The app's whole interface to Firebase. Every method rejects with an `OperationError`. */
export interface BackendClient {
  /** The base of every photo path. */
  functionsUrl: string;
  signIn(customToken: string): Promise<void>;
  signOut(): Promise<void>;
  getUid(): string | null;
  subscribeToUid(onChange: (uid: string | null) => void): Unsubscribe;
  callOperation<Name extends OperationName>(
    name: Name,
    input: OperationInput<Name>,
    options?: CallOptions,
  ): Promise<OperationOutput<Name>>;
  subscribeToDocument<Name extends CollectionName>(
    collectionName: Name,
    id: string,
    observer: Observer<DocumentOf<Name> | null>,
  ): Unsubscribe;
  subscribeToQuery<Name extends CollectionName>(
    collectionName: Name,
    description: QueryDescription<Name>,
    observer: Observer<DocumentOf<Name>[]>,
  ): Unsubscribe;
  readPage<Name extends CollectionName>(
    collectionName: Name,
    description: QueryDescription<Name>,
    cursor: PageCursor | null,
  ): Promise<DocumentOf<Name>[]>;
  setDocument<Name extends CollectionName>(
    collectionName: Name,
    id: string,
    fields: DocumentFields<Name>,
  ): Promise<void>;
  updateDocument<Name extends CollectionName>(
    collectionName: Name,
    id: string,
    fields: Partial<DocumentFields<Name>>,
  ): Promise<void>;
  deleteDocument(collectionName: CollectionName, id: string): Promise<void>;
  /** Reopens the listeners' connection, which can be dead after the background or an outage. */
  reconnect(): Promise<void>;
}
