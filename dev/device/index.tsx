import '@expo/metro-runtime';

import { createDeviceServices } from '@super-delivery/frontend/src/adapters/createDeviceServices';
import { initializePersistentAuth } from '@super-delivery/frontend/src/adapters/persistentAuth';
import { AppRoot } from '@super-delivery/frontend/src/AppRoot';
import { registerRootComponent } from 'expo';

import { connectToEmulators } from '../connectToEmulators';
import { DevOverlay } from '../overlay/DevOverlay';
import { readPreviewAddress } from '../previewAddress';

const { backend } = connectToEmulators({
  ...readPreviewAddress(),
  createAuth: initializePersistentAuth,
});
const services = createDeviceServices(backend);

registerRootComponent(() => (
  <>
    <AppRoot services={services} />
    <DevOverlay backend={backend} />
  </>
));
