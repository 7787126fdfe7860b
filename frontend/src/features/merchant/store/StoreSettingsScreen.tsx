import { useTranslation } from 'react-i18next';

import { StoreForm } from './StoreForm';
import { QueryPlaceholder, ScreenHeader, ScrollScreen } from '../../../components';
import { useLiveDocument } from '../../../services/liveData';
import { useCurrentUser } from '../../../services/session';
import { FormSkeleton } from '../FormSkeleton';
import { useOwnStore } from '../useOwnStore';

export function StoreSettingsScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const store = useOwnStore();
  const contact = useLiveDocument('storeContacts', user.id);

  if (store.data === undefined || contact.data === undefined) {
    return (
      <ScrollScreen header={<ScreenHeader title={t('merchant.store.editTitle')} />}>
        <QueryPlaceholder
          query={store.data === undefined ? store : contact}
          skeleton={<FormSkeleton />}
        />
      </ScrollScreen>
    );
  }
  return <StoreForm store={store.data} phone={contact.data?.phone ?? user.phone} />;
}
