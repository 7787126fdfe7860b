import type { AdSummary } from '@super-delivery/domain';
import { range } from 'es-toolkit';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { AdPhoto } from './AdPhoto';
import { AdPrice } from './AdPrice';
import { AppText, Column, Row, Skeleton, Tag, Touchable } from '../../components';
import { formatTimeAgo } from '../../i18n/format';
import { radius, spacing } from '../../theme';

/** Half of the gap between the two columns of the grid. */
export const GRID_CELL_PADDING = 6;
const SKELETON_CARD_COUNT = 4;

interface AdCardProps {
  ad: AdSummary;
  now: number;
  style?: StyleProp<ViewStyle>;
}

export function AdCard({ ad, now, style }: AdCardProps) {
  const { t } = useTranslation();
  const [neighbourhood] = ad.areaText.split(',');
  return (
    <Touchable
      onPress={() => router.push(`/ad/${ad.id}`)}
      style={[styles.card, style]}
      testID={`ad-card-${ad.id}`}
    >
      <AdPhoto ad={ad} style={styles.photo} />
      {ad.state === 'sold' && (
        <Tag tone="dark" label={t('ads.states.sold')} style={styles.soldTag} />
      )}
      <AdPrice ad={ad} />
      <AppText numberOfLines={2}>{ad.title}</AppText>
      <Row>
        <AppText variant="small" color="textSecondary" numberOfLines={1} style={styles.area}>
          {neighbourhood}
        </AppText>
        <AppText variant="small" color="textSecondary">
          {` · ${formatTimeAgo(ad.createdAt, now)}`}
        </AppText>
      </Row>
    </Touchable>
  );
}

export function AdGridSkeleton() {
  return (
    <Row wrap>
      {range(SKELETON_CARD_COUNT).map((index) => (
        <Column key={index} gap="sm" style={[styles.card, styles.skeletonCard]}>
          <Skeleton height="auto" style={styles.photo} />
          <Skeleton width="50%" height={16} />
          <Skeleton width="90%" />
          <Skeleton width="65%" height={12} />
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: GRID_CELL_PADDING, paddingBottom: spacing.lg },
  skeletonCard: { width: '50%' },
  photo: { aspectRatio: 1.12, borderRadius: radius.card, marginBottom: spacing.sm },
  soldTag: { position: 'absolute', top: 10, left: GRID_CELL_PADDING + 10 },
  area: { flexShrink: 1 },
});
