import { formatPhoneNumber, type Store } from '@super-delivery/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { CardGroup, EmptyState, ListRow, Notice } from '../../../components';
import { callPhone } from '../../../services/dialer';
import { useSettings } from '../../../services/settings';

const APPROVAL_ART = {
  pending: { illustration: 'hourglass', tint: 'express' },
  rejected: { illustration: 'clipboard', tint: 'food' },
  suspended: { illustration: 'stopSign', tint: 'food' },
} as const;

/** Why a store cannot take orders, and what its merchant can do next. */
export function ApprovalState({ store }: { store: Store }) {
  const { t } = useTranslation();
  const { supportPhone } = useSettings();
  const { approvalStatus: status, approvalReason: reason } = store;
  if (status === 'approved') return null;

  return (
    <>
      <EmptyState
        {...APPROVAL_ART[status]}
        title={t(`merchant.approval.${status}.title`)}
        message={t(`merchant.approval.${status}.message`)}
        testID={`store-${status}`}
      />
      {reason ? <Notice tone="error" message={t('merchant.approval.reason', { reason })} /> : null}
      <CardGroup>
        {status === 'pending' && (
          <ListRow
            icon="restaurant-outline"
            title={t('merchant.approval.buildCatalogue')}
            onPress={() => router.navigate('/merchant/catalogue')}
          />
        )}
        <ListRow
          icon="storefront-outline"
          title={t('merchant.approval.editStore')}
          onPress={() => router.push('/merchant/store')}
          testID="edit-store"
        />
        {status !== 'pending' && supportPhone !== null && (
          <ListRow
            icon="call-outline"
            title={t('merchant.approval.callSupport')}
            subtitle={formatPhoneNumber(supportPhone)}
            onPress={() => callPhone(supportPhone)}
          />
        )}
      </CardGroup>
    </>
  );
}
