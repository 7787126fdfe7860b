import { fireEvent, screen } from 'expo-router/testing-library';

import { navigateTo, renderApp } from './renderApp';
import type { ShoppingFixture } from './shopping';

export async function pressTestId(testId: string) {
  fireEvent.press(await screen.findByTestId(testId));
}

export async function openHome({ customer }: ShoppingFixture, options?: { hasNetwork: boolean }) {
  const app = await renderApp(customer.id, options);
  await screen.findByTestId('home-screen');
  return app;
}

export async function fillCart(fixture: ShoppingFixture) {
  const app = await openHome(fixture);
  navigateTo(`/store/${fixture.store.id}`);
  await pressTestId(`add-product-${fixture.product.id}`);
  await screen.findByTestId('view-cart');
  return app;
}
