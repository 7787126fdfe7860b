import type { SmsSender } from '@super-delivery/backend/src/core/context';

export interface SmsMessage {
  phone: string;
  text: string;
}

export interface FakeSmsSender extends SmsSender {
  messages: SmsMessage[];
}

export function createFakeSmsSender(onSend?: (message: SmsMessage) => void): FakeSmsSender {
  const messages: SmsMessage[] = [];
  return {
    messages,
    send(phone, text) {
      messages.push({ phone, text });
      onSend?.({ phone, text });
      return Promise.resolve();
    },
  };
}
