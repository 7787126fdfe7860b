import { MINUTE_MS, type Notification } from '@super-delivery/domain';
import { useIsFetching } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeNotification } from './describeNotification';
import { useMarkNotificationsRead } from './useUnreadNotifications';
import {
  AppText,
  Card,
  Column,
  EmptyState,
  IllustrationTile,
  QueryList,
  Row,
  Screen,
  ScreenHeader,
} from '../../components';
import { formatTimeAgo } from '../../i18n/format';
import { goBack } from '../../services/navigation';
import { useDocumentPages } from '../../services/pagedData';
import { useServerTime } from '../../services/serverClock';
import { useCurrentUser } from '../../services/session';
import { colors, radius } from '../../theme';

const PAGE_SIZE = 20;

function NotificationRow({ notification, now }: { notification: Notification; now: number }) {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const { title, body, illustration, tint, href } = describeNotification(
    notification.payload,
    role,
  );
  return (
    <Card onPress={() => router.navigate(href)} testID="notification">
      <Row gap="md">
        <IllustrationTile name={illustration} tint={tint} size={48} />
        <Column fill>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {body}
          </AppText>
          <AppText variant="small" color="textSecondary">
            {formatTimeAgo(notification.createdAt, now)}
          </AppText>
        </Column>
        {!notification.isRead && (
          <View role="img" aria-label={t('notifications.unread')} style={styles.unreadDot} />
        )}
      </Row>
    </Card>
  );
}

export function NotificationsScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const now = useServerTime(MINUTE_MS);
  const query = useDocumentPages('notifications', {
    where: [['userId', '==', user.id]],
    orderBy: ['createdAt', 'desc'],
    limit: PAGE_SIZE,
  });
  const fetchCount = useIsFetching({ queryKey: ['documentPages', 'notifications'] });
  // The loaded page keeps its unread marks while the badge clears.
  useMarkNotificationsRead(query.data !== undefined && fetchCount === 0);

  return (
    <Screen
      header={<ScreenHeader title={t('notifications.title')} />}
      testID="notifications-screen"
    >
      <QueryList
        query={query}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <NotificationRow notification={item} now={now} />}
        emptyState={
          <EmptyState
            illustration="bell"
            tint="express"
            title={t('notifications.emptyTitle')}
            message={t('notifications.emptyMessage')}
            action={{ label: t('common.goHome'), onPress: goBack }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  unreadDot: { width: 10, height: 10, borderRadius: radius.pill, backgroundColor: colors.primary },
});
