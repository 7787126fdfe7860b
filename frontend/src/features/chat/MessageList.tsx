import { getThreadSides, MINUTE_MS } from '@super-delivery/domain';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useShallow } from 'zustand/react/shallow';

import { describeMessageQuery } from './chatQueries';
import { MessageBubble } from './MessageBubble';
import { buildMessageRows, isDelivered, type MessageRow } from './messageRows';
import { discardMessage, useOutbox } from './outbox';
import type { Conversation } from './useConversation';
import { useLivePages } from './useLivePages';
import { Column, EmptyState, Notice, QueryView, Skeleton } from '../../components';
import { formatError } from '../../i18n/format';
import { useServerTime } from '../../services/serverClock';
import { useCurrentUser } from '../../services/session';
import { radius, spacing } from '../../theme';

const SKELETON_BUBBLE_WIDTHS = ['55%', '40%', '70%', '50%'] as const;

export function MessageListSkeleton() {
  return (
    <Column gap="sm">
      {SKELETON_BUBBLE_WIDTHS.map((width, index) => (
        <Skeleton
          key={width}
          width={width}
          height={54}
          radius={radius.input}
          style={index % 2 === 1 && styles.ownSkeleton}
        />
      ))}
    </Column>
  );
}

export function MessageList({ conversation }: { conversation: Conversation }) {
  const { t } = useTranslation();
  const { adId, buyerId, thread } = conversation;
  const userId = useCurrentUser().id;
  const now = useServerTime(MINUTE_MS);
  const listRef = useRef<FlatList<MessageRow>>(null);
  const query = useLivePages('messages', describeMessageQuery(conversation));
  const outbox = useOutbox(
    useShallow(({ messages }) =>
      messages.filter((message) => message.adId === adId && message.buyerId === buyerId),
    ),
  );
  const messages = query.data;
  const lastOutgoingId = outbox.at(-1)?.requestId;

  useEffect(() => {
    for (const outgoing of outbox) {
      if (messages && isDelivered(outgoing, messages)) discardMessage(outgoing.requestId);
    }
  }, [outbox, messages]);
  useEffect(() => {
    if (lastOutgoingId) listRef.current?.scrollToOffset({ offset: 0 });
  }, [lastOutgoingId]);

  const { peerSide } = getThreadSides(conversation, userId);
  const peerReadAt = thread?.[`${peerSide}ReadAt`] ?? 0;
  const rows = buildMessageRows(messages ?? [], outbox, { userId, peerReadAt });
  if (rows.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.placeholder} keyboardShouldPersistTaps="handled">
        <QueryView query={query} skeleton={<MessageListSkeleton />}>
          {() => (
            <EmptyState
              illustration="wave"
              tint="express"
              title={t('chat.emptyTitle')}
              message={t('chat.emptyMessage')}
              testID="chat-empty"
            />
          )}
        </QueryView>
      </ScrollView>
    );
  }

  const olderPageStatus = query.isFetchingNextPage ? (
    <ActivityIndicator aria-label={t('common.loading')} style={styles.spinner} />
  ) : (
    query.error && (
      <Notice
        message={formatError(query.error)}
        action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
      />
    )
  );
  // FlashList 2.0 has no inverted mode, which keeps the scroll position as older pages arrive.
  return (
    <FlatList
      ref={listRef}
      inverted
      tabIndex={0}
      data={rows}
      renderItem={({ item }) => <MessageBubble row={item} now={now} />}
      initialNumToRender={15}
      onEndReached={query.error ? undefined : query.loadNextPage}
      onEndReachedThreshold={0.5}
      ListFooterComponent={olderPageStatus}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      testID="message-list"
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen, paddingVertical: spacing.md },
  placeholder: { flexGrow: 1, padding: spacing.screen },
  spinner: { paddingVertical: spacing.lg },
  ownSkeleton: { alignSelf: 'flex-end' },
});
