import { fireEvent, screen, waitFor, within } from 'expo-router/testing-library';

import { createParticipants, type Participants } from '../support/adFixtures';
import { closeApp, navigateTo, renderApp, setUpAppBackend } from '../support/renderApp';

const backend = setUpAppBackend();
let chat: Participants;

beforeEach(async () => {
  chat = await createParticipants(backend);
  await chat.sendMessage(chat.buyer.id, 'Is it available?');
});

async function openChat(userId: string) {
  const app = await renderApp(userId);
  await screen.findByTestId('tab-messages');
  navigateTo(chat.chatPath);
  await screen.findByTestId('message-list');
  return app;
}

function sendText(text: string) {
  fireEvent.changeText(screen.getByTestId('message-input'), text);
  fireEvent.press(screen.getByTestId('send-message'));
}

it('clears the tab badge when the thread is read', async () => {
  await renderApp(chat.seller.id);
  const tab = await screen.findByTestId('tab-messages');
  await within(tab).findAllByLabelText('1 unread');
  fireEvent.press(tab);

  fireEvent.press(await screen.findByTestId(`thread-${chat.threadId}`));
  await screen.findByTestId('message-received');
  fireEvent.press(screen.getByTestId('back'));

  await waitFor(() => expect(screen.queryAllByLabelText('1 unread')).toHaveLength(0));
});

it('lists a thread only under the side that the user has in it', async () => {
  await renderApp(chat.seller.id);
  fireEvent.press(await screen.findByTestId('tab-messages'));

  fireEvent.press(await screen.findByTestId('inbox-filter-buyer'));
  expect(await screen.findByTestId('inbox-empty')).toBeOnTheScreen();
  fireEvent.press(screen.getByTestId('inbox-filter-seller'));
  expect(await screen.findByText('Is it available?')).toBeOnTheScreen();
});

it('sends a message that was written offline after a restart', async () => {
  const app = await openChat(chat.buyer.id);
  app.setHasNetwork(false);
  sendText('I can come today');
  await screen.findByText('Waiting to send');

  await closeApp();
  await renderApp(chat.buyer.id);

  await waitFor(async () =>
    expect(await chat.readThread()).toMatchObject({
      lastMessagePreview: 'I can come today',
      sellerUnreadCount: 2,
    }),
  );
});

it('sends a refused message when it is tapped', async () => {
  await backend.call(chat.seller.id, 'blockUser', { threadId: chat.threadId });
  await openChat(chat.buyer.id);
  sendText('Hello again');
  await screen.findByText('This person cannot receive messages.');
  await backend.call(chat.seller.id, 'unblockUser', { blockedUserId: chat.buyer.id });

  fireEvent.press(screen.getByTestId('retry-message'));

  await waitFor(() => expect(screen.getAllByTestId('message-sent')).toHaveLength(2));
});

it('keeps a thread readable after its ad is removed', async () => {
  await openChat(chat.buyer.id);

  await backend.call(chat.seller.id, 'setAdState', { adId: chat.ad.id, state: 'removed' });

  expect(await screen.findByTestId('ad-gone')).toBeOnTheScreen();
  expect(screen.getByText('Is it available?')).toBeOnTheScreen();
});

it('unblocks a user from Blocked users', async () => {
  await backend.call(chat.seller.id, 'blockUser', { threadId: chat.threadId });
  await renderApp(chat.seller.id);
  await screen.findByTestId('tab-messages');
  navigateTo('/blocked-users');

  fireEvent.press(await screen.findByLabelText('Unblock Maly Heng'));

  expect(await screen.findByText('Nobody is blocked')).toBeOnTheScreen();
});
