import type { Store } from '@super-delivery/domain';
import { LinearGradient } from 'expo-linear-gradient';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CatalogueRowView } from './CatalogueRowView';
import { ProductSheet, useProductSheet } from './ProductSheet';
import { SectionChips } from './SectionChips';
import { StoreGate } from './StoreGate';
import { StoreSummary } from './StoreSummary';
import { StoreTopBar, TOP_BAR_HEIGHT } from './StoreTopBar';
import { useCatalogue } from './useCatalogue';
import { useCatalogueScroll } from './useCatalogueScroll';
import { Button, EmptyState, Photo, QueryList, SkeletonRows, useTopInset } from '../../components';
import { goBack } from '../../services/navigation';
import { colors, radius, spacing } from '../../theme';
import { CartBar } from '../cart/CartBar';

const COVER_HEIGHT = 220;
/** Taller than the screen, so that the chips stay pinned while a section loads. */
const SKELETON_ROW_COUNT = 10;
/** Keeps the dark status bar legible on any photo. */
const STATUS_BAR_SCRIM = [colors.background, `${colors.background}00`] as const;

function StoreCatalogue({ store }: { store: Store }) {
  const { t } = useTranslation();
  const { productId } = useLocalSearchParams<{ productId?: string }>();
  const topInset = useTopInset();
  const [sectionId, setSectionId] = useState<string | null>(null);
  const { sections, selectedSection, isPaged, isSectionComplete, query } = useCatalogue(
    store,
    sectionId,
  );
  const { openProduct, sheetProps } = useProductSheet(store.id, productId);
  const { listRef, phase, handleScroll, handleChipsLayout, scrollToSection, scrollToFirstRow } =
    useCatalogueScroll({
      rows: query.data,
      barHeight: topInset + TOP_BAR_HEIGHT,
      coverHeight: topInset + COVER_HEIGHT - radius.sheet,
      onSectionChange: setSectionId,
    });

  function selectSection(id: string) {
    setSectionId(id);
    if (isPaged) scrollToFirstRow();
    else void scrollToSection(id);
  }

  const chips = sections.length > 1 && (
    <SectionChips sections={sections} selectedId={selectedSection?.id} onSelect={selectSection} />
  );
  // A paged catalogue lists one section, so its end leads to the next.
  const nextSection = sections[sections.findIndex(({ id }) => id === selectedSection?.id) + 1];
  const nextSectionProps = isSectionComplete &&
    nextSection && {
      ListFooterComponent: (
        <Button
          variant="outline"
          label={t('stores.nextSection', { name: nextSection.name })}
          style={styles.nextSection}
          onPress={() => selectSection(nextSection.id)}
          testID="next-section"
        />
      ),
    };
  const header = (
    <View style={styles.header}>
      <Photo
        variant="full"
        photoUrl={store.photoUrl}
        fallback={store.category}
        tint={store.category}
        style={{ height: topInset + COVER_HEIGHT }}
      />
      <LinearGradient
        colors={STATUS_BAR_SCRIM}
        style={[styles.scrim, { height: topInset * 1.5 }]}
      />
      <StoreSummary store={store} />
      <View aria-hidden={phase === 'pinned'} onLayout={handleChipsLayout}>
        {chips}
      </View>
    </View>
  );

  return (
    <View style={styles.screen} testID="store-screen">
      <QueryList
        ref={listRef}
        query={query}
        keyExtractor={(row) => row.id}
        getItemType={(row) => row.kind}
        renderItem={({ item }) => (
          <CatalogueRowView row={item} seller={store} onOpen={openProduct} />
        )}
        ListHeaderComponent={header}
        {...nextSectionProps}
        onScroll={handleScroll}
        scrollEventThrottle={32}
        contentContainerStyle={styles.content}
        skeleton={<SkeletonRows rowCount={SKELETON_ROW_COUNT} />}
        emptyState={
          <EmptyState
            illustration={store.category}
            tint={store.category}
            title={t('stores.noProductsTitle')}
            message={t(isPaged ? 'stores.emptySectionMessage' : 'stores.noProductsMessage')}
            action={isPaged ? undefined : { label: t('stores.seeOtherStores'), onPress: goBack }}
            testID="catalogue-empty"
          />
        }
      />
      <StoreTopBar store={store} isCollapsed={phase !== 'expanded'}>
        {phase === 'pinned' && chips}
      </StoreTopBar>
      <CartBar storeId={store.id} />
      {sheetProps && <ProductSheet seller={store} {...sheetProps} />}
    </View>
  );
}

export function StoreScreen() {
  return <StoreGate>{(store) => <StoreCatalogue key={store.id} store={store} />}</StoreGate>;
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { paddingTop: 0 },
  header: { marginHorizontal: -spacing.screen },
  nextSection: { marginTop: spacing.lg },
  scrim: { position: 'absolute', top: 0, left: 0, right: 0 },
});
