import { getThreadSides, isAdVisible } from '@super-delivery/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ChatOptionsSheet } from './ChatOptionsSheet';
import type { Conversation } from './useConversation';
import {
  AppText,
  Avatar,
  BackButton,
  Column,
  Icon,
  IconButton,
  Row,
  Skeleton,
  Tag,
  Touchable,
} from '../../components';
import { useCurrentUser } from '../../services/session';
import { colors, radius, shadows, spacing } from '../../theme';
import { AdPhoto } from '../ads/AdPhoto';
import { AdPrice } from '../ads/AdPrice';

function PinnedAd({ ad, now }: { ad: Conversation['ad']; now: number }) {
  const { t } = useTranslation();
  const isVisible = isAdVisible(ad, now);
  return (
    <Touchable
      disabled={!isVisible}
      onPress={() => router.push(`/ad/${ad.id}`)}
      style={styles.pinnedAd}
      testID="pinned-ad"
    >
      <AdPhoto ad={ad} style={styles.photo} />
      <Column fill>
        <AppText variant="caption" numberOfLines={1}>
          {ad.title}
        </AppText>
        {isVisible ? (
          <AdPrice ad={ad} variant="bodyStrong" />
        ) : (
          <AppText variant="captionStrong" color="textSecondary">
            {t('chat.adUnavailable')}
          </AppText>
        )}
      </Column>
      {isVisible && ad.state === 'sold' && (
        <Tag tone="dark" label={t('ads.states.sold')} style={styles.soldTag} />
      )}
      {isVisible && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </Touchable>
  );
}

export function ChatHeader({ conversation, now }: { conversation: Conversation; now: number }) {
  const { t } = useTranslation();
  const { peerSide } = getThreadSides(conversation, useCurrentUser().id);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { ad, thread, peerName } = conversation;
  return (
    <Column gap="md" style={styles.header}>
      <Row gap="md">
        <BackButton />
        <Avatar name={peerName ?? ''} size={40} />
        <Column fill>
          {peerName ? (
            <AppText role="heading" variant="title" numberOfLines={1}>
              {peerName}
            </AppText>
          ) : (
            <Skeleton width="60%" height={18} />
          )}
          <AppText variant="small" color="textSecondary">
            {t(`chat.sides.${peerSide}`)}
          </AppText>
        </Column>
        {thread && (
          <IconButton
            icon="ellipsis-horizontal"
            label={t('chat.options')}
            onPress={() => setIsSheetVisible(true)}
            testID="chat-options"
          />
        )}
      </Row>
      <PinnedAd ad={ad} now={now} />
      {thread && (
        <ChatOptionsSheet
          thread={thread}
          isVisible={isSheetVisible}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.screen, paddingTop: spacing.md, paddingBottom: spacing.xs },
  pinnedAd: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    paddingRight: spacing.md,
    borderRadius: radius.input,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  photo: { width: 48, height: 48, borderRadius: radius.small },
  soldTag: { alignSelf: 'center' },
});
