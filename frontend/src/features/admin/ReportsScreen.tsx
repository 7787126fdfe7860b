import { MINUTE_MS, type ReportSummary } from '@super-delivery/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  AppText,
  Card,
  Chip,
  Column,
  EmptyState,
  Icon,
  IllustrationTile,
  QueryList,
  Row,
  Screen,
  ScreenHeader,
} from '../../components';
import { formatTimeAgo } from '../../i18n/format';
import { useOperationPages } from '../../services/pagedData';
import { useServerTime } from '../../services/serverClock';
import { spacing } from '../../theme';

const FILTERS = ['open', 'resolved'] as const;

function ReportCard({ report, now }: { report: ReportSummary; now: number }) {
  const { t } = useTranslation();
  const isAd = report.targetType === 'ad';
  const title = isAd
    ? report.targetName || t('admin.reports.erasedAd')
    : t('admin.orders.number', { number: report.targetName });
  return (
    <Card onPress={() => router.push(`/admin/reports/${report.id}`)} testID={`report-${report.id}`}>
      <Row gap="md">
        <IllustrationTile
          name={isAd ? 'priceTag' : 'receipt'}
          tint={isAd ? 'ads' : 'express'}
          size={48}
        />
        <Column fill>
          <AppText variant="title" numberOfLines={1}>
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {report.reporter.name || t('admin.deletedUser')} ·{' '}
            {formatTimeAgo(report.createdAt, now)}
          </AppText>
        </Column>
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </Row>
      <AppText numberOfLines={3}>{report.reason || t('admin.reports.erasedReason')}</AppText>
    </Card>
  );
}

export function ReportsScreen() {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('open');
  const reports = useOperationPages('listReports', { isResolved: filter === 'resolved' });
  const now = useServerTime(MINUTE_MS);
  return (
    <Screen header={<ScreenHeader title={t('admin.home.reports.title')} />}>
      <Row gap="sm" style={styles.filters}>
        {FILTERS.map((option) => (
          <Chip
            key={option}
            label={t(`admin.reports.${option}.label`)}
            isSelected={option === filter}
            onPress={() => setFilter(option)}
            testID={`reports-${option}`}
          />
        ))}
      </Row>
      <QueryList
        query={reports}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ReportCard report={item} now={now} />}
        emptyState={
          <EmptyState
            illustration={filter === 'open' ? 'checkMark' : 'flag'}
            tint="ride"
            title={t(`admin.reports.${filter}.emptyTitle`)}
            message={t(`admin.reports.${filter}.emptyMessage`)}
            action={{ label: t('admin.refresh'), onPress: () => void reports.refetch() }}
            testID="admin-empty"
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: spacing.screen, paddingBottom: spacing.xs },
});
