import { getCollection } from '@super-delivery/backend/src/core/collections';
import { SOLD_AD_WINDOW_MS, type Ad } from '@super-delivery/domain';
import { fireEvent, screen, waitFor, within } from 'expo-router/testing-library';
import sharp from 'sharp';

import { createAddress, createUser } from '../../dev/seed/accounts';
import { createAd, storeAds } from '../../dev/seed/ads';
import { SAMPLE_AREAS } from '../../dev/seed/sampleAds';
import { closeApp, navigateTo, renderApp, setUpAppBackend } from '../support/renderApp';

const mockJpeg = sharp({ create: { width: 64, height: 48, channels: 3, background: 'teal' } })
  .jpeg()
  .toBuffer();
// The system picker and the image codec are native code.
jest.mock('@super-delivery/frontend/src/features/photos/pickPhotos', () => ({
  pickPhotos: () => Promise.resolve(['file:///first.jpg', 'file:///second.jpg']),
  convertToJpeg: async () => (await mockJpeg).toString('base64'),
}));

const backend = setUpAppBackend();

async function openAdsTab(userId: string) {
  const app = await renderApp(userId);
  fireEvent.press(await screen.findByTestId('tab-ads'));
  await screen.findByTestId('browse-ads');
  return app;
}

async function pressWhenEnabled(testId: string) {
  await waitFor(() => expect(screen.getByTestId(testId)).toBeEnabled());
  fireEvent.press(screen.getByTestId(testId));
}

async function postAdWithTwoPhotos(title: string) {
  fireEvent.press(screen.getByTestId('post-ad'));
  fireEvent.press(await screen.findByTestId('form-category-furniture'));
  fireEvent.press(screen.getByTestId('photo-library'));
  await screen.findByTestId('photo-1');
  fireEvent.changeText(screen.getByTestId('form-title'), title);
  fireEvent.changeText(screen.getByTestId('form-price'), '260');
  fireEvent.press(screen.getByTestId('form-area'));
  await pressWhenEnabled('confirm-location');
  await screen.findByText(/Phnom Penh/);
  await pressWhenEnabled('submit-ad');
  await screen.findByTestId('ad-detail');
}

async function readOnlyAd(): Promise<Ad> {
  const [document] = (await getCollection(backend.context, 'ads').get()).docs;
  if (!document) throw new Error('the ads collection is empty');
  return document.data();
}

it('acceptance check 10: a sold ad shows "Sold" on browse and is hidden after 7 days', async () => {
  const seller = await createUser(backend);
  await openAdsTab(seller.id);

  await postAdWithTwoPhotos('Leather sofa');
  expect(screen.getByText('1 / 2')).toBeOnTheScreen();
  await pressWhenEnabled('mark-sold');
  await screen.findByTestId('relist-ad');
  fireEvent.press(screen.getByTestId('back'));

  const soldAd = await readOnlyAd();
  const card = await screen.findByTestId(`ad-card-${soldAd.id}`);
  expect(await within(card).findByText('Sold')).toBeOnTheScreen();

  await closeApp();
  await storeAds(backend, [{ ...soldAd, soldAt: Date.now() - SOLD_AD_WINDOW_MS }]);
  await openAdsTab((await createUser(backend)).id);
  expect(await screen.findByText('No ads yet')).toBeOnTheScreen();
});

it('restores the draft of an ad after a restart', async () => {
  const seller = await createUser(backend);
  await openAdsTab(seller.id);
  navigateTo('/post-ad');
  fireEvent.changeText(await screen.findByTestId('form-title'), 'Leather sofa');

  await closeApp();
  await openAdsTab(seller.id);
  navigateTo('/post-ad');

  expect(await screen.findByTestId('form-title')).toHaveDisplayValue('Leather sofa');
});

it('centres the radius on the saved address when location is denied', async () => {
  const user = await createUser(backend);
  const { lat, lng } = SAMPLE_AREAS.kampot;
  await createAddress(backend, user.id, { lat, lng });
  await createAd(backend, user.id, { title: 'Sofa in Kampot', lat, lng });
  await createAd(backend, user.id, { title: 'Sofa in Phnom Penh' });
  const { locationService } = await openAdsTab(user.id);
  locationService.setPermission('denied');
  await screen.findByText('Sofa in Phnom Penh');

  fireEvent.press(screen.getByTestId('open-filters'));
  fireEvent.press(await screen.findByTestId('radius-5'));
  await screen.findByTestId('search-center');
  fireEvent.press(screen.getByTestId('apply-filters'));

  expect(await screen.findByText('Sofa in Kampot')).toBeOnTheScreen();
  expect(screen.queryByText('Sofa in Phnom Penh')).toBeNull();
});

it('shows an expired sold ad to its owner under My ads', async () => {
  const seller = await createUser(backend);
  await createAd(backend, seller.id, { state: 'sold', soldAt: Date.now() - SOLD_AD_WINDOW_MS });
  await openAdsTab(seller.id);

  navigateTo('/my-ads');
  fireEvent.press(await screen.findByTestId('ad-state-sold'));

  expect(await screen.findByText('Sold. Only you can see this ad.')).toBeOnTheScreen();
});
