import { getThreadSides, isAdVisible, type Thread } from '@super-delivery/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useOutbox } from './outbox';
import { AppText, Card, Column, CountBadge, Row } from '../../components';
import { formatTimeAgo } from '../../i18n/format';
import { useCurrentUser } from '../../services/session';
import { radius, spacing } from '../../theme';
import { AdPhoto } from '../ads/AdPhoto';

export function ThreadRow({ thread, now }: { thread: Thread; now: number }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { ad, adId, buyerId, lastMessagePreview: text } = thread;
  const { ownSide, peerSide } = getThreadSides(thread, user.id);
  const unreadCount = thread[`${ownSide}UnreadCount`];
  const hasFailedMessage = useOutbox(({ messages }) =>
    messages.some(
      (message) =>
        message.status === 'failed' && message.adId === adId && message.buyerId === buyerId,
    ),
  );
  const visibleAdLabel =
    ad.state === 'sold' ? t('ads.states.sold') : t(`chat.inbox.filters.${ownSide}`);
  const adLabel = isAdVisible(ad, now) ? visibleAdLabel : t('chat.adUnavailable');
  const preview = thread.lastSenderId === user.id ? t('chat.inbox.ownPreview', { text }) : text;

  return (
    <Card
      onPress={() => router.push(`/chat/${adId}/${buyerId}`)}
      style={styles.card}
      testID={`thread-${thread.id}`}
    >
      <AdPhoto ad={ad} style={styles.photo} />
      <Column fill>
        <Row gap="sm">
          <AppText variant="bodyStrong" numberOfLines={1} style={styles.line}>
            {thread[`${peerSide}Name`]}
          </AppText>
          <AppText variant="small" color={unreadCount > 0 ? 'primary' : 'textSecondary'}>
            {formatTimeAgo(thread.lastMessageAt, now)}
          </AppText>
        </Row>
        <AppText variant="small" color="textSecondary" numberOfLines={1}>
          {`${adLabel} · ${ad.title}`}
        </AppText>
        <Row gap="sm">
          <AppText
            variant={unreadCount > 0 ? 'captionStrong' : 'caption'}
            color={hasFailedMessage ? 'error' : 'textPrimary'}
            numberOfLines={1}
            style={styles.line}
          >
            {hasFailedMessage ? t('chat.inbox.notSent') : preview}
          </AppText>
          <CountBadge count={unreadCount} />
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.md,
    paddingRight: spacing.lg,
  },
  photo: { width: 62, height: 62, borderRadius: radius.input },
  line: { flex: 1 },
});
