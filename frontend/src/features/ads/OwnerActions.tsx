import type { Ad } from '@super-delivery/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AD_READS } from './adReads';
import { AppText, Button, Column, IconButton, Row } from '../../components';
import { requestConfirmation } from '../../services/confirmation';
import { useIsOnline } from '../../services/connectivity';
import { playSuccessHaptic } from '../../services/haptics';
import { useOperationMutation } from '../../services/operations';
import { showToast } from '../../services/toast';

interface OwnerActionsProps {
  ad: Pick<Ad, 'id' | 'state'>;
  isCompact?: boolean;
  /** False on the form itself. */
  offersEdit?: boolean;
  onDeleted?: () => void;
}

/** Delete, edit, and mark sold or relist, for an ad that is not removed. */
export function OwnerActions({ ad, isCompact, offersEdit = true, onDeleted }: OwnerActionsProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { mutate, isPending } = useOperationMutation('setAdState', {
    invalidates: AD_READS,
    onSuccess(_output, { state }) {
      playSuccessHaptic();
      showToast(t(`ads.owner.stateChanged.${state}`));
      if (state === 'removed') onDeleted?.();
    },
  });
  const isSold = ad.state === 'sold';

  async function deleteAd() {
    const isConfirmed = await requestConfirmation({
      title: t('ads.owner.deleteTitle'),
      message: t('ads.owner.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) mutate({ adId: ad.id, state: 'removed' });
  }

  return (
    <Column gap="sm">
      {!isOnline && offersEdit && (
        <AppText variant="caption" color="warning" align="center">
          {t('common.offlineAction')}
        </AppText>
      )}
      <Row gap="sm">
        <IconButton
          icon="trash-outline"
          variant="plain"
          color="error"
          label={t('ads.owner.delete')}
          disabled={!isOnline || isPending}
          onPress={deleteAd}
          testID="delete-ad"
        />
        {offersEdit && (
          <Button
            isCompact={isCompact}
            variant="outline"
            label={t('common.edit')}
            style={styles.editButton}
            onPress={() => router.push(`/post-ad?adId=${ad.id}`)}
            testID="edit-ad"
          />
        )}
        <Button
          isCompact={isCompact}
          variant={isCompact ? 'tonal' : 'primary'}
          label={t(isSold ? 'ads.owner.relist' : 'ads.owner.markSold')}
          isLoading={isPending}
          disabled={!isOnline}
          style={styles.stateButton}
          onPress={() => mutate({ adId: ad.id, state: isSold ? 'active' : 'sold' })}
          testID={isSold ? 'relist-ad' : 'mark-sold'}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ editButton: { minWidth: '30%' }, stateButton: { flex: 1 } });
