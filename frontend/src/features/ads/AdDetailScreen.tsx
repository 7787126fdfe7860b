import { isAdVisible, MINUTE_MS } from '@super-delivery/domain';
import { useLocalSearchParams } from 'expo-router';
import { StyleSheet } from 'react-native';

import { useCoverHeight } from './AdCover';
import { AdDetails } from './AdDetails';
import { AdUnavailable } from './AdUnavailable';
import { useLiveAd } from './useLiveAd';
import { BackButton, Column, QueryView, Row, ScrollScreen, Skeleton } from '../../components';
import { useServerTime } from '../../services/serverClock';
import { useCurrentUser } from '../../services/session';
import { radius, spacing } from '../../theme';

function AdDetailSkeleton() {
  return (
    <Column gap="lg">
      <Skeleton height={useCoverHeight(false)} radius={radius.sheet} />
      <Skeleton width="25%" height={12} />
      <Skeleton width="80%" height={32} />
      <Skeleton width="40%" height={22} />
      <Skeleton height={76} radius={radius.card} />
    </Column>
  );
}

export function AdDetailScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const user = useCurrentUser();
  const now = useServerTime(MINUTE_MS);
  const query = useLiveAd(id);
  const ad = query.data;

  if (ad && (ad.ownerId === user.id || isAdVisible(ad, now))) {
    return <AdDetails ad={ad} now={now} />;
  }
  const header = (
    <Row style={styles.header}>
      <BackButton />
    </Row>
  );
  return (
    <ScrollScreen header={header}>
      <QueryView query={query} skeleton={<AdDetailSkeleton />}>
        {() => <AdUnavailable />}
      </QueryView>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.screen, paddingVertical: spacing.md },
});
