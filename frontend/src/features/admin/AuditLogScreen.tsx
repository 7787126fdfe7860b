import type { AuditAction, AuditSummary } from '@super-delivery/domain';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Card,
  Column,
  EmptyState,
  Icon,
  QueryList,
  Row,
  Screen,
  ScreenHeader,
  type IconName,
} from '../../components';
import { formatDate, formatTime } from '../../i18n/format';
import { useOperationPages } from '../../services/pagedData';
import type { ColorName } from '../../theme';

const ACTION_ICONS: Record<AuditAction, { name: IconName; color: ColorName }> = {
  driver_approved: { name: 'checkmark-circle', color: 'primary' },
  driver_rejected: { name: 'close-circle', color: 'warning' },
  driver_suspended: { name: 'ban', color: 'error' },
  store_approved: { name: 'checkmark-circle', color: 'primary' },
  store_rejected: { name: 'close-circle', color: 'warning' },
  store_suspended: { name: 'ban', color: 'error' },
  user_suspended: { name: 'ban', color: 'error' },
  user_reinstated: { name: 'checkmark-circle', color: 'primary' },
  ad_removed: { name: 'trash', color: 'error' },
  report_resolved: { name: 'flag', color: 'primary' },
  order_cancelled: { name: 'close-circle', color: 'error' },
  order_reassigned: { name: 'swap-horizontal', color: 'warning' },
  settings_changed: { name: 'options', color: 'textPrimary' },
  admin_granted: { name: 'shield-checkmark', color: 'textPrimary' },
};

function AuditEntryCard({ entry }: { entry: AuditSummary }) {
  const { t } = useTranslation();
  const { action, adminName, subjectName, note, createdAt } = entry;
  const author =
    adminName === null ? t('admin.auditLog.commandLine') : adminName || t('admin.deletedUser');
  return (
    <Card testID="audit-entry">
      <Row gap="md" align="flex-start">
        <Icon {...ACTION_ICONS[action]} size={22} />
        <Column fill gap="xs">
          <AppText variant="bodyStrong">
            {t(`admin.auditLog.actions.${action}`, { name: subjectName || t('admin.deletedUser') })}
          </AppText>
          {note !== '' && <AppText variant="caption">{note}</AppText>}
          <AppText variant="caption" color="textSecondary">
            {author} · {formatDate(createdAt)} · {formatTime(createdAt)}
          </AppText>
        </Column>
      </Row>
    </Card>
  );
}

export function AuditLogScreen() {
  const { t } = useTranslation();
  const entries = useOperationPages('listAuditEntries', {});
  return (
    <Screen header={<ScreenHeader title={t('admin.auditLog.title')} />}>
      <QueryList
        query={entries}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <AuditEntryCard entry={item} />}
        emptyState={
          <EmptyState
            illustration="clipboard"
            title={t('admin.auditLog.emptyTitle')}
            message={t('admin.auditLog.emptyMessage')}
            action={{ label: t('admin.refresh'), onPress: () => void entries.refetch() }}
            testID="admin-empty"
          />
        }
      />
    </Screen>
  );
}
