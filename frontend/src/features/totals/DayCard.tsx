import { convertCentsToKhr, formatKhr, formatUsd } from '@super-delivery/domain';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { DayTotal, TotalsRole } from './week';
import { AppText, Column, Illustration, Row } from '../../components';
import { formatDay } from '../../i18n/format';
import { useSettings } from '../../services/settings';
import { colors, radius, spacing } from '../../theme';

function Statistic({ label, value }: { label: string; value: string }) {
  return (
    <Column style={styles.statistic}>
      <AppText variant="small" color="textInverseMuted">
        {label}
      </AppText>
      <AppText variant="title" color="textInverse">
        {value}
      </AppText>
    </Column>
  );
}

export function DayCard({ day, role, now }: { day: DayTotal; role: TotalsRole; now: number }) {
  const { t } = useTranslation();
  const { khrRate } = useSettings();
  const averageCents = day.orderCount === 0 ? 0 : Math.round(day.earnedCents / day.orderCount);
  return (
    <LinearGradient
      colors={[colors.primaryDark, colors.primary]}
      start={{ x: 0.2, y: 0.8 }}
      end={{ x: 1.2, y: -0.4 }}
      style={styles.card}
      testID="day-total"
    >
      <Row gap="md">
        <Column fill>
          <AppText variant="overline" color="highlightSoft">
            {formatDay(day.dayStart, now)}
          </AppText>
          <AppText variant="hero" color="textInverse" numberOfLines={1} adjustsFontSizeToFit>
            {formatUsd(day.earnedCents)}
          </AppText>
          <AppText variant="caption" color="textInverseMuted">
            {formatKhr(convertCentsToKhr(day.earnedCents, khrRate))}
          </AppText>
        </Column>
        <Illustration name="money" size={64} />
      </Row>
      <Row wrap gap="md" align="flex-start" style={styles.statistics}>
        <Statistic label={t(`merchant.totals.${role}.countLabel`)} value={String(day.orderCount)} />
        {role === 'driver' ? (
          <>
            <Statistic label={t('merchant.totals.cashPaid')} value={formatUsd(day.cashPaidCents)} />
            <Statistic
              label={t('merchant.totals.cashCollected')}
              value={formatUsd(day.cashCollectedCents)}
            />
          </>
        ) : (
          <Statistic label={t('merchant.totals.average')} value={formatUsd(averageCents)} />
        )}
      </Row>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.screen, borderRadius: radius.card },
  statistics: { paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.inverseOverlay },
  statistic: { flexGrow: 1 },
});
