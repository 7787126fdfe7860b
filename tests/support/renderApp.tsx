import path from 'node:path';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { answerConfirmation } from '@super-delivery/frontend/src/services/confirmation';
import type { MapViewProps } from '@super-delivery/frontend/src/services/map';
import {
  ServicesContext,
  type Services,
} from '@super-delivery/frontend/src/services/ServicesContext';
import { dismissToast } from '@super-delivery/frontend/src/services/toast';
import { onlineManager } from '@tanstack/react-query';
import { act, cleanup, configure } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { createEmulatorClient, type EmulatorClient } from './emulatorClient';
import { createFakeNetwork } from './fakeNetwork';
import { setUpBackend } from './testBackend';
import { ROOT_DIRECTORY } from '../../dev/cli/environment';
import { PROJECT_ID } from '../../dev/emulatorAddresses';
import { createFakeLocation } from '../../dev/fakeLocation';
import { createFakePush } from '../../dev/fakePush';

const clients: EmulatorClient[] = [];

function FakeMap({ markers = [] }: MapViewProps) {
  return (
    <View testID="map">
      {markers.map(({ id, kind }) => (
        <View key={id} testID={`map-marker-${kind}`} />
      ))}
    </View>
  );
}

/** Ends the app's process as a user would. AsyncStorage keeps its content. */
export async function closeApp(): Promise<void> {
  cleanup();
  await Promise.all(clients.splice(0).map((client) => client.close()));
  dismissToast();
  answerConfirmation(false);
  onlineManager.setOnline(true);
}

/** Returns the backend that the rendered app talks to. Each test starts on a fresh install. */
export function setUpAppBackend() {
  configure({ asyncUtilTimeout: 30_000 });
  beforeEach(() => AsyncStorage.clear());
  afterEach(closeApp);
  return setUpBackend(PROJECT_ID);
}

/** Renders the whole app against the emulators, signed in as `uid` unless it is null. */
export async function renderApp(uid: string | null, { hasNetwork = true } = {}) {
  const client = await createEmulatorClient(uid);
  clients.push(client);
  const network = createFakeNetwork(client, hasNetwork);
  const services = {
    backend: network.backend,
    MapView: FakeMap,
    locationService: createFakeLocation(),
    networkService: network,
    pushService: createFakePush(),
  } satisfies Services;
  renderRouter(path.join(ROOT_DIRECTORY, 'frontend/app'), {
    wrapper: ({ children }: PropsWithChildren) => (
      <ServicesContext value={services}>{children}</ServicesContext>
    ),
  });
  // renderRouter installs fake timers, which would stall the SDKs.
  jest.useRealTimers();
  return {
    ...services,
    setHasNetwork: (value: boolean) => act(() => network.setHasNetwork(value)),
  };
}

/** Opens `href` as a link would. Call it after the first screen is visible. */
export function navigateTo(href: string): void {
  act(() => router.push(href));
}
