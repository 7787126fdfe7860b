import '@expo/metro-runtime';

import { createFirestorePushService } from '@super-delivery/frontend/src/adapters/firestorePushService';
import { createNetInfoNetworkService } from '@super-delivery/frontend/src/adapters/netInfoNetworkService';
import { initializePersistentAuth } from '@super-delivery/frontend/src/adapters/persistentAuth';
import { AppRoot } from '@super-delivery/frontend/src/AppRoot';
import { registerRootComponent } from 'expo';
import { router } from 'expo-router';
import { browserLocalPersistence, initializeAuth } from 'firebase/auth';
import { Platform } from 'react-native';

import { connectToEmulators, signInAs } from './connectToEmulators';
import { createFakeLocation } from './fakeLocation';
import { createFakePush } from './fakePush';
import { PreviewMap } from './map/PreviewMap';
import { DevOverlay } from './overlay/DevOverlay';
import { readPreviewAddress } from './previewAddress';

const { backend } = connectToEmulators({
  ...readPreviewAddress(),
  createAuth: (app) =>
    Platform.OS === 'web'
      ? initializeAuth(app, { persistence: browserLocalPersistence })
      : initializePersistentAuth(app),
});
const services = {
  backend,
  MapView: PreviewMap,
  locationService: createFakeLocation(),
  networkService: createNetInfoNetworkService(),
  pushService: createFakePush(),
};

// The emulators' notifications feed the fake, so that banners appear in the preview.
const notificationSource = createFirestorePushService(backend);
notificationSource.onMessage(services.pushService.deliver);
void notificationSource.register();

globalThis.devTools = {
  signIn: (uid) => signInAs(backend, uid),
  navigate: (path) => router.push(path),
  location: services.locationService,
};

registerRootComponent(() => (
  <>
    <AppRoot services={services} />
    <DevOverlay backend={backend} />
  </>
));
