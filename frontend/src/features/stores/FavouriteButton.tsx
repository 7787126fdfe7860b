import type { Store } from '@super-delivery/domain';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Favourites } from './useFavourites';
import { IconButton } from '../../components';

interface FavouriteButtonProps {
  store: Store;
  favourites: Pick<Favourites, 'isFavourite' | 'setFavourite'>;
  variant?: 'raised' | 'plain';
  style?: StyleProp<ViewStyle>;
}

export function FavouriteButton({ store, favourites, ...props }: FavouriteButtonProps) {
  const { t } = useTranslation();
  const isFavourite = favourites.isFavourite(store.id);
  return (
    <IconButton
      icon={isFavourite ? 'heart' : 'heart-outline'}
      color={isFavourite ? 'favouriteIcon' : 'textPrimary'}
      label={t(isFavourite ? 'stores.removeFavourite' : 'stores.addFavourite', {
        name: store.name,
      })}
      onPress={() => favourites.setFavourite(store.id, !isFavourite)}
      testID={`favourite-${store.id}`}
      {...props}
    />
  );
}
