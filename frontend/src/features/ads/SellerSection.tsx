import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { AdCard, GRID_CELL_PADDING } from './AdCard';
import {
  Avatar,
  CardGroup,
  Column,
  ListRow,
  Notice,
  SectionHeader,
  SkeletonRows,
} from '../../components';
import { formatDate, formatError } from '../../i18n/format';
import { useIsOnline } from '../../services/connectivity';
import { useOperationQuery } from '../../services/operations';
import { spacing } from '../../theme';

export function SellerCard({ adId }: { adId: string }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { data: seller, error, refetch } = useOperationQuery('getAdSeller', { adId });
  if (seller) {
    return (
      <CardGroup>
        <ListRow
          leading={<Avatar name={seller.name} />}
          title={seller.name}
          subtitle={t('ads.detail.memberSince', { date: formatDate(seller.joinedAt) })}
          testID="ad-seller"
        />
      </CardGroup>
    );
  }
  if (!isOnline) return null;
  return error ? (
    <Notice
      message={formatError(error)}
      action={{ label: t('common.retry'), onPress: () => void refetch() }}
    />
  ) : (
    <SkeletonRows rowCount={1} />
  );
}

export function SellerAds({ adId, now }: { adId: string; now: number }) {
  const { t } = useTranslation();
  const otherAds = useOperationQuery('getAdSeller', { adId }).data?.otherAds ?? [];
  if (otherAds.length === 0) return null;
  return (
    <Column gap="md">
      <SectionHeader title={t('ads.detail.moreFromSeller')} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.row}
        contentContainerStyle={styles.rowContent}
      >
        {otherAds.map((ad) => (
          <AdCard key={ad.id} ad={ad} now={now} style={styles.card} />
        ))}
      </ScrollView>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -spacing.screen },
  rowContent: { paddingHorizontal: spacing.screen - GRID_CELL_PADDING },
  card: { width: 168, paddingBottom: 0 },
});
