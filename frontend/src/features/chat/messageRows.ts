import { getStartOfDay, type Message } from '@super-delivery/domain';

import type { OutgoingMessage } from './outbox';

export interface MessageRow {
  key: string;
  requestId: string;
  text: string;
  time: number;
  /** Null for a received message. */
  status: OutgoingMessage['status'] | 'read' | null;
  errorMessage: string | null;
  startsDay: boolean;
}

/** Whether the listener's `messages`, newest first, have reached `outgoing`. */
export function isDelivered(outgoing: OutgoingMessage, messages: Message[]): boolean {
  const newestTime = messages[0]?.sentAt ?? 0;
  return (
    (outgoing.status === 'sent' && outgoing.time <= newestTime) ||
    messages.some(({ requestId }) => requestId === outgoing.requestId)
  );
}

/** Merges `messages`, newest first, and the thread's `outbox` into rows, newest first. */
export function buildMessageRows(
  messages: Message[],
  outbox: OutgoingMessage[],
  { userId, peerReadAt }: { userId: string; peerReadAt: number },
): MessageRow[] {
  const outgoingRows = outbox
    .filter((outgoing) => !isDelivered(outgoing, messages))
    .map((outgoing) => ({ ...outgoing, key: `${userId}:${outgoing.requestId}` }))
    .reverse();
  const storedRows = messages.map(({ senderId, requestId, text, sentAt }) => {
    const ownStatus: MessageRow['status'] = sentAt <= peerReadAt ? 'read' : 'sent';
    const status = senderId === userId ? ownStatus : null;
    return {
      key: `${senderId}:${requestId}`,
      requestId,
      text,
      time: sentAt,
      status,
      errorMessage: null,
    };
  });
  const rows = [...outgoingRows, ...storedRows];
  return rows.map((row, index) => {
    const previousRow = rows[index + 1];
    const startsDay = !previousRow || getStartOfDay(previousRow.time) !== getStartOfDay(row.time);
    return { ...row, startsDay };
  });
}
