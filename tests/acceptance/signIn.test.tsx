import { fireEvent, screen } from 'expo-router/testing-library';

import { createUser } from '../../dev/seed/accounts';
import { closeApp, renderApp, setUpAppBackend } from '../support/renderApp';
import { readSmsCode } from '../support/sms';

const backend = setUpAppBackend();
const PHONE = '+85512345678';

async function submitPhone(text: string) {
  fireEvent.changeText(await screen.findByTestId('phone-input'), text);
  fireEvent.press(screen.getByTestId('sign-in'));
}

it('acceptance check 1: a new customer sees the service tiles, no address and no orders', async () => {
  await renderApp(null);
  await submitPhone('012 345 678');
  fireEvent.changeText(await screen.findByTestId('code-input'), await readSmsCode(PHONE, 6));
  fireEvent.changeText(await screen.findByTestId('name-input'), 'Maly Heng');
  fireEvent.press(screen.getByTestId('role-customer'));
  fireEvent.press(screen.getByTestId('create-profile'));

  expect(await screen.findByText('No orders yet')).toBeOnTheScreen();
  expect(screen.getAllByTestId(/^tile-/)).toHaveLength(7);
  expect(screen.getByTestId('address-chip')).toHaveTextContent(/address/i);
});

it('keeps a refused phone number and names the reason', async () => {
  await renderApp(null);

  await submitPhone('+66812345678');

  expect(await screen.findByText('Use a Cambodian number (+855).')).toBeOnTheScreen();
  expect(screen.getByTestId('phone-input')).toHaveDisplayValue('+66812345678');
});

it('shows the attempts left after an incorrect code', async () => {
  await renderApp(null);
  await submitPhone('012 345 678');
  const codeInput = await screen.findByTestId('code-input');

  fireEvent.changeText(codeInput, (await readSmsCode(PHONE, 6)) === '000000' ? '111111' : '000000');

  expect(await screen.findByText('That code is not right. Tries left: 4.')).toBeOnTheScreen();
});

it('opens signed in after a restart without a network', async () => {
  const user = await createUser(backend);
  await renderApp(user.id);
  await screen.findByText('No orders yet');
  await closeApp();

  await renderApp(user.id, { hasNetwork: false });

  expect(await screen.findByText('No orders yet')).toBeOnTheScreen();
});
