import type { Message } from '@super-delivery/domain';

import { buildMessageRows } from './messageRows';
import type { OutgoingMessage } from './outbox';

const thread = { adId: 'ad', buyerId: 'buyer', sellerId: 'seller', text: 'Hello' };
const viewer = { userId: 'buyer', peerReadAt: 10 };

function createMessage(requestId: string, sentAt: number, senderId = 'buyer'): Message {
  return { ...thread, id: requestId, senderId, requestId, sentAt };
}

function createOutgoing(requestId: string, status: OutgoingMessage['status']): OutgoingMessage {
  return { ...thread, requestId, status, time: 30, errorMessage: null };
}

it('marks own messages read up to peerReadAt', () => {
  const messages = [
    createMessage('c', 11),
    createMessage('b', 10),
    createMessage('a', 9, 'seller'),
  ];
  const statuses = buildMessageRows(messages, [], viewer).map(({ status }) => status);
  expect(statuses).toEqual(['sent', 'read', null]);
});

it('shows a message once when its response was lost but the listener has it', () => {
  const rows = buildMessageRows([createMessage('a', 20)], [createOutgoing('a', 'failed')], viewer);
  expect(rows.map(({ status }) => status)).toEqual(['sent']);
});

it('keeps a sent message until the listener reaches it', () => {
  const rows = buildMessageRows([createMessage('a', 20)], [createOutgoing('b', 'sent')], viewer);
  expect(rows.map(({ requestId }) => requestId)).toEqual(['b', 'a']);
});

it('starts a day at midnight in Phnom Penh', () => {
  const midnight = Date.parse('2027-01-10T00:00:00+07:00');
  const messages = [midnight + 1, midnight, midnight - 1].map((time) =>
    createMessage(String(time), time),
  );
  const rows = buildMessageRows(messages, [], viewer);
  expect(rows.map(({ startsDay }) => startsDay)).toEqual([false, true, true]);
});
