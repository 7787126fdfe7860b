import { MINUTE_MS, storeCategorySchema } from '@super-delivery/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { NoResults } from './NoResults';
import { ProductResult } from './ProductResult';
import { addRecentSearch } from './recentSearchStore';
import { SearchHeader } from './SearchHeader';
import { SearchStart } from './SearchStart';
import { useSearchText } from './useSearchText';
import { QueryList, Screen } from '../../components';
import { useOperationPages } from '../../services/pagedData';
import { useServerTime } from '../../services/serverClock';
import { StoreRow } from '../stores/StoreRow';
import { useBrowsePosition } from '../stores/useBrowsePosition';
import { useFavourites } from '../stores/useFavourites';

export function SearchScreen() {
  const { t } = useTranslation();
  const category = storeCategorySchema.safeParse(useLocalSearchParams().category).data ?? null;
  const { near } = useBrowsePosition();
  const now = useServerTime(MINUTE_MS);
  const favourites = useFavourites();
  const { query, isSearching, setText, fieldProps } = useSearchText();
  const results = useOperationPages('searchCatalogue', query ? { query, near, category } : null);

  function recordSearch() {
    if (query) addRecentSearch(query);
  }

  function openResult(href: string) {
    recordSearch();
    Keyboard.dismiss();
    router.push(href);
  }

  return (
    <Screen
      testID="search-screen"
      header={
        <SearchHeader
          placeholder={
            category
              ? t('search.inCategory', { category: t(`common.storeCategories.${category}`) })
              : t('search.everywhere')
          }
          onSubmitEditing={recordSearch}
          {...fieldProps}
        />
      }
    >
      {isSearching ? (
        <QueryList
          key={query}
          query={results}
          keyExtractor={({ store, product }) => product?.id ?? store.id}
          getItemType={({ product }) => (product ? 'product' : 'store')}
          renderItem={({ item: { store, product } }) =>
            product ? (
              <ProductResult
                store={store}
                product={product}
                onPress={() => openResult(`/store/${store.id}?productId=${product.id}`)}
              />
            ) : (
              <StoreRow
                store={store}
                near={near}
                now={now}
                favourites={favourites}
                onPress={() => openResult(`/store/${store.id}`)}
              />
            )
          }
          emptyState={<NoResults query={query} onClear={() => setText('')} />}
        />
      ) : (
        <SearchStart onSelect={setText} />
      )}
    </Screen>
  );
}
