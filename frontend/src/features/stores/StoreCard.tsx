import {
  calculateStraightLineMeters,
  estimateDeliveryMinutes,
  isStoreOpen,
  type Coordinates,
  type Store,
} from '@super-delivery/domain';
import { range } from 'es-toolkit';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { FavouriteButton } from './FavouriteButton';
import { formatClosedLabel } from './openingHours';
import { StoreFacts } from './StoreFacts';
import type { Favourites } from './useFavourites';
import { AppText, Card, Column, Photo, Skeleton, Tag } from '../../components';
import { radius, spacing } from '../../theme';

const PHOTO_HEIGHT = 150;

export interface StoreItemProps {
  store: Store;
  near: Coordinates;
  now: number;
  favourites: Pick<Favourites, 'isFavourite' | 'setFavourite'>;
}

export function StoreCard(props: StoreItemProps & { style?: StyleProp<ViewStyle> }) {
  const { store, near, now, favourites, style } = props;
  const { t } = useTranslation();
  const isOpen = isStoreOpen(store, now);
  const minutes = estimateDeliveryMinutes(calculateStraightLineMeters(store, near));
  return (
    <View style={style}>
      <Card
        style={styles.card}
        onPress={() => router.push(`/store/${store.id}`)}
        testID={`store-card-${store.id}`}
      >
        <View>
          <Photo
            photoUrl={store.photoUrl}
            fallback={store.category}
            tint={store.category}
            style={[styles.photo, !isOpen && styles.closedPhoto]}
          />
          <Tag
            tone={isOpen ? 'light' : 'dark'}
            label={isOpen ? t('stores.minuteRange', minutes) : formatClosedLabel(store, now)}
            style={styles.tag}
          />
        </View>
        <Column style={styles.body}>
          <AppText variant="subheading" numberOfLines={1}>
            {store.name}
          </AppText>
          <StoreFacts store={store} near={near} />
        </Column>
      </Card>
      <FavouriteButton store={store} favourites={favourites} style={styles.heart} />
    </View>
  );
}

export function StoreCardSkeletons({ cardCount }: { cardCount: number }) {
  return (
    <Column gap="md">
      {range(cardCount).map((index) => (
        <Card key={index} style={styles.card}>
          <Skeleton height={PHOTO_HEIGHT} radius={0} style={styles.photo} />
          <Column gap="md" style={styles.body}>
            <Skeleton width="50%" height={20} />
            <Skeleton width="75%" />
          </Column>
        </Card>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: 0, gap: 0 },
  photo: {
    height: PHOTO_HEIGHT,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  closedPhoto: { opacity: 0.5 },
  tag: { position: 'absolute', left: spacing.md, bottom: spacing.md, borderRadius: radius.pill },
  heart: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  body: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
