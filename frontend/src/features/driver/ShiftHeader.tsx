import { formatUsd, getStartOfDay, MINUTE_MS, type DriverState } from '@super-delivery/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Card, Column, Row, Toggle } from '../../components';
import { useLiveDocuments } from '../../services/liveData';
import { useServerTime } from '../../services/serverClock';
import { shadows, spacing } from '../../theme';
import { NotificationButton } from '../notifications/NotificationButton';

function TodaySummary({ driverId }: { driverId: string }) {
  const { t } = useTranslation();
  // The rules deny a missing document, so a day without jobs needs a query.
  const { data } = useLiveDocuments('dailyTotals', {
    where: [
      ['userId', '==', driverId],
      ['dayStart', '==', getStartOfDay(useServerTime(MINUTE_MS))],
    ],
    limit: 1,
  });
  return (
    <AppText variant="caption" color="textSecondary" testID="today-totals">
      {data
        ? t('driver.shift.today', {
            count: data[0]?.orderCount ?? 0,
            amount: formatUsd(data[0]?.earnedCents ?? 0),
          })
        : t('common.time.today')}
    </AppText>
  );
}

interface ShiftHeaderProps {
  driver: DriverState;
  /** The value that the server is being asked for, if any. */
  pendingOnline: boolean | undefined;
  onChangeOnline: (isOnline: boolean) => void;
}

export function ShiftHeader({ driver, pendingOnline, onChangeOnline }: ShiftHeaderProps) {
  const { t } = useTranslation();
  const state = driver.online ? 'online' : 'offline';
  return (
    <Row gap="sm">
      <Card style={styles.card}>
        <Column fill>
          <AppText role="heading" variant="title" testID={`driver-${state}`}>
            {t(`driver.shift.${state}`)}
          </AppText>
          <TodaySummary driverId={driver.id} />
        </Column>
        <Toggle
          label={t('driver.shift.toggle')}
          value={pendingOnline ?? driver.online}
          disabled={pendingOnline !== undefined}
          onChange={onChangeOnline}
          testID="online-toggle"
        />
      </Card>
      <NotificationButton />
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    boxShadow: shadows.floating,
  },
});
