import Ionicons from '@expo/vector-icons/Ionicons';
import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { DriverState, Order, User } from '@super-delivery/domain';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, render } from '@testing-library/react-native';

import { ActiveOrderView } from './ActiveOrderView';
import * as appTextModule from '../../components/AppText';
import type { Observer } from '../../services/backendClient';
import type { MapViewProps } from '../../services/map';
import { createQueryClient } from '../../services/queryClient';
import { ServicesContext, type Services } from '../../services/ServicesContext';
import { CurrentUserContext } from '../../services/session';

const location = { lng: 104.92, text: 'Street 302', note: '', isApproximate: false };
const ride: Partial<Order> = {
  id: 'ride',
  type: 'ride',
  displayNumber: '4K7M',
  status: 'in_progress',
  statusHistory: [],
  customerId: 'customer',
  driverId: 'driver',
  driver: { name: 'Dara Sok', vehicle: 'moto', plate: '1AB-2345' },
  removedItems: [],
  pickup: { ...location, lat: 11.55 },
  dropoff: { ...location, lat: 11.58 },
  total: 1.3,
  khrRate: 4000,
};

/** Renders the ride with one position published, and returns spies cleared of those renders. */
function renderRide() {
  const renderText = jest.spyOn(appTextModule, 'AppText');
  const renderMap = jest.fn((_props: MapViewProps) => null);
  const observers: Observer<Partial<DriverState>>[] = [];
  const backend = {
    subscribeToDocument(_name: string, _id: string, observer: Observer<Partial<DriverState>>) {
      observers.push(observer);
      return () => undefined;
    },
  };
  function publishPosition(lat: number) {
    const state = { id: 'driver', activeOrderId: 'ride', lat, lng: 104.92, updatedAt: Date.now() };
    act(() => {
      for (const observer of observers) observer.onData(state);
      jest.advanceTimersByTime(0);
    });
  }

  render(
    <ServicesContext value={{ backend, MapView: renderMap } as unknown as Services}>
      <QueryClientProvider client={createQueryClient()}>
        <CurrentUserContext value={{ id: 'customer' } as User}>
          <BottomSheetModalProvider>
            <ActiveOrderView order={ride as Order} isNew={false} />
          </BottomSheetModalProvider>
        </CurrentUserContext>
      </QueryClientProvider>
    </ServicesContext>,
  );
  publishPosition(11.55);
  renderText.mockClear();
  renderMap.mockClear();
  return { renderText, renderMap, publishPosition };
}

beforeAll(() => Ionicons.loadFont());
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('renders no text except the ETA for a new driver position', () => {
  const { renderText, publishPosition } = renderRide();

  publishPosition(11.56);

  const renderedTexts = new Set(renderText.mock.calls.map(([props]) => props.children));
  expect([...renderedTexts]).toEqual(['About 9 minutes', 'On the trip']);
});

it('moves the driver marker to a new position', () => {
  const { renderMap, publishPosition } = renderRide();

  publishPosition(11.56);

  const marker = renderMap.mock.lastCall?.[0].markers?.find(({ kind }) => kind === 'driver');
  expect(marker?.position).toEqual({ lat: 11.56, lng: 104.92 });
});
