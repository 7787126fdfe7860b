import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { CatalogueBrowser } from './CatalogueBrowser';
import { useSections } from './catalogueQueries';
import { openNewProduct } from './useProduct';
import {
  EmptyState,
  getStoreArt,
  IconButton,
  QueryPlaceholder,
  QueryView,
  Screen,
  ScreenHeader,
  ScrollScreen,
} from '../../components';
import { StoreSetupPrompt } from '../merchant/store/StoreSetupPrompt';
import { useOwnStore } from '../merchant/useOwnStore';

function CatalogueActions() {
  const { t } = useTranslation();
  return (
    <>
      <IconButton
        icon="list"
        label={t('catalogue.sections.title')}
        onPress={() => router.push('/merchant/sections')}
        testID="edit-sections"
      />
      <IconButton
        icon="add"
        variant="primary"
        label={t('catalogue.addProduct')}
        onPress={openNewProduct}
        testID="add-product"
      />
    </>
  );
}

export function CatalogueScreen() {
  const { t } = useTranslation();
  const storeQuery = useOwnStore();
  const sections = useSections();
  const store = storeQuery.data;
  const header = (
    <ScreenHeader
      isTabRoot
      title={t('common.tabs.catalogue')}
      caption={store?.name}
      actions={store && <CatalogueActions />}
    />
  );

  if (!store) {
    return (
      <ScrollScreen header={header}>
        {store === null ? <StoreSetupPrompt /> : <QueryPlaceholder query={storeQuery} />}
      </ScrollScreen>
    );
  }
  const art = getStoreArt(store.category);
  if (!sections.data || !sections.selectedSection) {
    return (
      <ScrollScreen header={header}>
        <QueryView query={sections}>
          {() => (
            <EmptyState
              illustration={art.name}
              tint={art.tint}
              title={t('catalogue.empty.title')}
              message={t('catalogue.empty.message')}
              action={{ label: t('catalogue.addProduct'), onPress: openNewProduct }}
              testID="catalogue-empty"
            />
          )}
        </QueryView>
      </ScrollScreen>
    );
  }
  return (
    <Screen header={header}>
      <CatalogueBrowser
        sections={sections.data}
        selectedSection={sections.selectedSection}
        art={art}
      />
    </Screen>
  );
}
