import { MINUTE_MS, type Order } from '@super-delivery/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getNextStop } from './nextStop';
import {
  calculateRemainingMinutes,
  formatActivity,
  formatOrderTitle,
  joinTextParts,
} from './orderText';
import { AppText, Column, getOrderArt, Icon, Illustration, Touchable } from '../../components';
import { useProjectedOrder } from '../../services/actionQueue';
import { useServerTime } from '../../services/serverClock';
import { useCurrentUser } from '../../services/session';
import { colors, radius, spacing } from '../../theme';

export function ActiveOrderBanner({ order }: { order: Order }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { isPending } = useProjectedOrder(order, 'customer');
  const minutes = calculateRemainingMinutes(order.etaAt, useServerTime(MINUTE_MS));
  // `etaAt` is the arrival at the drop-off, which a passenger would mistake for the pickup time.
  const showsEta = order.type === 'delivery' || getNextStop(order) === 'dropoff';
  return (
    <Touchable
      style={styles.banner}
      onPress={() => router.push(`/track/${order.id}`)}
      testID="active-order-banner"
    >
      <Illustration name={order.driver?.vehicle ?? getOrderArt(order).name} size={36} />
      <Column fill>
        <AppText variant="title" color="textInverse" numberOfLines={2}>
          {isPending ? t('tracking.cancel.pending') : formatActivity(order)}
        </AppText>
        <AppText variant="caption" color="textInverseMuted" numberOfLines={2}>
          {joinTextParts([
            formatOrderTitle(order, user.id),
            showsEta && minutes !== null && t('tracking.eta.short', { count: minutes }),
          ])}
        </AppText>
      </Column>
      <Icon name="chevron-forward" color="textInverse" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.textPrimary,
  },
});
