import { getCollection } from '@super-delivery/backend/src/core/collections';
import { MAX_ADDRESS_COUNT, OperationError, PHNOM_PENH_CENTRE } from '@super-delivery/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { createAddress, createUser } from '../../dev/seed/accounts';
import { navigateTo, renderApp, setUpAppBackend } from '../support/renderApp';

const WORK = { label: 'Work', lat: 11.5731, lng: 104.9188, text: 'Vattanac Capital' };

const backend = setUpAppBackend();

async function pressWhenEnabled(testId: string) {
  await waitFor(() => expect(screen.getByTestId(testId)).toBeEnabled());
  fireEvent.press(screen.getByTestId(testId));
}

async function readDocuments<Name extends 'addresses' | 'orders'>(name: Name) {
  return (await getCollection(backend.context, name).get()).docs.map((document) => document.data());
}

async function openRideQuote() {
  const { id } = await createUser(backend);
  await createAddress(backend, id, WORK);
  const app = await renderApp(id);
  await screen.findByTestId('address-chip');
  navigateTo('/ride');
  await pressWhenEnabled('place-saved-0');
  await screen.findByTestId('vehicle-moto');
  return app;
}

describe('saved addresses', () => {
  it('saves a typed address with an approximate pin when location and geocoder fail', async () => {
    const app = await renderApp((await createUser(backend)).id);
    app.locationService.setPermission('denied');
    await pressWhenEnabled('address-chip');
    jest
      .spyOn(app.backend, 'callOperation')
      .mockRejectedValue(new OperationError('internal', 'injected'));

    await pressWhenEnabled('add-address');
    fireEvent.changeText(await screen.findByTestId('typed-address'), 'House 12, Street 302');
    await pressWhenEnabled('confirm-location');
    await pressWhenEnabled('save-address');

    await waitFor(async () =>
      expect(await readDocuments('addresses')).toMatchObject([
        { ...PHNOM_PENH_CENTRE, label: 'Home', text: 'House 12, Street 302', isApproximate: true },
      ]),
    );
  });

  it('disables add-address and names the limit at 10 addresses', async () => {
    const { id } = await createUser(backend);
    for (const index of range(MAX_ADDRESS_COUNT))
      await createAddress(backend, id, { id: `${id}_${index}` });
    await renderApp(id);

    await pressWhenEnabled('address-chip');

    await screen.findByText(/You can save up to 10 addresses/);
    expect(screen.getByTestId('add-address')).toBeDisabled();
  });
});

describe('ride booking', () => {
  it('creates one order when request-ride is pressed five times', async () => {
    await openRideQuote();

    const button = screen.getByTestId('request-ride');
    range(5).forEach(() => fireEvent.press(button));

    await screen.findByTestId('tracking-status-requested');
    expect(await readDocuments('orders')).toHaveLength(1);
  });

  it('disables request-ride while offline', async () => {
    const app = await openRideQuote();

    app.setHasNetwork(false);

    await waitFor(() => expect(screen.getByTestId('request-ride')).toBeDisabled());
  });
});
