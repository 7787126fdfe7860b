import type { BackendContext } from '@super-delivery/backend/src/core/context';
import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

type Dependencies = Pick<BackendContext, 'clock' | 'smsSender' | 'taskScheduler' | 'placeFilePath'>;

export function createEmulatorContext(
  projectId: string,
  dependencies: Dependencies,
): BackendContext {
  for (const name of ['FIRESTORE_EMULATOR_HOST', 'FIREBASE_AUTH_EMULATOR_HOST']) {
    if (!process.env[name]) throw new Error(`${name} is not set: run this through an npm script`);
  }
  const app =
    getApps().find(({ name }) => name === projectId) ?? initializeApp({ projectId }, projectId);
  return {
    ...dependencies,
    firestore: getFirestore(app),
    auth: getAuth(app),
    hashSecret: 'emulator',
  };
}
