import { MINUTE_MS } from '@super-delivery/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeInboxQuery, type InboxFilter } from './chatQueries';
import { ThreadRow } from './ThreadRow';
import { useLivePages } from './useLivePages';
import { Chip, ChipRow, EmptyState, QueryList, Screen, ScreenHeader } from '../../components';
import { useServerTime } from '../../services/serverClock';
import { useCurrentUser } from '../../services/session';
import { spacing } from '../../theme';

const FILTERS: InboxFilter[] = ['all', 'buyer', 'seller'];

function ThreadList({ filter }: { filter: InboxFilter }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const now = useServerTime(MINUTE_MS);
  const query = useLivePages('threads', describeInboxQuery(user.id, filter));
  const action =
    filter === 'seller'
      ? { label: t('ads.postAd'), onPress: () => router.push('/post-ad') }
      : { label: t('ads.detail.browse'), onPress: () => router.navigate('/ads') };
  return (
    <QueryList
      query={query}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <ThreadRow thread={item} now={now} />}
      emptyState={
        <EmptyState
          illustration="chat"
          tint="shop"
          title={t('chat.inbox.emptyTitle')}
          message={t(`chat.inbox.emptyMessages.${filter}`)}
          action={action}
          testID="inbox-empty"
        />
      }
    />
  );
}

export function InboxScreen() {
  const { t } = useTranslation();
  const [selectedFilter, setSelectedFilter] = useState<InboxFilter>('all');
  return (
    <Screen header={<ScreenHeader isTabRoot title={t('common.tabs.messages')} />} testID="inbox">
      <View style={styles.filters}>
        <ChipRow>
          {FILTERS.map((filter) => (
            <Chip
              key={filter}
              label={t(`chat.inbox.filters.${filter}`)}
              isSelected={filter === selectedFilter}
              onPress={() => setSelectedFilter(filter)}
              testID={`inbox-filter-${filter}`}
            />
          ))}
        </ChipRow>
      </View>
      <ThreadList key={selectedFilter} filter={selectedFilter} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: spacing.screen, paddingBottom: spacing.xs },
});
