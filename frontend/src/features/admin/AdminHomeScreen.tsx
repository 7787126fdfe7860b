import { SECOND_MS } from '@super-delivery/domain';
import { router, useIsFocused } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  AppText,
  Card,
  CardGroup,
  IllustrationTile,
  ListRow,
  Notice,
  Row,
  ScreenHeader,
  ScrollScreen,
  Skeleton,
} from '../../components';
import { formatError } from '../../i18n/format';
import { useOperationQuery } from '../../services/operations';
import { spacing } from '../../theme';

const COUNT_REFRESH_INTERVAL_MS = 30 * SECOND_MS;

// prettier-ignore
const QUEUES = [
  { name: 'drivers', field: 'pendingDriverCount', art: 'moto', tint: 'ride', path: '/admin/applications/driver' },
  { name: 'stores', field: 'pendingStoreCount', art: 'store', tint: 'shop', path: '/admin/applications/store' },
  { name: 'reports', field: 'openReportCount', art: 'flag', tint: 'food', path: '/admin/reports' },
  { name: 'orders', field: 'activeOrderCount', art: 'receipt', tint: 'express', path: '/admin/orders' },
] as const;

const TOOLS = [
  { name: 'suspendedUsers', icon: 'ban-outline', path: '/admin/suspended-users' },
  { name: 'settings', icon: 'options-outline', path: '/admin/settings' },
  { name: 'auditLog', icon: 'time-outline', path: '/admin/audit-log' },
] as const;

export function AdminHomeScreen() {
  const { t } = useTranslation();
  const refetchInterval = useIsFocused() ? COUNT_REFRESH_INTERVAL_MS : undefined;
  const counts = useOperationQuery('getAdminCounts', {}, { refetchInterval, staleTime: 0 });
  return (
    <ScrollScreen header={<ScreenHeader title={t('admin.title')} />} onRefresh={counts.refetch}>
      {counts.error && (
        <Notice
          message={formatError(counts.error)}
          action={{ label: t('common.retry'), onPress: () => void counts.refetch() }}
        />
      )}
      <Row gap="md" align="stretch" wrap>
        {QUEUES.map(({ name, field, art, tint, path }) => (
          <Card
            key={name}
            style={styles.tile}
            onPress={() => router.push(path)}
            testID={`admin-${name}`}
          >
            <Row justify="space-between" style={styles.tileHeader}>
              <IllustrationTile name={art} tint={tint} size={48} />
              {counts.data && (
                <AppText variant="display" testID={`admin-${name}-count`}>
                  {counts.data[field]}
                </AppText>
              )}
              {counts.isLoading && <Skeleton width={28} height={32} />}
            </Row>
            <AppText variant="title">{t(`admin.home.${name}.title`)}</AppText>
            <AppText variant="caption" color="textSecondary">
              {t(`admin.home.${name}.subtitle`)}
            </AppText>
          </Card>
        ))}
      </Row>
      <CardGroup>
        {TOOLS.map(({ name, icon, path }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`admin.${name}.title`)}
            subtitle={t(`admin.${name}.subtitle`)}
            onPress={() => router.push(path)}
          />
        ))}
      </CardGroup>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '45%', gap: 0 },
  tileHeader: { marginBottom: spacing.md },
});
