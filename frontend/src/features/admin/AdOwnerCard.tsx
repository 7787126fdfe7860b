import type { UserSummary } from '@super-delivery/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ReasonSheet } from './ReasonSheet';
import { ReinstateButton } from './ReinstateButton';
import { useAdminMutation } from './useAdminMutation';
import { UserRow } from './UserRow';
import { Button, Card } from '../../components';
import { spacing } from '../../theme';

export function AdOwnerCard({ owner }: { owner: UserSummary }) {
  const { t } = useTranslation();
  const { id: userId, name, isSuspended } = owner;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const suspendUser = useAdminMutation('suspendUser', t('admin.owner.suspendDone', { name }));
  return (
    <Card style={styles.card}>
      <UserRow
        user={owner}
        caption={t(isSuspended ? 'common.approvalStatuses.suspended' : 'admin.owner.caption')}
      />
      {isSuspended ? (
        <ReinstateButton user={owner} />
      ) : (
        <Button
          isCompact
          variant="outline"
          icon="ban-outline"
          label={t('admin.owner.suspend')}
          onPress={() => setIsSheetVisible(true)}
          testID="suspend-user"
        />
      )}
      <ReasonSheet
        isVisible={isSheetVisible}
        title={t('admin.applications.suspended.title', { name })}
        message={t('admin.owner.suspendMessage')}
        submitLabel={t('admin.owner.suspend')}
        isSubmitting={suspendUser.isPending}
        onClose={() => setIsSheetVisible(false)}
        onSubmit={(reason) =>
          suspendUser.mutate({ userId, reason }, { onSuccess: () => setIsSheetVisible(false) })
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingTop: spacing.xs } });
