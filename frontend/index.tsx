import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { initializeApp } from 'firebase/app';
import { getFirestore } from 'firebase/firestore';

import { createDeviceServices } from './src/adapters/createDeviceServices';
import { createFirebaseBackendClient } from './src/adapters/firebaseBackendClient';
import { initializePersistentAuth } from './src/adapters/persistentAuth';
import { requireVariable } from './src/adapters/requireVariable';
import { AppRoot } from './src/AppRoot';

const app = initializeApp({
  apiKey: requireVariable('EXPO_PUBLIC_FIREBASE_API_KEY', process.env.EXPO_PUBLIC_FIREBASE_API_KEY),
  projectId: requireVariable(
    'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
    process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  ),
  appId: requireVariable('EXPO_PUBLIC_FIREBASE_APP_ID', process.env.EXPO_PUBLIC_FIREBASE_APP_ID),
});
const services = createDeviceServices(
  createFirebaseBackendClient({
    auth: initializePersistentAuth(app),
    firestore: getFirestore(app),
    functionsUrl: requireVariable(
      'EXPO_PUBLIC_FUNCTIONS_URL',
      process.env.EXPO_PUBLIC_FUNCTIONS_URL,
    ),
  }),
);

registerRootComponent(() => <AppRoot services={services} />);
