import {
  IP_ADDRESS_QUOTA,
  PHONE_QUOTA,
  DAILY_SHARD_COUNT,
  DAILY_SHARD_QUOTA,
} from '@super-delivery/backend/src/auth/signInQuotas';
import { hashWithSecret } from '@super-delivery/backend/src/core/hashing';
import type { Quota } from '@super-delivery/backend/src/core/quota';
import { MINUTE_MS, SECOND_MS, type Language } from '@super-delivery/domain';
import { range } from 'es-toolkit';
import { Timestamp } from 'firebase-admin/firestore';

import { createUser } from '../../../dev/seed/accounts';
import { setUpBackend } from '../../support/testBackend';

const backend = setUpBackend();
const PHONE = '+85512345678';

async function requestCode(phone = PHONE, language: Language = 'en') {
  await backend.call(null, 'requestSignInCode', { phone, language });
  return backend.smsSender.messages.at(-1)?.text.slice(0, 6) ?? '';
}

function verifyCode(code: string, phone = PHONE) {
  return backend.call(null, 'verifySignInCode', { phone, code });
}

function getIncorrectCode(code: string) {
  return code === '000000' ? '111111' : '000000';
}

function readUid({ customToken }: { customToken: string }) {
  return (
    JSON.parse(Buffer.from(customToken.split('.')[1] ?? '', 'base64url').toString()) as {
      uid: string;
    }
  ).uid;
}

function exhaustQuota({ name, limit, windowMs }: Quota, subject: string) {
  return backend.context.firestore
    .doc(`quotas/${hashWithSecret(backend.context, `${name}:${subject}`)}`)
    .set({ useCount: limit, deleteAt: Timestamp.fromMillis(backend.clock.now() + windowMs) });
}

describe('requestSignInCode', () => {
  it('sends the code to the normalized number', async () => {
    await requestCode('០១២ ៣៤៥ ៦៧៨');

    expect(backend.smsSender.messages.map(({ phone }) => phone)).toEqual([PHONE]);
  });

  it('fits the Khmer text in one SMS', async () => {
    await requestCode(PHONE, 'km');

    expect(backend.smsSender.messages[0]?.text).toMatch(/^\d{6} [ក-៹].{0,62}$/);
  });

  it('stores neither the code nor the number', async () => {
    const code = await requestCode();

    const [stored] = (await backend.context.firestore.collection('signInCodes').get()).docs;
    expect(JSON.stringify([stored?.id, stored?.get('codeHash')])).not.toMatch(
      new RegExp(`"${code}"|12345678`),
    );
  });

  it('refuses a resend within 60 s', async () => {
    await requestCode();
    await backend.advanceTime(59 * SECOND_MS);

    await expect(requestCode()).rejects.toMatchObject({
      errorReason: 'sign_in_resend_too_early',
      parameters: { seconds: 1 },
    });
  });

  it('allows an immediate retry after the gateway fails', async () => {
    jest
      .spyOn(backend.smsSender, 'send')
      .mockRejectedValueOnce(new Error('Kannel returned HTTP 503'));
    await expect(requestCode()).rejects.toMatchObject({ errorReason: 'sms_unavailable' });

    await expect(requestCode()).resolves.toMatch(/^\d{6}$/);
  });

  it('refuses a number after its daily quota', async () => {
    for (let count = 0; count < PHONE_QUOTA.limit; count++) {
      await requestCode();
      await backend.advanceTime(MINUTE_MS);
    }

    await expect(requestCode()).rejects.toMatchObject({ errorReason: 'sign_in_quota_exceeded' });
  });

  it('refuses an IP address after its hourly quota', async () => {
    await exhaustQuota(IP_ADDRESS_QUOTA, '127.0.0.1');

    await expect(requestCode()).rejects.toMatchObject({ errorReason: 'sign_in_quota_exceeded' });
  });

  describe('after the overall quota for new numbers', () => {
    beforeEach(() =>
      Promise.all(
        range(DAILY_SHARD_COUNT).map((shard) => exhaustQuota(DAILY_SHARD_QUOTA, `new:${shard}`)),
      ),
    );

    it('refuses a new number', async () => {
      await expect(requestCode()).rejects.toMatchObject({ errorReason: 'sign_in_quota_exceeded' });
    });

    it('serves an existing account', async () => {
      await createUser(backend, { phone: PHONE });

      await expect(requestCode()).resolves.toMatch(/^\d{6}$/);
    });
  });
});

describe('verifySignInCode', () => {
  it('issues a token for the existing account of the number', async () => {
    const user = await createUser(backend, { phone: PHONE });

    expect(readUid(await verifyCode(await requestCode()))).toBe(user.id);
  });

  it('creates an Auth user for a new number', async () => {
    const uid = readUid(await verifyCode(await requestCode()));

    expect((await backend.context.auth.getUser(uid)).phoneNumber).toBe(PHONE);
  });

  it('reports the attempts left after an incorrect code', async () => {
    const code = await requestCode();

    await expect(verifyCode(getIncorrectCode(code))).rejects.toMatchObject({
      errorReason: 'sign_in_code_incorrect',
      parameters: { count: 4 },
    });
  });

  it('refuses the correct code after five incorrect ones', async () => {
    const code = await requestCode();
    for (let count = 0; count < 5; count++)
      await expect(verifyCode(getIncorrectCode(code))).rejects.toThrow();

    await expect(verifyCode(code)).rejects.toMatchObject({ errorReason: 'sign_in_code_locked' });
  });

  it('refuses a code after 5 minutes', async () => {
    const code = await requestCode();
    await backend.advanceTime(5 * MINUTE_MS);

    await expect(verifyCode(code)).rejects.toMatchObject({ errorReason: 'sign_in_code_expired' });
  });

  it('refuses a used code', async () => {
    const code = await requestCode();
    await verifyCode(code);

    await expect(verifyCode(code)).rejects.toMatchObject({ errorReason: 'sign_in_code_expired' });
  });

  it("refuses another number's code", async () => {
    const code = await requestCode();

    await expect(verifyCode(code, '+85512999999')).rejects.toMatchObject({
      errorReason: 'sign_in_code_expired',
    });
  });
});
