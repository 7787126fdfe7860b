import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useSections } from './catalogueQueries';
import { ProductForm } from './ProductForm';
import { useProduct } from './useProduct';
import {
  EmptyState,
  getStoreArt,
  QueryPlaceholder,
  ScreenHeader,
  ScrollScreen,
} from '../../components';
import { goBack } from '../../services/navigation';
import { FormSkeleton } from '../merchant/FormSkeleton';
import { StoreSetupPrompt } from '../merchant/store/StoreSetupPrompt';
import { useOwnStore } from '../merchant/useOwnStore';

/** Edits the product with the `id` parameter, or creates one without it. */
export function ProductScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id?: string }>();
  const store = useOwnStore();
  const sections = useSections();
  const product = useProduct(id);
  const header = (
    <ScreenHeader title={t(id ? 'catalogue.product.edit' : 'catalogue.product.new')} />
  );

  if (store.data && sections.data && (product.data || !id)) {
    return (
      <ProductForm
        header={header}
        product={product.data ?? null}
        sections={sections.data}
        defaultSectionId={sections.selectedSection?.id ?? ''}
        art={getStoreArt(store.data.category)}
      />
    );
  }
  const pendingQuery = [store, sections, product].find(({ data }) => data === undefined);
  return (
    <ScrollScreen header={header}>
      {store.data === null ? (
        <StoreSetupPrompt />
      ) : pendingQuery ? (
        <QueryPlaceholder query={pendingQuery} skeleton={<FormSkeleton />} />
      ) : (
        <EmptyState
          illustration="search"
          title={t('catalogue.product.missing')}
          message={t('errors.not_found')}
          action={{ label: t('common.back'), onPress: goBack }}
        />
      )}
    </ScrollScreen>
  );
}
