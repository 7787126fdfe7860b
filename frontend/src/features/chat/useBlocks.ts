import { useTranslation } from 'react-i18next';

import { useLiveDocuments } from '../../services/liveData';
import { useOperationMutation } from '../../services/operations';
import { useCurrentUser } from '../../services/session';
import { showToast } from '../../services/toast';

/** Whether the current user has blocked `peerId`. The reverse is never revealed. */
export function useIsBlocked(peerId: string): boolean {
  const user = useCurrentUser();
  // The rules deny a read of a missing block by its ID, so this is a query.
  const { data: blocks } = useLiveDocuments('blocks', {
    where: [
      ['userId', '==', user.id],
      ['blockedUserId', '==', peerId],
    ],
    limit: 1,
  });
  return Boolean(blocks?.length);
}

export function useUnblockUser(blockedUserId: string, name: string) {
  const { t } = useTranslation();
  const { mutate, isPending } = useOperationMutation('unblockUser', {
    invalidates: ['blocks'],
    onSuccess: () => showToast(t('chat.block.unblocked', { name })),
  });
  return { unblockUser: () => mutate({ blockedUserId }), isPending };
}
