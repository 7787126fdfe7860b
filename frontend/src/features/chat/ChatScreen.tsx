import { canMessageAboutAd, MINUTE_MS } from '@super-delivery/domain';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { ChatHeader } from './ChatHeader';
import { Composer } from './Composer';
import { MessageList, MessageListSkeleton } from './MessageList';
import { useOutboxDelivery } from './outbox';
import { useIsBlocked, useUnblockUser } from './useBlocks';
import { useConversation, type Conversation } from './useConversation';
import { useMarkThreadRead } from './useMarkThreadRead';
import {
  Notice,
  QueryView,
  Screen,
  ScreenHeader,
  ScrollScreen,
  useBottomInset,
} from '../../components';
import { useServerTime } from '../../services/serverClock';
import { colors, spacing } from '../../theme';
import { AdUnavailable } from '../ads/AdUnavailable';

/** The composer, or the reason why the user cannot write. */
function ChatFooter({ conversation, now }: { conversation: Conversation; now: number }) {
  const { t } = useTranslation();
  const { ad, thread, buyerId, sellerId, peerId, peerName: name = '' } = conversation;
  const isBlocked = useIsBlocked(peerId);
  const { unblockUser } = useUnblockUser(peerId, name);

  if (buyerId === sellerId) {
    return <Notice tone="neutral" message={t('errors.cannot_message_own_ad')} />;
  }
  if (!canMessageAboutAd(ad, thread !== null, now)) {
    const message = t(thread ? 'chat.adGone' : 'errors.ad_unavailable');
    return <Notice tone="neutral" icon="information-circle" message={message} testID="ad-gone" />;
  }
  if (isBlocked) {
    return (
      <Notice
        icon="ban"
        message={t('chat.block.notice', { name })}
        action={{ label: t('chat.block.unblock'), onPress: unblockUser }}
        testID="peer-blocked"
      />
    );
  }
  return <Composer conversation={conversation} />;
}

function ChatView({ conversation }: { conversation: Conversation }) {
  const now = useServerTime(MINUTE_MS);
  const bottomInset = useBottomInset();
  useMarkThreadRead(conversation.thread);
  return (
    <Screen header={<ChatHeader conversation={conversation} now={now} />} testID="chat">
      {/* The keyboard covers the home bar, so the footer's inset goes behind the keyboard. */}
      <KeyboardAvoidingView
        automaticOffset
        behavior="padding"
        keyboardVerticalOffset={-bottomInset}
        style={styles.body}
      >
        <MessageList conversation={conversation} />
        <View style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}>
          <ChatFooter conversation={conversation} now={now} />
        </View>
      </KeyboardAvoidingView>
    </Screen>
  );
}

export function ChatScreen() {
  const { t } = useTranslation();
  const { adId, buyerId } = useLocalSearchParams<{ adId: string; buyerId: string }>();
  const query = useConversation(adId, buyerId);
  // A link can open this screen without the tabs, which otherwise deliver the outbox.
  useOutboxDelivery();

  if (query.data) return <ChatView key={`${adId}/${buyerId}`} conversation={query.data} />;
  return (
    <ScrollScreen header={<ScreenHeader title={t('common.tabs.messages')} />}>
      <QueryView query={query} skeleton={<MessageListSkeleton />}>
        {() => <AdUnavailable />}
      </QueryView>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  footer: {
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
    backgroundColor: colors.surface,
  },
});
