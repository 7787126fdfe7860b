import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ReinstateButton } from './ReinstateButton';
import { UserRow } from './UserRow';
import { Card, EmptyState, QueryList, Screen, ScreenHeader } from '../../components';
import { useOperationPages } from '../../services/pagedData';
import { spacing } from '../../theme';

export function SuspendedUsersScreen() {
  const { t } = useTranslation();
  const users = useOperationPages('listSuspendedUsers', {});
  return (
    <Screen header={<ScreenHeader title={t('admin.suspendedUsers.title')} />}>
      <QueryList
        query={users}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <Card style={styles.card}>
            <UserRow user={item} />
            <ReinstateButton key={item.id} user={item} />
          </Card>
        )}
        emptyState={
          <EmptyState
            illustration="shield"
            tint="ride"
            title={t('admin.suspendedUsers.emptyTitle')}
            message={t('admin.suspendedUsers.emptyMessage')}
            action={{ label: t('admin.refresh'), onPress: () => void users.refetch() }}
            testID="admin-empty"
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingTop: spacing.xs } });
