import { MINUTE_MS, ORDER_HISTORY_PAGE_SIZE } from '@super-delivery/domain';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DayCard } from './DayCard';
import { buildWeek, WEEK_DAY_COUNT, type DayTotal, type TotalsRole } from './week';
import { WeekChart } from './WeekChart';
import {
  Column,
  EmptyState,
  QueryList,
  QueryView,
  Screen,
  ScreenHeader,
  SectionHeader,
  Skeleton,
} from '../../components';
import { useLiveDocuments } from '../../services/liveData';
import { useDocumentPages } from '../../services/pagedData';
import { useServerTime } from '../../services/serverClock';
import { useCurrentUser } from '../../services/session';
import { radius, spacing } from '../../theme';
import { OrderRow } from '../orders/OrderRow';

const ROLE_OPTIONS = {
  merchant: { titleKey: 'common.tabs.sales', partyField: 'storeId', homePath: '/merchant/orders' },
  driver: { titleKey: 'common.tabs.earnings', partyField: 'driverId', homePath: '/driver/home' },
} as const;

function WeekSummary({ totals, role }: { totals: DayTotal[]; role: TotalsRole }) {
  const now = useServerTime(MINUTE_MS);
  const [selectedIndex, setSelectedIndex] = useState(WEEK_DAY_COUNT - 1);
  const week = buildWeek(totals, now);
  const selectedDay = week[selectedIndex];
  return (
    <>
      {selectedDay && <DayCard day={selectedDay} role={role} now={now} />}
      <WeekChart
        week={week}
        role={role}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
      />
    </>
  );
}

function WeekSkeleton() {
  return (
    <Column gap="md">
      <Skeleton height={188} radius={radius.card} />
      <Skeleton height={232} radius={radius.card} />
    </Column>
  );
}

function TotalsScreen({ role }: { role: TotalsRole }) {
  const { t } = useTranslation();
  const userId = useCurrentUser().id;
  const { titleKey, partyField, homePath } = ROLE_OPTIONS[role];
  // Without a date filter the cache key stays the same overnight, so the week shows offline.
  const totals = useLiveDocuments('dailyTotals', {
    where: [['userId', '==', userId]],
    orderBy: ['dayStart', 'desc'],
    limit: WEEK_DAY_COUNT,
  });
  const history = useDocumentPages('orders', {
    where: [
      [partyField, '==', userId],
      ['isActive', '==', false],
    ],
    orderBy: ['createdAt', 'desc'],
    limit: ORDER_HISTORY_PAGE_SIZE,
  });
  // The tab stays mounted while orders end on another tab.
  const { refetch } = history;
  useFocusEffect(useCallback(() => void refetch(), [refetch]));

  // Until either query has data, the list's placeholder stands for both.
  const hasData = totals.data !== undefined || history.data !== undefined;
  const header = (
    <Column gap="md" style={styles.summary}>
      <QueryView query={totals} skeleton={<WeekSkeleton />}>
        {(data) => <WeekSummary totals={data} role={role} />}
      </QueryView>
      <Column style={styles.historyTitle}>
        <SectionHeader title={t(`merchant.totals.${role}.history`)} />
      </Column>
    </Column>
  );

  return (
    <Screen header={<ScreenHeader isTabRoot title={t(titleKey)} />} testID="totals">
      <QueryList
        query={history}
        keyExtractor={(order) => order.id}
        renderItem={({ item }) => <OrderRow order={item} viewer={role} />}
        ListHeaderComponent={hasData ? header : null}
        skeleton={hasData ? undefined : <WeekSkeleton />}
        emptyState={
          <EmptyState
            illustration="receipt"
            title={t(`merchant.totals.${role}.emptyTitle`)}
            message={t(`merchant.totals.${role}.emptyMessage`)}
            action={{
              label: t(`merchant.totals.${role}.emptyAction`),
              onPress: () => router.navigate(homePath),
            }}
            testID="history-empty"
          />
        }
      />
    </Screen>
  );
}

export function SalesScreen() {
  return <TotalsScreen role="merchant" />;
}

export function EarningsScreen() {
  return <TotalsScreen role="driver" />;
}

const styles = StyleSheet.create({
  summary: { paddingBottom: spacing.md },
  historyTitle: { paddingTop: spacing.sm },
});
