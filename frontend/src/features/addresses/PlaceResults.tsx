import {
  calculateStraightLineMeters,
  DAY_MS,
  type Coordinates,
  type PlaceKind,
  type PlaceResult,
} from '@super-delivery/domain';
import { range } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDebounce } from 'use-debounce';

import { Column, ListRow, Notice, Row, Skeleton, type IconName } from '../../components';
import { formatDistance } from '../../i18n/format';
import { useIsOnline } from '../../services/connectivity';
import { useLanguage } from '../../services/language';
import { useOperationQuery } from '../../services/operations';
import { spacing } from '../../theme';

const SEARCH_DEBOUNCE_MS = 250;
const SKELETON_ROW_COUNT = 4;

const KIND_ICONS: Partial<Record<PlaceKind, IconName>> = {
  airport: 'airplane',
  bank: 'card',
  bar: 'wine',
  cafe: 'cafe',
  city: 'business',
  clinic: 'medkit',
  commune: 'map',
  district: 'map',
  hospital: 'medkit',
  hotel: 'bed',
  landmark: 'star',
  mall: 'bag-handle',
  market: 'basket',
  pagoda: 'flower',
  park: 'leaf',
  pharmacy: 'medkit',
  restaurant: 'restaurant',
  school: 'school',
  shop: 'storefront',
  street: 'trail-sign',
  supermarket: 'cart',
  transport: 'bus',
  university: 'school',
};

interface PlaceResultsProps {
  query: string;
  near: Coordinates;
  onSelect: (place: PlaceResult) => void;
}

function ResultsSkeleton() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} testID="query-loading">
      {range(SKELETON_ROW_COUNT).map((index) => (
        <Row key={index} gap="md" style={styles.skeletonRow}>
          <Skeleton width={40} height={40} />
          <Column fill gap="sm">
            <Skeleton width="50%" />
            <Skeleton width="75%" height={12} />
          </Column>
        </Row>
      ))}
    </View>
  );
}

export function PlaceResults({ query, near, onSelect }: PlaceResultsProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const isOnline = useIsOnline();
  const [debouncedQuery] = useDebounce(query, SEARCH_DEBOUNCE_MS);
  const { data, isError, isPlaceholderData, refetch } = useOperationQuery(
    'searchPlaces',
    { query: debouncedQuery, near, language },
    { keepsPreviousData: isOnline, staleTime: DAY_MS },
  );

  if (!data && (isError || !isOnline)) {
    const action = isOnline
      ? { label: t('common.retry'), onPress: () => void refetch() }
      : undefined;
    return (
      <Notice
        message={t('addresses.picker.searchFailed')}
        action={action}
        testID="place-search-error"
      />
    );
  }
  const isOutdated = isPlaceholderData || debouncedQuery !== query;
  if (!data || (data.places.length === 0 && isOutdated)) return <ResultsSkeleton />;
  if (data.places.length === 0) {
    return (
      <Notice
        tone="neutral"
        icon="search"
        message={t('addresses.picker.noResults', { text: query })}
        testID="place-search-empty"
      />
    );
  }
  return (
    <View>
      {data.places.map((place, index) => (
        <ListRow
          key={place.text}
          icon={KIND_ICONS[place.kind] ?? 'location'}
          title={place.name}
          subtitle={`${formatDistance(calculateStraightLineMeters(near, place))} · ${place.areaText || t('addresses.picker.country')}`}
          onPress={() => onSelect(place)}
          testID={`place-result-${index}`}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ skeletonRow: { paddingVertical: spacing.md } });
