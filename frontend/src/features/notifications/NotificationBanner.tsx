import { SECOND_MS, type Notification } from '@super-delivery/domain';
import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { describeNotification } from './describeNotification';
import { useMarkReadMutation } from './useUnreadNotifications';
import { IconButton, IllustrationTile, ListRow } from '../../components';
import { useInvalidateQueries } from '../../services/operations';
import { useServices } from '../../services/ServicesContext';
import { useCurrentUser } from '../../services/session';
import { colors, radius, shadows, spacing } from '../../theme';

const VISIBLE_DURATION_MS = 5 * SECOND_MS;

/** Registers for push messages and shows each one that concerns another screen. */
export function NotificationBanner() {
  const { t } = useTranslation();
  const { pushService } = useServices();
  const { role } = useCurrentUser();
  const { top } = useSafeAreaInsets();
  const pathname = usePathname();
  const invalidateQueries = useInvalidateQueries();
  const { mutate: markRead } = useMarkReadMutation();
  const [notification, setNotification] = useState<Notification | null>(null);

  const handleMessage = useEffectEvent((message: Notification) => {
    const { href, title } = describeNotification(message.payload, role);
    invalidateQueries(['notifications']);
    // A driver's home drops a cancelled job, so only the banner says why it left.
    if (role !== 'driver' && href === pathname) return markRead([message]);
    setNotification(message);
    AccessibilityInfo.announceForAccessibility(title);
  });
  useEffect(() => {
    const removeHandler = pushService.onMessage((message) => handleMessage(message));
    void pushService.register();
    return () => {
      removeHandler();
      void pushService.unregister();
    };
  }, [pushService]);
  useEffect(() => {
    const timer = notification && setTimeout(() => setNotification(null), VISIBLE_DURATION_MS);
    return () => clearTimeout(timer ?? undefined);
  }, [notification]);

  if (!notification) return null;
  const { title, body, illustration, tint, href } = describeNotification(
    notification.payload,
    role,
  );
  return (
    <Animated.View
      entering={FadeInUp}
      exiting={FadeOutUp}
      style={[styles.banner, { top: top + spacing.sm }]}
    >
      <ListRow
        title={title}
        subtitle={body}
        leading={<IllustrationTile name={illustration} tint={tint} size={44} />}
        trailing={
          <IconButton
            icon="close"
            variant="plain"
            label={t('common.close')}
            onPress={() => setNotification(null)}
          />
        }
        onPress={() => {
          setNotification(null);
          markRead([notification]);
          router.navigate(href);
        }}
        testID="notification-banner"
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
});
