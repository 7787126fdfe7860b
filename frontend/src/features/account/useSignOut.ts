import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useActionQueue } from '../../services/actionQueue';
import { requestConfirmation } from '../../services/confirmation';
import { isNetworkError, useIsOnline } from '../../services/connectivity';
import { useLiveDocument } from '../../services/liveData';
import { useServices } from '../../services/ServicesContext';
import { useCurrentUser } from '../../services/session';
import { useUnsentMessageCount } from '../chat/outbox';

/** Confirms, takes an online driver offline, and signs out, which erases the phone's caches. */
export function useSignOut() {
  const { t } = useTranslation();
  const { backend } = useServices();
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const unsentCount = useActionQueue(({ actions }) => actions.length) + useUnsentMessageCount();
  const driverState = useLiveDocument('driverStates', user.role === 'driver' ? user.id : null).data;

  const { mutate, isPending } = useMutation({
    meta: { showsErrorToast: true },
    async mutationFn() {
      if (driverState?.online && isOnline) {
        await backend.callOperation('goOffline', {}).catch((error: unknown) => {
          // Dispatch skips a driver whose position is stale, so an outage need not block sign-out.
          if (!isNetworkError(error)) throw error;
        });
      }
      await backend.signOut();
    },
  });

  function getMessage(): string {
    if (unsentCount > 0) return t('account.signOut.unsentActions', { count: unsentCount });
    return t(driverState?.online ? 'account.signOut.onlineDriver' : 'account.signOut.message');
  }

  async function signOut() {
    const isConfirmed = await requestConfirmation({
      title: t('account.signOut.title'),
      message: getMessage(),
      confirmLabel: t('account.signOut.action'),
      isDestructive: unsentCount > 0,
    });
    if (isConfirmed) mutate();
  }

  return { signOut, isSigningOut: isPending };
}
