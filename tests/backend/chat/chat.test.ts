import { randomUUID } from 'node:crypto';

import { eraseChatData } from '@super-delivery/backend/src/chat/erasure';
import { MESSAGE_QUOTA } from '@super-delivery/backend/src/chat/sendMessage';
import { getCollection } from '@super-delivery/backend/src/core/collections';
import { SOLD_AD_WINDOW_MS, type AdState, type CollectionName } from '@super-delivery/domain';

import { createUser } from '../../../dev/seed/accounts';
import { createAd, sendMessageAs } from '../../../dev/seed/ads';
import { createParticipants, type Participants } from '../../support/adFixtures';
import { setUpBackend } from '../../support/testBackend';

const backend = setUpBackend();
let chat: Participants;

beforeEach(async () => {
  chat = await createParticipants(backend);
});

async function readAll<Name extends CollectionName>(name: Name) {
  const { docs } = await getCollection(backend.context, name).get();
  return docs.map((document) => document.data());
}

function setAdState(state: AdState) {
  return backend.call(chat.seller.id, 'setAdState', { adId: chat.ad.id, state });
}

async function expectRefusal(call: Promise<unknown>, errorReason: string) {
  await expect(call).rejects.toMatchObject({ errorReason });
}

describe('the first message', () => {
  it('creates a thread that is unread for the seller', async () => {
    await chat.sendMessage(chat.buyer.id, 'Is it\navailable?');

    expect(await chat.readThread()).toMatchObject({
      participantIds: [chat.buyer.id, chat.seller.id],
      buyerName: 'Maly Heng',
      sellerName: 'Vanna Keo',
      lastMessagePreview: 'Is it available?',
      buyerUnreadCount: 0,
      sellerUnreadCount: 1,
    });
  });

  it('notifies only the recipient', async () => {
    await chat.sendMessage(chat.buyer.id);

    expect(await readAll('notifications')).toMatchObject([
      { userId: chat.seller.id, payload: { kind: 'message', senderName: 'Maly Heng' } },
    ]);
  });

  it('is stored once when its request is repeated concurrently', async () => {
    const input = {
      requestId: randomUUID(),
      adId: chat.ad.id,
      buyerId: chat.buyer.id,
      sellerId: chat.seller.id,
      text: 'Hi',
    };

    await Promise.all([1, 2].map(() => backend.call(chat.buyer.id, 'sendMessage', input)));

    expect(await readAll('messages')).toHaveLength(1);
  });

  it('ignores senderId and sentAt in the input', async () => {
    const { ad, buyer, seller } = chat;
    const forgedInput = {
      adId: ad.id,
      buyerId: buyer.id,
      text: 'Hi',
      senderId: seller.id,
      sentAt: 1,
    };

    await sendMessageAs(backend, buyer.id, forgedInput);

    expect(await readAll('messages')).toMatchObject([
      { senderId: buyer.id, sentAt: backend.clock.now() },
    ]);
  });

  it("is refused on the sender's own ad", async () => {
    const message = { adId: chat.ad.id, buyerId: chat.seller.id, text: 'Hello' };

    await expectRefusal(sendMessageAs(backend, chat.seller.id, message), 'cannot_message_own_ad');
  });

  it("is refused when sellerId is not the ad's owner", async () => {
    const { id: sellerId } = await createUser(backend);
    const input = {
      requestId: randomUUID(),
      adId: chat.ad.id,
      buyerId: chat.buyer.id,
      sellerId,
      text: 'Hi',
    };

    await expectRefusal(backend.call(chat.buyer.id, 'sendMessage', input), 'permission_denied');
  });

  it('is refused from the seller', async () => {
    await expectRefusal(chat.sendMessage(chat.seller.id), 'permission_denied');
  });

  it('is refused on a sold ad', async () => {
    await setAdState('sold');

    await expectRefusal(chat.sendMessage(chat.buyer.id), 'ad_unavailable');
  });

  it.each([
    [' \u200b\n', 'required'],
    ['a'.repeat(2001), 'text_too_long'],
  ])('is refused with invalid text %#', async (text, errorReason) => {
    await expectRefusal(chat.sendMessage(chat.buyer.id, text), errorReason);
  });
});

describe('an existing thread', () => {
  beforeEach(() => chat.sendMessage(chat.buyer.id));

  it('counts concurrent messages from both sides', async () => {
    await Promise.all([chat.sendMessage(chat.buyer.id), chat.sendMessage(chat.seller.id)]);

    expect(await chat.readThread()).toMatchObject({ buyerUnreadCount: 1, sellerUnreadCount: 2 });
  });

  it('orders messages that are sent in the same millisecond', async () => {
    const { sentAt } = await chat.sendMessage(chat.seller.id);

    expect(sentAt).toBe(backend.clock.now() + 1);
  });

  it('refuses a third user', async () => {
    const otherUser = await createUser(backend);

    await expectRefusal(chat.sendMessage(otherUser.id), 'permission_denied');
  });

  it('stays open while the sold ad is visible', async () => {
    await setAdState('sold');

    await chat.sendMessage(chat.seller.id);

    expect(await readAll('messages')).toHaveLength(2);
  });

  it('closes when the sold ad is hidden', async () => {
    await setAdState('sold');
    await backend.advanceTime(SOLD_AD_WINDOW_MS);

    await expectRefusal(chat.sendMessage(chat.buyer.id), 'ad_unavailable');
  });

  it('records the removal of its ad and keeps the title', async () => {
    await setAdState('removed');

    expect((await chat.readThread())?.ad).toMatchObject({ state: 'removed', title: chat.ad.title });
  });

  it('refuses a message over the quota', async () => {
    for (let count = 1; count < MESSAGE_QUOTA.limit; count++) await chat.sendMessage(chat.buyer.id);

    await expectRefusal(chat.sendMessage(chat.buyer.id), 'rate_limited');
  });

  it('refuses a block by a third user', async () => {
    const otherUser = await createUser(backend);

    await expectRefusal(
      backend.call(otherUser.id, 'blockUser', { threadId: chat.threadId }),
      'permission_denied',
    );
  });
});

describe('a block of the buyer', () => {
  beforeEach(async () => {
    await chat.sendMessage(chat.buyer.id);
    await backend.call(chat.seller.id, 'blockUser', { threadId: chat.threadId });
  });

  it("refuses the buyer on the seller's other ads, without naming the block", async () => {
    const otherAd = await createAd(backend, chat.seller.id);
    const message = { adId: otherAd.id, buyerId: chat.buyer.id, text: 'Hello' };

    await expectRefusal(sendMessageAs(backend, chat.buyer.id, message), 'recipient_unavailable');
  });

  it('refuses the seller too', async () => {
    await expectRefusal(chat.sendMessage(chat.seller.id), 'recipient_blocked');
  });

  it('ends when the seller unblocks', async () => {
    await backend.call(chat.seller.id, 'unblockUser', { blockedUserId: chat.buyer.id });

    await chat.sendMessage(chat.buyer.id);

    expect(await readAll('messages')).toHaveLength(2);
  });

  it('cannot be ended by the buyer', async () => {
    await backend.call(chat.buyer.id, 'unblockUser', { blockedUserId: chat.seller.id });

    await expectRefusal(chat.sendMessage(chat.buyer.id), 'recipient_unavailable');
  });

  it('is erased with the rest of the chat data of the buyer', async () => {
    await eraseChatData(backend.context, chat.buyer.id);

    const names = ['threads', 'messages', 'blocks', 'notifications'] as const;
    expect((await Promise.all(names.map(readAll))).flat()).toEqual([]);
  });
});
