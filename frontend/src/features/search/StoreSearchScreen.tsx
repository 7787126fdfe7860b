import { MIN_SEARCH_LENGTH, type Store } from '@super-delivery/domain';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { NoResults } from './NoResults';
import { SearchHeader } from './SearchHeader';
import { useSearchText } from './useSearchText';
import { EmptyState, QueryList, Screen } from '../../components';
import { useOperationPages } from '../../services/pagedData';
import { CartBar } from '../cart/CartBar';
import { createProductRows } from '../stores/catalogueRows';
import { CatalogueRowView } from '../stores/CatalogueRowView';
import { ProductSheet, useProductSheet } from '../stores/ProductSheet';
import { StoreGate } from '../stores/StoreGate';

function StoreSearch({ store }: { store: Store }) {
  const { t } = useTranslation();
  const { query, isSearching, setText, fieldProps } = useSearchText();
  const { openProduct, sheetProps } = useProductSheet(store.id);
  const results = useOperationPages(
    'searchStoreProducts',
    query ? { storeId: store.id, query } : null,
  );
  return (
    <Screen header={<SearchHeader placeholder={t('search.inStore')} {...fieldProps} />}>
      {isSearching ? (
        <QueryList
          key={query}
          query={{
            ...results,
            data: results.data && createProductRows(results.data, store.category),
          }}
          keyExtractor={(row) => row.id}
          renderItem={({ item }) => (
            <CatalogueRowView row={item} seller={store} onOpen={openProduct} />
          )}
          emptyState={<NoResults query={query} onClear={() => setText('')} />}
        />
      ) : (
        <ScrollView keyboardDismissMode="on-drag">
          <EmptyState
            illustration={store.category}
            tint={store.category}
            title={t('search.inStoreTitle')}
            message={t('search.inStoreMessage', { limit: MIN_SEARCH_LENGTH })}
          />
        </ScrollView>
      )}
      <CartBar storeId={store.id} />
      {sheetProps && <ProductSheet seller={store} {...sheetProps} />}
    </Screen>
  );
}

export function StoreSearchScreen() {
  return <StoreGate>{(store) => <StoreSearch store={store} />}</StoreGate>;
}
