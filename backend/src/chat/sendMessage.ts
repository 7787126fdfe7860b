import {
  canMessageAboutAd,
  getBlockId,
  getThreadId,
  getThreadSides,
  MINUTE_MS,
  OperationError,
  summarizeAd,
  type Ad,
  type Message,
  type Thread,
  type User,
} from '@super-delivery/domain';
import type { Transaction } from 'firebase-admin/firestore';

import { getCollection, requireData } from '../core/collections';
import type { BackendContext } from '../core/context';
import { deriveDocumentId } from '../core/hashing';
import { defineOperation } from '../core/operation';
import { checkQuota, type Quota } from '../core/quota';
import { readDocuments } from '../core/readDocuments';
import { addNotification } from '../notifications/addNotification';

export const MESSAGE_QUOTA: Quota = { name: 'messages', limit: 60, windowMs: MINUTE_MS };
const MAX_PREVIEW_LENGTH = 120;

function createPreview(text: string): string {
  return Array.from(text.replace(/\s+/g, ' ')).slice(0, MAX_PREVIEW_LENGTH).join('');
}

/** Returns the recipient's ID, or refuses a sender who may not write in the thread. */
function authorizeSender(ad: Ad, buyerId: string, senderId: string, hasThread: boolean): string {
  if (senderId === buyerId && senderId === ad.ownerId) {
    throw new OperationError('cannot_message_own_ad', `buyerId owns ads/${ad.id}`);
  }
  if (senderId === buyerId) return ad.ownerId;
  if (senderId === ad.ownerId && hasThread) return buyerId;
  throw new OperationError('permission_denied', 'caller is not a participant of the thread');
}

/** Reads the recipient's profile, or refuses when the two users may not exchange messages. */
async function readRecipient(
  context: BackendContext,
  transaction: Transaction,
  senderId: string,
  recipientId: string,
): Promise<User> {
  const blocks = getCollection(context, 'blocks');
  const [profile, senderBlock, recipientBlock] = await readDocuments(transaction, [
    getCollection(context, 'users').doc(recipientId),
    blocks.doc(getBlockId(senderId, recipientId)),
    blocks.doc(getBlockId(recipientId, senderId)),
  ]);
  if (senderBlock.exists) {
    throw new OperationError('recipient_blocked', `caller has blocked users/${recipientId}`);
  }
  const recipient = profile.data();
  // One reason covers these cases, so that the sender cannot tell that they are blocked.
  if (recipient?.deletionRequestedAt !== null || recipient.isSuspended || recipientBlock.exists) {
    throw new OperationError('recipient_unavailable', `users/${recipientId} receives no messages`);
  }
  return recipient;
}

function appendMessage(
  thread: Thread | undefined,
  message: Message,
  { ad, buyer, seller }: { ad: Ad; buyer: User; seller: User },
): Thread {
  const { peerSide } = getThreadSides(message, message.senderId);
  const unreadCountField = `${peerSide}UnreadCount` as const;
  return {
    id: getThreadId(ad.id, buyer.id),
    adId: ad.id,
    buyerId: buyer.id,
    sellerId: seller.id,
    participantIds: [buyer.id, seller.id],
    buyerReadAt: 0,
    sellerReadAt: 0,
    buyerUnreadCount: 0,
    sellerUnreadCount: 0,
    ...thread,
    [unreadCountField]: (thread?.[unreadCountField] ?? 0) + 1,
    ad: summarizeAd(ad),
    buyerName: buyer.name,
    sellerName: seller.name,
    lastMessagePreview: createPreview(message.text),
    lastSenderId: message.senderId,
    lastMessageAt: message.sentAt,
  };
}

// The transaction takes three sequential round trips: the thread's documents, the users' documents
// and the commit.
export const sendMessage = defineOperation('sendMessage', 'customer', (context, input, sender) => {
  const { requestId, adId, buyerId, text } = input;
  const threadReference = getCollection(context, 'threads').doc(getThreadId(adId, buyerId));
  const messageReference = getCollection(context, 'messages').doc(
    deriveDocumentId(sender.id, requestId),
  );

  return context.firestore.runTransaction(async (transaction) => {
    const [adSnapshot, threadSnapshot, messageSnapshot] = await readDocuments(transaction, [
      getCollection(context, 'ads').doc(adId),
      threadReference,
      messageReference,
    ]);
    const storedMessage = messageSnapshot.data();
    if (storedMessage) return { sentAt: storedMessage.sentAt };

    const now = context.clock.now();
    const ad = requireData(adSnapshot);
    const thread = threadSnapshot.data();
    const recipientId = authorizeSender(ad, buyerId, sender.id, threadSnapshot.exists);
    if (!canMessageAboutAd(ad, threadSnapshot.exists, now)) {
      throw new OperationError('ad_unavailable', `ads/${adId} has state ${ad.state}`);
    }
    const [recipient, recordQuotaUse] = await Promise.all([
      readRecipient(context, transaction, sender.id, recipientId),
      checkQuota(context, transaction, MESSAGE_QUOTA, sender.id),
    ]);

    const message: Message = {
      ...input,
      id: messageReference.id,
      sellerId: ad.ownerId,
      senderId: sender.id,
      sentAt: Math.max(now, (thread?.lastMessageAt ?? 0) + 1),
    };
    const [buyer, seller] = sender.id === buyerId ? [sender, recipient] : [recipient, sender];
    recordQuotaUse();
    transaction.create(messageReference, message);
    transaction.set(threadReference, appendMessage(thread, message, { ad, buyer, seller }));
    addNotification(context, transaction, recipientId, {
      kind: 'message',
      adId,
      buyerId,
      senderId: sender.id,
      senderName: sender.name,
      preview: createPreview(text),
    });
    return { sentAt: message.sentAt };
  });
});
