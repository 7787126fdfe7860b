import { formatPhoneNumber, type UserSummary } from '@super-delivery/domain';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { Avatar, IconButton, ListRow } from '../../components';
import { callPhone } from '../../services/dialer';

interface UserRowProps {
  user: UserSummary;
  /** The user's part in what the screen shows. */
  caption?: string;
}

export function UserRow({ user, caption }: UserRowProps) {
  const { t } = useTranslation();
  if (user.phone === '') {
    return <ListRow icon="person-outline" title={t('admin.deletedUser')} subtitle={caption} />;
  }
  return (
    <ListRow
      leading={<Avatar name={user.name} size={40} />}
      title={user.name}
      subtitle={compact([caption, formatPhoneNumber(user.phone).replace(/ /g, '\u00a0')]).join(
        ' · ',
      )}
      trailing={
        <IconButton
          variant="tonal"
          icon="call"
          label={t('admin.call', { name: user.name })}
          onPress={() => callPhone(user.phone)}
        />
      }
    />
  );
}
