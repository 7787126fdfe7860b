import { operationContracts, type Message } from '@super-delivery/domain';
import { useEffect } from 'react';
import { z } from 'zod';

import { formatError } from '../../i18n/format';
import type { BackendClient } from '../../services/backendClient';
import { checkConnectivity, isNetworkError, useIsOnline } from '../../services/connectivity';
import { createRequestId } from '../../services/operations';
import { getServerTime } from '../../services/serverClock';
import { useServices } from '../../services/ServicesContext';
import { createUserStore } from '../../services/userStorage';

const outgoingMessageSchema = operationContracts.sendMessage.input.extend({
  /** A `sent` message stays until the listener has it, so that its bubble never disappears. */
  status: z.enum(['sending', 'sent', 'failed']),
  /** The server's `sentAt` once the status is `sent`, and the time of writing before. */
  time: z.number(),
  errorMessage: z.string().nullable(),
});
export type OutgoingMessage = z.infer<typeof outgoingMessageSchema>;

/** The user's messages that the listener has not delivered yet, oldest first. */
export const useOutbox = createUserStore(
  'messageOutbox',
  z.object({ messages: z.array(outgoingMessageSchema) }),
  { messages: [] },
);

const inFlightRequestIds = new Set<string>();

function updateMessage(requestId: string, changes: Partial<OutgoingMessage>): void {
  useOutbox.setState(({ messages }) => ({
    messages: messages.map((message) =>
      message.requestId === requestId ? { ...message, ...changes } : message,
    ),
  }));
}

export function enqueueMessage(
  fields: Pick<Message, 'adId' | 'buyerId' | 'sellerId' | 'text'>,
): void {
  const message: OutgoingMessage = {
    ...fields,
    requestId: createRequestId(),
    status: 'sending',
    time: getServerTime(),
    errorMessage: null,
  };
  useOutbox.setState(({ messages }) => ({ messages: [...messages, message] }));
}

export function retryMessage(requestId: string): void {
  updateMessage(requestId, { status: 'sending', errorMessage: null });
}

export function discardMessage(requestId: string): void {
  useOutbox.setState(({ messages }) => ({
    messages: messages.filter((message) => message.requestId !== requestId),
  }));
}

export function useUnsentMessageCount(): number {
  return useOutbox(({ messages }) => messages.filter(({ status }) => status !== 'sent').length);
}

async function deliverMessage(backend: BackendClient, message: OutgoingMessage): Promise<void> {
  const { requestId, adId, buyerId, sellerId, text } = message;
  if (inFlightRequestIds.has(requestId)) return;
  inFlightRequestIds.add(requestId);
  try {
    const { sentAt } = await backend.callOperation('sendMessage', {
      requestId,
      adId,
      buyerId,
      sellerId,
      text,
    });
    updateMessage(requestId, { status: 'sent', time: sentAt });
  } catch (error) {
    if (isNetworkError(error)) checkConnectivity();
    updateMessage(requestId, { status: 'failed', errorMessage: formatError(error) });
  } finally {
    inFlightRequestIds.delete(requestId);
  }
}

/** Sends the outbox in order, one message at a time, while online. Several screens can mount it. */
export function useOutboxDelivery(): void {
  const { backend } = useServices();
  const isOnline = useIsOnline();
  const nextMessage = useOutbox(({ messages }) =>
    messages.find(({ status }) => status === 'sending'),
  );
  useEffect(() => {
    if (nextMessage && isOnline) void deliverMessage(backend, nextMessage);
  }, [backend, nextMessage, isOnline]);
}
