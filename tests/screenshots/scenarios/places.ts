import { MAX_ADDRESS_COUNT } from '@super-delivery/domain';
import { range } from 'es-toolkit';
import type { Page } from 'playwright-core';

import { createAddress, createDriverState, createUser } from '../../../dev/seed/accounts';
import { failOperation, findByTestId, holdOperation, navigateTo } from '../../support/browser';
import type { ScenarioTools } from '../scenario';

const WORK = {
  label: 'Work',
  lat: 11.5731,
  lng: 104.9188,
  text: 'Vattanac Capital, Monivong Boulevard',
  note: 'Level 12 reception',
};

async function dragMap(page: Page) {
  await page.mouse.move(120, 360);
  await page.mouse.down();
  await page.mouse.move(180, 460, { steps: 6 });
  await page.mouse.up();
}

async function createCustomerWithAddresses({ backend }: ScenarioTools) {
  const { id } = await createUser(backend);
  await createAddress(backend, id);
  await createAddress(backend, id, { ...WORK, id: `${id}_1` });
  return id;
}

export async function captureAddresses({ backend, openApp, capture }: ScenarioTools) {
  const { id } = await createUser(backend);
  const page = await openApp(id);
  await navigateTo(page, '/addresses');
  await findByTestId(page, 'add-address').waitFor();
  await capture(page, 'addresses-empty');

  await findByTestId(page, 'add-address').click();
  await findByTestId(page, 'pin-title').waitFor();
  await dragMap(page);
  await findByTestId(page, 'pin-title').waitFor();
  await capture(page, 'picker-map');

  const releaseSearch = await holdOperation(page, 'searchPlaces');
  await findByTestId(page, 'place-search').fill('market');
  await capture(page, 'picker-search-loading');
  await releaseSearch();
  await findByTestId(page, 'place-result-0').waitFor();
  await capture(page, 'picker-search');
  await findByTestId(page, 'place-search').fill('zzzqx');
  await findByTestId(page, 'place-search-empty').waitFor();
  await capture(page, 'picker-search-empty');
  await findByTestId(page, 'place-search').fill('https://maps.google.com/?q=11.5690,104.9300');
  await capture(page, 'picker-pasted-link');
  await findByTestId(page, 'place-result-0').click();
  await findByTestId(page, 'confirm-location').click();
  await findByTestId(page, 'save-address').waitFor();
  await capture(page, 'address-new');
  await findByTestId(page, 'save-address').click();
  await page.waitForURL(/\/home$/);

  await createAddress(backend, id, { ...WORK, id: `${id}_1`, isApproximate: true });
  await navigateTo(page, '/addresses');
  await findByTestId(page, 'address-1').waitFor();
  await capture(page, 'addresses');
  for (const index of range(2, MAX_ADDRESS_COUNT)) {
    await createAddress(backend, id, { id: `${id}_${index}`, label: `Shop ${index}` });
  }
  await findByTestId(page, 'address-9').waitFor();
  await capture(page, 'addresses-full');
  await findByTestId(page, 'edit-address-1').click();
  await capture(page, 'address-edit');
}

export async function capturePickerFailures({ backend, openApp, capture }: ScenarioTools) {
  const page = await openApp((await createUser(backend)).id);
  await page.evaluate(() => devTools.location.setPermission('denied'));
  await navigateTo(page, '/addresses');
  await findByTestId(page, 'add-address').click();
  await findByTestId(page, 'position-failure').waitFor();
  await capture(page, 'picker-location-denied');

  await failOperation(page, 'reverseGeocode');
  await dragMap(page);
  await findByTestId(page, 'geocoder-failure').waitFor();
  await capture(page, 'picker-geocoder-error');

  await failOperation(page, 'searchPlaces');
  await findByTestId(page, 'place-search').fill('House 12, Street 302');
  await findByTestId(page, 'place-search-error').waitFor();
  await capture(page, 'picker-search-error');

  await page.evaluate(() => setMapFailing(true));
  await findByTestId(page, 'type-address').click();
  await findByTestId(page, 'map-failure').waitFor();
  await capture(page, 'picker-map-error');
}

export async function captureBooking(tools: ScenarioTools) {
  const { backend, openApp, capture } = tools;
  const page = await openApp(await createCustomerWithAddresses(tools));
  const driver = await createUser(backend, { role: 'driver' });
  await navigateTo(page, '/ride');
  await findByTestId(page, 'map-marker-person').waitFor();
  await capture(page, 'ride-start');
  await findByTestId(page, 'ride-dropoff').click();
  await findByTestId(page, 'choose-on-map').waitFor();
  await capture(page, 'picker-shortcuts');

  backend.clock.setTime(Date.now());
  await createDriverState(
    backend,
    driver.id,
    { vehicle: 'tuk_tuk', online: true },
    { lat: 11.558, lng: 104.92 },
  );
  await findByTestId(page, 'place-saved-1').click();
  await page.waitForResponse(
    (response) => response.request().postData()?.includes('getPickupEtas') ?? false,
  );
  await backend.call(driver.id, 'goOffline', {});
  await capture(page, 'ride-quote');
  await page.context().setOffline(true);
  await findByTestId(page, 'offline-banner').waitFor();
  await capture(page, 'ride-offline');
  await page.context().setOffline(false);

  await navigateTo(page, '/express');
  await findByTestId(page, 'map-marker-parcel').waitFor();
  await capture(page, 'express-start');
  await findByTestId(page, 'express-dropoff').click();
  await findByTestId(page, 'place-search').fill('russian market');
  await findByTestId(page, 'place-result-0').click();
  await capture(page, 'picker-trip-stop');
  await findByTestId(page, 'confirm-location').click();
  await findByTestId(page, 'receiver-phone').fill('096 123');
  await findByTestId(page, 'send-parcel').click();
  await capture(page, 'express-invalid');
  await findByTestId(page, 'payer-receiver').click();
  await capture(page, 'express-payment');
}
