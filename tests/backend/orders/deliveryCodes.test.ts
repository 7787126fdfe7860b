import { randomUUID } from 'node:crypto';

import { getCollection } from '@super-delivery/backend/src/core/collections';
import {
  MAX_CODE_REGENERATIONS_PER_DAY,
  MAX_DELIVERY_CODE_ATTEMPT_COUNT,
} from '@super-delivery/domain';

import { createUser } from '../../../dev/seed/accounts';
import {
  advanceOrder,
  readDeliveryCode,
  readOrder,
  RECEIVER_PHONE,
} from '../../../dev/seed/orders';
import { createOrderFixtures } from '../../support/orderFixtures';
import { setUpBackend } from '../../support/testBackend';

const backend = setUpBackend();
const { createDriver, listNotifications, readDriver, sendParcel } = createOrderFixtures(backend);

async function pickUpParcel() {
  const driverId = await createDriver();
  const { orderId, customerId } = await sendParcel();
  await advanceOrder(backend, orderId, 'picked_up');
  const code = await readDeliveryCode(backend, orderId);
  const enterCode = (enteredCode: string, requestId = randomUUID()) =>
    backend.call(driverId, 'deliverParcel', { requestId, orderId, code: enteredCode });
  const regenerateCode = (requestId = randomUUID()) =>
    backend.call(customerId, 'regenerateDeliveryCode', { requestId, orderId });
  const wrongCodes = ['0001', '0002', '0003', '0004', '0005', '0006']
    .filter((candidate) => candidate !== code)
    .slice(0, MAX_DELIVERY_CODE_ATTEMPT_COUNT);
  async function lockCode(requestId?: ReturnType<typeof randomUUID>) {
    for (const wrongCode of wrongCodes)
      await expect(enterCode(wrongCode, requestId)).rejects.toThrow();
  }
  return {
    orderId,
    customerId,
    driverId,
    code,
    wrongCode: code === '0000' ? '1111' : '0000',
    enterCode,
    regenerateCode,
    lockCode,
  };
}

describe('SMS', () => {
  it('sends nothing before pickup', async () => {
    await createDriver();
    await advanceOrder(backend, (await sendParcel()).orderId, 'driver_assigned');
    expect(backend.smsSender.messages).toEqual([]);
  });

  it('sends the code to the receiver at pickup', async () => {
    const { code } = await pickUpParcel();
    expect(backend.smsSender.messages).toEqual([
      { phone: RECEIVER_PHONE, text: expect.stringContaining(code) as string },
    ]);
  });

  it('sends one Unicode segment to a receiver whose language is km', async () => {
    await createUser(backend, { phone: RECEIVER_PHONE, language: 'km' });
    await pickUpParcel();
    expect(backend.smsSender.messages[0]?.text).toMatch(/^(?=.*លេខកូដ).{1,70}$/);
  });

  it('completes the pickup when the gateway fails', async () => {
    jest.spyOn(backend.smsSender, 'send').mockRejectedValueOnce(new Error('gateway returned 503'));
    const { orderId } = await pickUpParcel();
    expect((await readOrder(backend, orderId)).status).toBe('picked_up');
  });
});

it('lets a receiver with an account read the code and track the driver', async () => {
  const receiver = await createUser(backend, { phone: RECEIVER_PHONE });
  const { orderId, customerId, driverId } = await pickUpParcel();
  const deliveryCode = await getCollection(backend.context, 'deliveryCodes').doc(orderId).get();
  expect(deliveryCode.data()?.readerIds).toEqual([customerId, receiver.id]);
  expect((await readDriver(driverId)).trackerIds).toEqual([customerId, receiver.id]);
  expect(await listNotifications(receiver.id)).toEqual(['incoming_parcel', 'picked_up']);
});

describe('deliverParcel', () => {
  it('delivers with the code in Khmer digits and spaces', async () => {
    const { orderId, code, enterCode } = await pickUpParcel();
    await enterCode([...code].map((digit) => '០១២៣៤៥៦៧៨៩'[Number(digit)]).join(' '));
    expect((await readOrder(backend, orderId)).status).toBe('delivered');
  });

  it('counts a repeated wrong attempt once', async () => {
    const { wrongCode, enterCode } = await pickUpParcel();
    const requestId = randomUUID();
    const expectedError = { errorReason: 'delivery_code_incorrect', parameters: { count: 4 } };
    await expect(enterCode(wrongCode, requestId)).rejects.toMatchObject(expectedError);
    await expect(enterCode(wrongCode, requestId)).rejects.toMatchObject(expectedError);
  });

  it('refuses the right code after five wrong ones, even under one requestId', async () => {
    const { customerId, code, enterCode, lockCode } = await pickUpParcel();
    await lockCode(randomUUID());
    await expect(enterCode(code)).rejects.toMatchObject({ errorReason: 'delivery_code_locked' });
    expect(await listNotifications(customerId)).toContain('code_locked');
  });
});

describe('regenerateDeliveryCode', () => {
  it('replaces a locked code with one that delivers', async () => {
    const { orderId, code, enterCode, lockCode, regenerateCode } = await pickUpParcel();
    await lockCode();
    await regenerateCode();
    await expect(enterCode(code)).rejects.toMatchObject({ errorReason: 'delivery_code_incorrect' });
    await expect(enterCode(await readDeliveryCode(backend, orderId))).resolves.toEqual({});
  });

  it('sends the new code once for a repeated request', async () => {
    const { orderId, regenerateCode } = await pickUpParcel();
    const requestId = randomUUID();
    await regenerateCode(requestId);
    await regenerateCode(requestId);
    expect(backend.smsSender.messages).toHaveLength(2);
    expect(backend.smsSender.messages[1]?.text).toContain(await readDeliveryCode(backend, orderId));
  });

  it("enforces the sender's quota", async () => {
    const { regenerateCode } = await pickUpParcel();
    for (let count = 0; count < MAX_CODE_REGENERATIONS_PER_DAY; count++) await regenerateCode();
    await expect(regenerateCode()).rejects.toMatchObject({ errorReason: 'rate_limited' });
  });
});
