import { TEST_LOGINS } from '../../../dev/testLogins';
import { createParticipants } from '../../support/adFixtures';
import { failOperation, findByTestId, navigateTo } from '../../support/browser';
import { createCaptureWhen } from '../captureWhen';
import type { ScenarioTools } from '../scenario';

export async function captureInbox({ openApp, capture }: ScenarioTools) {
  const page = await openApp(TEST_LOGINS.customer.id);
  await findByTestId(page, 'tab-messages').click();
  await findByTestId(page, /^thread-/).waitFor();
  await capture(page, 'inbox');
  await findByTestId(page, /^thread-sofa/).click();
  await findByTestId(page, 'message-received').waitFor();
  await capture(page, 'chat-sold-ad');
}

export async function captureConversation({ backend, openApp, capture }: ScenarioTools) {
  const { buyer, seller, ad, chatPath, sendMessage } = await createParticipants(backend);
  const page = await openApp(buyer.id);
  const captureWhen = createCaptureWhen(page, capture);
  const sendText = async (text: string) => {
    await findByTestId(page, 'message-input').fill(text);
    await findByTestId(page, 'send-message').click();
  };

  await findByTestId(page, 'tab-messages').click();
  await captureWhen('inbox-empty', 'inbox-empty');
  await navigateTo(page, '/blocked-users');
  await captureWhen('blocks-empty', 'blocked-users-empty');
  await navigateTo(page, chatPath);
  await captureWhen('chat-empty', 'chat-empty');

  await sendText('Hello! Is the bicycle still available?');
  await findByTestId(page, 'message-sent').waitFor();
  await sendMessage(seller.id, 'នៅមានបង។ ចង់មកមើលពេលណា?');
  await sendMessage(seller.id, 'I am at the Russian Market until six, beside the coffee stall.');
  const stopFailing = await failOperation(page, 'sendMessage');
  await sendText('I will come at five.');
  await captureWhen('retry-message', 'chat-failed');
  await stopFailing();
  await findByTestId(page, 'retry-message').click();
  await findByTestId(page, 'retry-message').waitFor({ state: 'hidden' });
  await findByTestId(page, 'message-sending').waitFor({ state: 'hidden' });

  await page.context().setOffline(true);
  await findByTestId(page, 'offline-banner').waitFor();
  await sendText('On my way.');
  await captureWhen('message-sending', 'chat-offline');
  await page.context().setOffline(false);
  await findByTestId(page, 'message-sending').waitFor({ state: 'hidden' });

  await findByTestId(page, 'chat-options').click();
  await captureWhen('toggle-block', 'chat-options');
  await findByTestId(page, 'toggle-block').click();
  await findByTestId(page, 'confirmation-confirm').click();
  await captureWhen('peer-blocked', 'chat-blocked');
  await navigateTo(page, '/blocked-users');
  await captureWhen('unblock-user', 'blocked-users');
  await findByTestId(page, 'unblock-user').click();
  await findByTestId(page, 'blocks-empty').waitFor();
  await findByTestId(page, 'back').click();

  await backend.call(seller.id, 'setAdState', { adId: ad.id, state: 'removed' });
  await captureWhen('ad-gone', 'chat-ad-gone');
}
