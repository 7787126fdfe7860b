import { randomInt } from 'node:crypto';

import { failOperation, findByTestId } from '../../support/browser';
import { readSmsCode } from '../../support/sms';
import type { ScenarioTools } from '../scenario';

export async function captureSignIn({ openApp, capture }: ScenarioTools) {
  const phone = `+85596${randomInt(2_000_000, 9_999_999)}`;
  const page = await openApp(null);
  await findByTestId(page, 'phone-input').waitFor();
  await capture(page, 'auth-sign-in');

  await findByTestId(page, 'phone-input').fill('096 123 456');
  await findByTestId(page, 'sign-in').click();
  await capture(page, 'auth-sign-in-invalid');

  const stopFailing = await failOperation(page, 'requestSignInCode', 'sms_unavailable');
  await findByTestId(page, 'phone-input').fill(phone.slice(4));
  await findByTestId(page, 'sign-in').click();
  await capture(page, 'auth-sign-in-error');
  await stopFailing();

  await findByTestId(page, 'sign-in').click();
  await findByTestId(page, 'code-input').fill('482');
  await capture(page, 'auth-code');

  await Promise.all([
    page.waitForResponse('**/handleOperation'),
    findByTestId(page, 'code-input').fill('482000'),
  ]);
  await capture(page, 'auth-code-incorrect');

  await findByTestId(page, 'code-input').fill(await readSmsCode(phone, 6));
  await findByTestId(page, 'name-input').fill('Maly Heng');
  await capture(page, 'auth-create-profile');
}
