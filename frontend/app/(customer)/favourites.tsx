export { FavouritesScreen as default } from '../../src/features/favourites/FavouritesScreen';
