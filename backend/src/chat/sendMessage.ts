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
  type ParsedInput,
  type Thread,
  type User,
} from '@super-delivery/domain';
import type { DocumentSnapshot } from 'firebase-admin/firestore';

import { getCollection, requireData } from '../core/collections';
import { deriveDocumentId } from '../core/hashing';
import { defineOperation } from '../core/operation';
import { checkQuotaSnapshot, getQuotaReference, type Quota } from '../core/quota';
import { readDocuments } from '../core/readDocuments';
import { addNotification } from '../notifications/addNotification';

export const MESSAGE_QUOTA: Quota = { name: 'messages', limit: 60, windowMs: MINUTE_MS };
const MAX_PREVIEW_LENGTH = 120;

function createPreview(text: string): string {
  return Array.from(text.replace(/\s+/g, ' ')).slice(0, MAX_PREVIEW_LENGTH).join('');
}

type Input = ParsedInput<'sendMessage'>;

function authorizeSender(
  ad: Ad,
  { buyerId, sellerId }: Input,
  senderId: string,
  hasThread: boolean,
): void {
  if (senderId === buyerId && senderId === ad.ownerId) {
    throw new OperationError('cannot_message_own_ad', `buyerId owns ads/${ad.id}`);
  }
  const isParticipant = senderId === buyerId || (senderId === sellerId && hasThread);
  if (!isParticipant || sellerId !== ad.ownerId) {
    throw new OperationError(
      'permission_denied',
      'caller and sellerId must be participants of the thread',
    );
  }
}

/** Returns the recipient's profile, or refuses when the two users may not exchange messages. */
function requireRecipient(
  profile: DocumentSnapshot<User>,
  senderBlock: DocumentSnapshot,
  recipientBlock: DocumentSnapshot,
): User {
  if (senderBlock.exists) {
    throw new OperationError('recipient_blocked', `caller has blocked ${profile.ref.path}`);
  }
  const recipient = profile.data();
  // One reason covers these cases, so that the sender cannot tell that they are blocked.
  if (recipient?.deletionRequestedAt !== null || recipient.isSuspended || recipientBlock.exists) {
    throw new OperationError('recipient_unavailable', `${profile.ref.path} receives no messages`);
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

export const sendMessage = defineOperation('sendMessage', 'customer', (context, input, sender) => {
  const { requestId, adId, buyerId, sellerId, text } = input;
  const recipientId = sender.id === buyerId ? sellerId : buyerId;
  const blocks = getCollection(context, 'blocks');
  const threadReference = getCollection(context, 'threads').doc(getThreadId(adId, buyerId));
  const messageReference = getCollection(context, 'messages').doc(
    deriveDocumentId(sender.id, requestId),
  );

  return context.firestore.runTransaction(async (transaction) => {
    const [
      adSnapshot,
      threadSnapshot,
      messageSnapshot,
      profile,
      senderBlock,
      recipientBlock,
      quota,
    ] = await readDocuments(transaction, [
      getCollection(context, 'ads').doc(adId),
      threadReference,
      messageReference,
      getCollection(context, 'users').doc(recipientId),
      blocks.doc(getBlockId(sender.id, recipientId)),
      blocks.doc(getBlockId(recipientId, sender.id)),
      getQuotaReference(context, MESSAGE_QUOTA, sender.id),
    ]);
    const storedMessage = messageSnapshot.data();
    if (storedMessage) return { sentAt: storedMessage.sentAt };

    const now = context.clock.now();
    const ad = requireData(adSnapshot);
    const thread = threadSnapshot.data();
    authorizeSender(ad, input, sender.id, threadSnapshot.exists);
    if (!canMessageAboutAd(ad, threadSnapshot.exists, now)) {
      throw new OperationError('ad_unavailable', `ads/${adId} has state ${ad.state}`);
    }
    const recipient = requireRecipient(profile, senderBlock, recipientBlock);
    const recordQuotaUse = checkQuotaSnapshot(context, transaction, MESSAGE_QUOTA, quota);

    const message: Message = {
      ...input,
      id: messageReference.id,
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
