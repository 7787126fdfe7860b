import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import { useSignOut } from './useSignOut';
import { CardGroup, ListRow } from '../../components';

export function SessionRows() {
  const { t } = useTranslation();
  const { signOut, isSigningOut } = useSignOut();
  return (
    <CardGroup>
      <ListRow
        icon="log-out-outline"
        title={t('account.signOut.action')}
        trailing={isSigningOut && <ActivityIndicator size={18} aria-label={t('common.loading')} />}
        onPress={signOut}
        testID="sign-out"
      />
      <ListRow
        isDestructive
        icon="trash-outline"
        title={t('account.deletion.title')}
        onPress={() => router.push('/delete-account')}
        testID="account-delete"
      />
    </CardGroup>
  );
}
