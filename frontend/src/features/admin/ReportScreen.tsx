import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { AdminOrderCard } from './AdminOrderCard';
import { AdOwnerCard } from './AdOwnerCard';
import { ReportedAdCard } from './ReportedAdCard';
import { useAdminMutation } from './useAdminMutation';
import { UserRow } from './UserRow';
import {
  AppText,
  Card,
  Column,
  Notice,
  QueryView,
  Row,
  ScreenHeader,
  ScrollScreen,
  SubmitButton,
  Tag,
} from '../../components';
import { formatDate, formatTime } from '../../i18n/format';
import { goBack } from '../../services/navigation';
import { useOperationQuery } from '../../services/operations';
import { spacing } from '../../theme';

export function ReportScreen() {
  const { t } = useTranslation();
  const { id: reportId } = useLocalSearchParams<{ id: string }>();
  const query = useOperationQuery('getReport', { reportId }, { staleTime: 0 });
  const resolveReport = useAdminMutation('resolveReport', t('admin.reports.resolveDone'));
  return (
    <ScrollScreen
      header={<ScreenHeader title={t('admin.reports.detailTitle')} />}
      onRefresh={query.refetch}
      footer={
        query.data?.report.isResolved === false && (
          <SubmitButton
            icon="checkmark"
            label={t('admin.reports.resolve')}
            isLoading={resolveReport.isPending}
            onPress={() => resolveReport.mutate({ reportId }, { onSuccess: goBack })}
            testID="resolve-report"
          />
        )
      }
    >
      <QueryView query={query}>
        {({ report, order, ad, adOwner }) => (
          <>
            <Card style={styles.reportCard}>
              <Row gap="sm" wrap>
                <Tag
                  tone={report.isResolved ? 'success' : 'warning'}
                  label={t(`admin.reports.${report.isResolved ? 'resolved' : 'open'}.label`)}
                />
                <AppText variant="caption" color="textSecondary">
                  {formatDate(report.createdAt)} · {formatTime(report.createdAt)}
                </AppText>
              </Row>
              <AppText selectable>{report.reason || t('admin.reports.erasedReason')}</AppText>
              <Column>
                <Divider />
                <UserRow user={report.reporter} caption={t('admin.reports.reporter')} />
              </Column>
            </Card>
            {order && (
              <AdminOrderCard
                order={order}
                onPress={() => router.push(`/admin/orders/${order.id}`)}
              />
            )}
            {ad && <ReportedAdCard ad={ad} />}
            {adOwner && <AdOwnerCard owner={adOwner} />}
            {!order && !ad && <Notice tone="neutral" message={t('admin.reports.erasedTarget')} />}
          </>
        )}
      </QueryView>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ reportCard: { paddingBottom: spacing.xs } });
