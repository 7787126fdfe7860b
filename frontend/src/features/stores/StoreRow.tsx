import { isStoreOpen } from '@super-delivery/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FavouriteButton } from './FavouriteButton';
import { formatClosedLabel } from './openingHours';
import type { StoreItemProps } from './StoreCard';
import { StoreFacts } from './StoreFacts';
import { AppText, Card, Column, Photo } from '../../components';
import { radius, spacing } from '../../theme';

/** The compact form of `StoreCard`, for Favourites and search results. */
export function StoreRow(props: StoreItemProps & { onPress: () => void }) {
  const { store, near, now, favourites, onPress } = props;
  const { t } = useTranslation();
  const category = t(`common.storeCategories.${store.category}`);
  return (
    <View>
      <Card style={styles.card} onPress={onPress} testID={`store-row-${store.id}`}>
        <Photo
          photoUrl={store.photoUrl}
          fallback={store.category}
          tint={store.category}
          style={styles.photo}
        />
        <Column fill>
          <Column style={styles.titles}>
            <AppText variant="title" numberOfLines={2}>
              {store.name}
            </AppText>
            <AppText variant="caption" color="textSecondary" numberOfLines={1}>
              {`${category} · ${isStoreOpen(store, now) ? t('stores.open') : formatClosedLabel(store, now)}`}
            </AppText>
          </Column>
          <StoreFacts store={store} near={near} />
        </Column>
      </Card>
      <FavouriteButton variant="plain" store={store} favourites={favourites} style={styles.heart} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  photo: { width: 68, height: 68, borderRadius: radius.input },
  titles: { paddingRight: spacing.xxl },
  heart: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
