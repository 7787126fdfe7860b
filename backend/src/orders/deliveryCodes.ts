import { randomInt } from 'node:crypto';

import { DELIVERY_CODE_LENGTH, type Language, type Order } from '@super-delivery/domain';

import { runAfterCommit } from '../core/afterCommit';
import { getCollection, requireData } from '../core/collections';
import type { BackendContext } from '../core/context';

/** The Khmer text fits the 70 characters of one Unicode SMS. */
const SMS_TEMPLATES: Record<Language, (code: string) => string> = {
  en: (code) =>
    `Super Delivery: a parcel is on its way to you. Give the driver the code ${code} when you receive it.`,
  km: (code) => `Super Delivery: ពេលទទួលបានអីវ៉ាន់ សូមប្រាប់អ្នកបើកបរលេខកូដ ${code}`,
};

export function generateDeliveryCode(previousCode: string | null = null): string {
  const code = String(randomInt(10 ** DELIVERY_CODE_LENGTH)).padStart(DELIVERY_CODE_LENGTH, '0');
  return code === previousCode ? generateDeliveryCode(previousCode) : code;
}

/**
 * Sends the current code in the receiver's language, or the sender's if the receiver has no
 * account. A failure is only logged: the sender sees the code and can share it.
 */
export function sendDeliveryCode(context: BackendContext, order: Order): Promise<void> {
  return runAfterCommit('sms', order.id, async () => {
    const [{ code }, { receiverPhone }, { language }] = await Promise.all([
      getCollection(context, 'deliveryCodes').doc(order.id).get().then(requireData),
      getCollection(context, 'orderContacts').doc(order.id).get().then(requireData),
      getCollection(context, 'users')
        .doc(order.receiverId ?? order.customerId)
        .get()
        .then(requireData),
    ]);
    await context.smsSender.send(receiverPhone, SMS_TEMPLATES[language](code));
  });
}
