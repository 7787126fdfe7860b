import type { UserSummary } from '@super-delivery/domain';
import { useTranslation } from 'react-i18next';

import { useAdminMutation } from './useAdminMutation';
import { Button } from '../../components';

export function ReinstateButton({ user }: { user: UserSummary }) {
  const { t } = useTranslation();
  const reinstateUser = useAdminMutation(
    'reinstateUser',
    t('admin.owner.reinstateDone', { name: user.name }),
  );
  return (
    <Button
      isCompact
      variant="tonal"
      label={t('admin.reinstate')}
      isLoading={reinstateUser.isPending}
      onPress={() => reinstateUser.mutate({ userId: user.id })}
      testID="reinstate-user"
    />
  );
}
