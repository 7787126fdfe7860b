import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useUnreadNotifications } from './useUnreadNotifications';
import { IconButton } from '../../components';

export function NotificationButton() {
  const { t } = useTranslation();
  const count = useUnreadNotifications()?.length ?? 0;
  const label = t('notifications.title');
  return (
    <IconButton
      icon="notifications-outline"
      label={count > 0 ? t('common.unreadCount', { label, count }) : label}
      badgeCount={count}
      onPress={() => router.push('/notifications')}
      testID="open-notifications"
    />
  );
}
