import { getThreadSides, type Thread } from '@super-delivery/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsBlocked, useUnblockUser } from './useBlocks';
import { Column, ListRow, Sheet } from '../../components';
import { requestConfirmation } from '../../services/confirmation';
import { useOperationMutation } from '../../services/operations';
import { useCurrentUser } from '../../services/session';
import { ReportSheet } from '../reports/ReportSheet';

interface ChatOptionsSheetProps {
  thread: Thread;
  isVisible: boolean;
  onClose: () => void;
}

export function ChatOptionsSheet({ thread, isVisible, onClose }: ChatOptionsSheetProps) {
  const { t } = useTranslation();
  const { ownSide, peerSide } = getThreadSides(thread, useCurrentUser().id);
  const peerId = thread[`${peerSide}Id`];
  const name = thread[`${peerSide}Name`];
  const isBlocked = useIsBlocked(peerId);
  const [isReporting, setIsReporting] = useState(false);
  const { unblockUser } = useUnblockUser(peerId, name);
  const blockUser = useOperationMutation('blockUser', { invalidates: ['blocks'] });

  async function toggleBlock() {
    onClose();
    if (isBlocked) return unblockUser();
    const isConfirmed = await requestConfirmation({
      title: t('chat.block.confirmTitle', { name }),
      message: t('chat.block.confirmMessage'),
      confirmLabel: t('chat.block.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) blockUser.mutate({ threadId: thread.id });
  }

  function openReport() {
    onClose();
    setIsReporting(true);
  }

  return (
    <>
      <Sheet isVisible={isVisible} title={t('chat.options')} onClose={onClose}>
        <Column>
          {ownSide === 'buyer' && (
            <ListRow icon="flag-outline" title={t('ads.detail.report')} onPress={openReport} />
          )}
          <ListRow
            icon="ban-outline"
            isDestructive={!isBlocked}
            title={t(isBlocked ? 'chat.block.unblockUser' : 'chat.block.action', { name })}
            onPress={toggleBlock}
            testID="toggle-block"
          />
        </Column>
      </Sheet>
      <ReportSheet
        isVisible={isReporting}
        onClose={() => setIsReporting(false)}
        targetType="ad"
        targetId={thread.adId}
      />
    </>
  );
}
