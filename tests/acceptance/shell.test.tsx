import { screen } from 'expo-router/testing-library';

import { createUser } from '../../dev/seed/accounts';
import { navigateTo, renderApp, setUpAppBackend } from '../support/renderApp';

const backend = setUpAppBackend();

it('shows the profile of a returning user', async () => {
  const user = await createUser(backend, { name: 'Maly Heng' });
  await renderApp(user.id);
  await screen.findByText('Page not found');

  navigateTo('/account');

  expect(await screen.findByText('Maly Heng')).toBeOnTheScreen();
});
