import type { Store } from '@super-delivery/domain';
import { useTranslation } from 'react-i18next';

import { AppText, Row, Toggle } from '../../../components';
import { useBackendMutation } from '../../../services/operations';

export function useOpenMutation(storeId: string) {
  return useBackendMutation((backend, isOpen: boolean) =>
    backend.updateDocument('stores', storeId, { isOpen }),
  );
}

export function OpenToggle({ store }: { store: Store }) {
  const { t } = useTranslation();
  const openMutation = useOpenMutation(store.id);
  return (
    <Row gap="sm">
      <AppText variant="captionStrong" color={store.isOpen ? 'primary' : 'textSecondary'}>
        {t(store.isOpen ? 'merchant.open' : 'merchant.closed')}
      </AppText>
      <Toggle
        label={t('merchant.openLabel')}
        value={store.isOpen}
        onChange={(isOpen) => openMutation.mutate(isOpen)}
        testID="store-open"
      />
    </Row>
  );
}
