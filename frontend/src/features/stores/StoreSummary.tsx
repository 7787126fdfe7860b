import {
  calculateDeliveryFeeCents,
  calculateStraightLineMeters,
  estimateDeliveryMinutes,
  formatUsd,
  isStoreOpen,
  isWithinDeliveryRadius,
  MINUTE_MS,
  toCents,
  type Store,
} from '@super-delivery/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatClosedLabel, formatMinuteOfDay } from './openingHours';
import { useBrowsePosition } from './useBrowsePosition';
import { AppText, Card, Column, Icon, Notice, Row } from '../../components';
import { useServerTime } from '../../services/serverClock';
import { colors, radius, spacing } from '../../theme';

function Statistic({ value, label, hasStar }: { value: string; label: string; hasStar?: boolean }) {
  return (
    <Column fill align="center" justify="center">
      <Row gap="xs">
        {hasStar && <Icon name="star" size={14} color="ratingStar" />}
        <AppText variant="bodyStrong">{value}</AppText>
      </Row>
      <AppText variant="small" color="textSecondary" align="center">
        {label}
      </AppText>
    </Column>
  );
}

/** The name, opening status and statistics strip, on a sheet that overlaps the cover. */
export function StoreSummary({ store }: { store: Store }) {
  const { t } = useTranslation();
  const { near, needsAddress, isLoading } = useBrowsePosition();
  const now = useServerTime(MINUTE_MS);
  const isOpen = isStoreOpen(store, now);
  const isOutOfRange = !needsAddress && !isLoading && !isWithinDeliveryRadius(store, near);
  const meters = calculateStraightLineMeters(store, near);
  const minutes = estimateDeliveryMinutes(meters);
  const isRated = store.ratingCount > 0;

  function formatStatus(): string {
    if (!isOpen) return formatClosedLabel(store, now);
    if (!store.openingHours) return t('stores.open');
    return t('stores.openUntil', { time: formatMinuteOfDay(store.openingHours.closesAt, now) });
  }

  return (
    <Column gap="md" style={styles.sheet}>
      <Column>
        <AppText role="heading" variant="display">
          {store.name}
        </AppText>
        <Row gap="xs" align="baseline">
          <AppText variant="captionStrong" color={isOpen ? 'primary' : 'error'}>
            {formatStatus()}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={2} style={styles.address}>
            {`· ${store.addressText}`}
          </AppText>
        </Row>
      </Column>
      <Card style={styles.statistics}>
        <Statistic
          hasStar={isRated}
          value={isRated ? store.ratingAvg.toFixed(1) : t('stores.new')}
          label={
            isRated ? t('stores.ratingCount', { count: store.ratingCount }) : t('stores.noRatings')
          }
        />
        <View style={styles.divider} />
        <Statistic value={`${minutes.min}–${minutes.max}`} label={t('stores.minutes')} />
        <View style={styles.divider} />
        <Statistic
          value={formatUsd(calculateDeliveryFeeCents(meters))}
          label={t('stores.delivery')}
        />
        <View style={styles.divider} />
        <Statistic
          value={store.minOrder > 0 ? formatUsd(toCents(store.minOrder)) : t('stores.noMinimum')}
          label={t('stores.minimum')}
        />
      </Card>
      {!isOpen && <Notice icon="moon" message={t('stores.closedNotice')} />}
      {isOutOfRange && (
        <Notice
          message={t('errors.address_out_of_range', { limit: store.deliveryRadiusKm })}
          action={{
            label: t('cart.problems.changeAddress'),
            onPress: () => router.push('/addresses'),
          }}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  sheet: {
    marginTop: -radius.sheet,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.screen,
    paddingBottom: spacing.sm,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
  },
  address: { flex: 1 },
  statistics: {
    flexDirection: 'row',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
  divider: { width: 1, backgroundColor: colors.outline },
});
