import type { Block } from '@super-delivery/domain';
import { useTranslation } from 'react-i18next';

import { useUnblockUser } from './useBlocks';
import {
  Avatar,
  Button,
  CardGroup,
  EmptyState,
  ListRow,
  QueryList,
  Screen,
  ScreenHeader,
} from '../../components';
import { formatDate } from '../../i18n/format';
import { goBack } from '../../services/navigation';
import { useDocumentPages } from '../../services/pagedData';
import { useCurrentUser } from '../../services/session';

const PAGE_SIZE = 20;

function BlockRow({
  block: { blockedUserId, blockedUserName: name, createdAt },
}: {
  block: Block;
}) {
  const { t } = useTranslation();
  const { unblockUser, isPending } = useUnblockUser(blockedUserId, name);
  return (
    <CardGroup>
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        subtitle={formatDate(createdAt)}
        trailing={
          <Button
            isCompact
            variant="text"
            label={t('chat.block.unblock')}
            aria-label={t('chat.block.unblockUser', { name })}
            isLoading={isPending}
            onPress={unblockUser}
            testID="unblock-user"
          />
        }
      />
    </CardGroup>
  );
}

export function BlockedUsersScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const query = useDocumentPages('blocks', {
    where: [['userId', '==', user.id]],
    orderBy: ['createdAt', 'desc'],
    limit: PAGE_SIZE,
  });
  return (
    <Screen header={<ScreenHeader title={t('chat.block.listTitle')} />} testID="blocked-users">
      <QueryList
        query={query}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <BlockRow block={item} />}
        emptyState={
          <EmptyState
            illustration="shield"
            tint="shop"
            title={t('chat.block.emptyTitle')}
            message={t('chat.block.emptyMessage')}
            action={{ label: t('chat.block.backToAccount'), onPress: goBack }}
            testID="blocks-empty"
          />
        }
      />
    </Screen>
  );
}
