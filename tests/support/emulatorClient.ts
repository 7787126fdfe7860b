import { randomUUID } from 'node:crypto';

import { deleteApp } from 'firebase/app';
import { initializeAuth, inMemoryPersistence } from 'firebase/auth';
import { terminate } from 'firebase/firestore';

import { readBasePort } from '../../dev/cli/environment';
import { connectToEmulators, signInAs } from '../../dev/connectToEmulators';
import { LOOPBACK_HOST } from '../../dev/emulatorAddresses';

/** Returns the app's own backend client, signed in as `uid` unless it is null. */
export async function createEmulatorClient(uid: string | null) {
  const { backend, auth, firestore } = connectToEmulators({
    host: LOOPBACK_HOST,
    basePort: readBasePort(),
    createAuth: (app) => initializeAuth(app, { persistence: inMemoryPersistence }),
    appName: randomUUID(),
  });
  if (uid) await signInAs(backend, uid);
  return {
    ...backend,
    async close() {
      await terminate(firestore);
      await deleteApp(auth.app);
    },
  };
}

export type EmulatorClient = Awaited<ReturnType<typeof createEmulatorClient>>;
