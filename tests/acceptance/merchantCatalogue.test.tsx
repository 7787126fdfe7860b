import { getCollection } from '@super-delivery/backend/src/core/collections';
import { range } from 'es-toolkit';
import { fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { buildProduct, createCatalogue, createStore } from '../../dev/seed/stores';
import { renderApp, setUpAppBackend } from '../support/renderApp';

const backend = setUpAppBackend();

/** Opens the Catalogue tab of a store in review that has one section of `productNames`. */
async function openCatalogue(productNames: string[]) {
  const { id: storeId } = await createStore(backend, { approvalStatus: 'pending' });
  const section = { id: 'noodles', storeId, name: 'Noodles', sort: 0 };
  const products = productNames.map((name, sort) =>
    buildProduct(storeId, { name, sort, sectionId: section.id }),
  );
  await createCatalogue(backend, storeId, [section], products);
  const app = await renderApp(storeId);
  fireEvent.press(await screen.findByText('Build your catalogue'));
  await screen.findAllByTestId('catalogue-product');
  return app;
}

async function readProduct(name: string) {
  const snapshot = await getCollection(backend.context, 'products').where('name', '==', name).get();
  return snapshot.docs[0]?.data();
}

function getListedNames() {
  return screen
    .getAllByTestId('catalogue-product-name')
    .map((element) => element.props.children as string);
}

it('lists a new product that is priced in riel', async () => {
  await openCatalogue(['Kuy teav']);

  fireEvent.press(screen.getByTestId('add-product'));
  fireEvent.changeText(await screen.findByTestId('product-name'), 'Lort cha');
  fireEvent.changeText(screen.getByTestId('product-price'), '១០ ០០០៛');
  fireEvent.press(screen.getByTestId('save-product'));

  await waitFor(() => expect(getListedNames()).toEqual(['Kuy teav', 'Lort cha']));
  expect(screen.getByText('$2.50')).toBeOnTheScreen();
});

it('lists the new price of an edited product', async () => {
  await openCatalogue(['Kuy teav']);

  fireEvent.press(screen.getByText('Kuy teav'));
  fireEvent.changeText(await screen.findByTestId('product-price'), '4,25');
  fireEvent.press(screen.getByTestId('save-product'));

  expect(await screen.findByText('$4.25')).toBeOnTheScreen();
});

it('removes a deleted product from the list', async () => {
  await openCatalogue(['Kuy teav', 'Lort cha']);

  fireEvent.press(screen.getByText('Kuy teav'));
  fireEvent.press(await screen.findByTestId('delete-product'));
  fireEvent.press(await screen.findByTestId('confirmation-confirm'));

  await waitFor(() => expect(getListedNames()).toEqual(['Lort cha']));
});

it('stores a product as unavailable after one press', async () => {
  await openCatalogue(['Kuy teav']);

  fireEvent.press(screen.getByLabelText('Kuy teav is available'));

  expect(await screen.findByText('Sold out')).toBeOnTheScreen();
  await waitFor(async () => expect((await readProduct('Kuy teav'))?.available).toBe(false));
});

it('moves a product up', async () => {
  await openCatalogue(['Kuy teav', 'Lort cha']);

  fireEvent.press(screen.getByTestId('reorder-products'));
  fireEvent.press(await screen.findByLabelText('Move Lort cha up'));

  await waitFor(async () => expect((await readProduct('Lort cha'))?.sort).toBe(0));
  expect(screen.getByLabelText('Move Lort cha up')).toBeDisabled();
});

it('renames a section', async () => {
  await openCatalogue(['Kuy teav']);

  fireEvent.press(screen.getByTestId('edit-sections'));
  fireEvent.press(await screen.findByTestId('section-row'));
  fireEvent.changeText(await screen.findByTestId('section-name'), 'Soups');
  fireEvent.press(screen.getByTestId('save-section'));

  expect(await screen.findByLabelText('Move Soups up')).toBeOnTheScreen();
});

it('deletes a section', async () => {
  await openCatalogue(['Kuy teav']);

  fireEvent.press(screen.getByTestId('edit-sections'));
  fireEvent.press(await screen.findByTestId('section-row'));
  fireEvent.press(await screen.findByTestId('delete-section'));
  fireEvent.press(await screen.findByTestId('confirmation-confirm'));

  expect(await screen.findByText('No sections yet')).toBeOnTheScreen();
});

it('finds a product that is beyond the loaded pages', async () => {
  await openCatalogue([...range(120).map((index) => `Noodle ${index}`), 'Café Phở']);

  fireEvent.changeText(screen.getByTestId('catalogue-search'), 'pho');

  await waitFor(() => expect(getListedNames()).toEqual(['Café Phở']));
});
