import { formatPhoneNumber } from '@super-delivery/domain';
import { useTranslation } from 'react-i18next';

import { Avatar, CardGroup, ListRow, ScreenHeader, ScrollScreen } from '../../components';
import { useCurrentUser } from '../../services/session';

export function AccountScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  return (
    <ScrollScreen header={<ScreenHeader isTabRoot title={t('common.tabs.account')} />}>
      <CardGroup>
        <ListRow
          leading={<Avatar name={user.name} />}
          title={user.name}
          subtitle={formatPhoneNumber(user.phone)}
        />
      </CardGroup>
    </ScrollScreen>
  );
}
