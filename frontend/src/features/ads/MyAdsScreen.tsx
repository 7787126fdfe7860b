import { AD_STATES, MINUTE_MS, summarizeAd, type Ad, type AdState } from '@super-delivery/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AdPhoto } from './AdPhoto';
import { AdPrice } from './AdPrice';
import { OwnerActions } from './OwnerActions';
import { describeOwnAdState } from './ownerStatus';
import {
  AppText,
  Card,
  Chip,
  ChipRow,
  Column,
  EmptyState,
  IconButton,
  QueryList,
  Screen,
  ScreenHeader,
  Touchable,
} from '../../components';
import { formatDate } from '../../i18n/format';
import { useDocumentPages } from '../../services/pagedData';
import { useServerTime } from '../../services/serverClock';
import { useCurrentUser } from '../../services/session';
import { radius, spacing } from '../../theme';

const PAGE_SIZE = 20;

function OwnAdCard({ ad, now }: { ad: Ad; now: number }) {
  const { t } = useTranslation();
  return (
    <Card testID={`own-ad-${ad.id}`}>
      <Touchable style={styles.summary} onPress={() => router.push(`/ad/${ad.id}`)}>
        <AdPhoto ad={summarizeAd(ad)} style={styles.photo} />
        <Column fill>
          <AppText numberOfLines={2}>{ad.title}</AppText>
          <AdPrice ad={ad} />
          <AppText variant="small" color={ad.removedBy === 'admin' ? 'error' : 'textSecondary'}>
            {describeOwnAdState(ad, now) ??
              t('ads.detail.posted', { date: formatDate(ad.createdAt) })}
          </AppText>
        </Column>
      </Touchable>
      {ad.state !== 'removed' && <OwnerActions key={ad.id} isCompact ad={ad} />}
    </Card>
  );
}

export function MyAdsScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const now = useServerTime(MINUTE_MS);
  const [selectedState, setSelectedState] = useState<AdState>('active');
  const query = useDocumentPages('ads', {
    where: [
      ['ownerId', '==', user.id],
      ['state', '==', selectedState],
    ],
    orderBy: ['createdAt', 'desc'],
    limit: PAGE_SIZE,
  });
  const postAction = { label: t('ads.postAd'), onPress: () => router.push('/post-ad') };
  const postButton = <IconButton icon="add" variant="primary" {...postAction} />;

  return (
    <Screen header={<ScreenHeader title={t('ads.myAds')} actions={postButton} />} testID="my-ads">
      <View style={styles.states}>
        <ChipRow>
          {AD_STATES.map((state) => (
            <Chip
              key={state}
              label={t(`ads.states.${state}`)}
              isSelected={state === selectedState}
              onPress={() => setSelectedState(state)}
              testID={`ad-state-${state}`}
            />
          ))}
        </ChipRow>
      </View>
      <QueryList
        key={selectedState}
        query={query}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <OwnAdCard ad={item} now={now} />}
        emptyState={
          <EmptyState
            illustration="priceTag"
            title={t(`ads.owner.empty.${selectedState}.title`)}
            message={t(`ads.owner.empty.${selectedState}.message`)}
            action={postAction}
            testID="my-ads-empty"
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  states: { paddingHorizontal: spacing.screen, paddingBottom: spacing.xs },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  photo: { width: 80, height: 80, borderRadius: radius.input },
});
