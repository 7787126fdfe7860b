import {
  createFirebaseBackendClient,
  type FirebaseConnection,
} from '@super-delivery/frontend/src/adapters/firebaseBackendClient';
import type { BackendClient } from '@super-delivery/frontend/src/services/backendClient';
import { initializeApp, type FirebaseApp } from 'firebase/app';
import { connectAuthEmulator, type Auth } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';

import { getFunctionsUrl, getPorts, PROJECT_ID } from './emulatorAddresses';

interface EmulatorOptions {
  host: string;
  basePort: number;
  createAuth: (app: FirebaseApp) => Auth;
  appName?: string;
}

/** Returns the app's production backend client, connected to the emulators. */
export function connectToEmulators(
  options: EmulatorOptions,
): FirebaseConnection & { backend: BackendClient } {
  const { host, basePort, createAuth, appName } = options;
  const ports = getPorts(basePort);
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'emulator' }, appName);
  const auth = createAuth(app);
  const firestore = getFirestore(app);
  connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firestore, host, ports.firestore);
  const connection = { auth, firestore, functionsUrl: getFunctionsUrl(host, basePort) };
  return { ...connection, backend: createFirebaseBackendClient(connection) };
}

/** The Auth emulator accepts unsigned JSON as a custom token. */
export function signInAs(backend: BackendClient, uid: string): Promise<void> {
  return backend.signIn(JSON.stringify({ uid }));
}
