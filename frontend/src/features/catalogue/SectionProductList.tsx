import type { Product, Section } from '@super-delivery/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useSectionProducts } from './catalogueQueries';
import { MoveButtons } from './MoveButtons';
import { useMoveProductMutation } from './productMutations';
import { ProductRow } from './ProductRow';
import { openNewProduct } from './useProduct';
import { AppText, Button, EmptyState, QueryList, Row, type CategoryArt } from '../../components';
import { controlHeight } from '../../theme';

export function SectionProductList({ section, art }: { section: Section; art: CategoryArt }) {
  const { t } = useTranslation();
  const [isReordering, setIsReordering] = useState(false);
  const query = useSectionProducts(section.id);
  const move = useMoveProductMutation();
  const products = query.data ?? [];

  function renderProduct({ item: product, index }: { item: Product; index: number }) {
    const moveButtons = (
      <MoveButtons
        name={product.name}
        isFirst={index === 0}
        isLast={index === products.length - 1 && !query.hasNextPage}
        onMove={(direction) => {
          const neighbour = products[direction === 'up' ? index - 1 : index + 1];
          if (!move.isPending) move.mutate({ product, direction, neighbour });
        }}
      />
    );
    return <ProductRow product={product} art={art} trailing={isReordering ? moveButtons : null} />;
  }

  const header = (
    <Row gap="md" style={styles.header}>
      <AppText role="heading" variant="subheading" numberOfLines={1} style={styles.title}>
        {section.name}
      </AppText>
      {products.length > 1 && (
        <Button
          isCompact
          variant="text"
          icon={isReordering ? 'checkmark' : 'swap-vertical'}
          label={t(isReordering ? 'common.done' : 'catalogue.reorder')}
          onPress={() => setIsReordering(!isReordering)}
          testID="reorder-products"
        />
      )}
    </Row>
  );

  return (
    <QueryList
      query={query}
      keyExtractor={(product) => product.id}
      renderItem={renderProduct}
      ListHeaderComponent={header}
      emptyState={
        <EmptyState
          illustration={art.name}
          tint={art.tint}
          title={t('catalogue.emptySection.title')}
          message={t('catalogue.emptySection.message')}
          action={{ label: t('catalogue.addProduct'), onPress: openNewProduct }}
          testID="section-empty"
        />
      }
      testID="catalogue-list"
    />
  );
}

const styles = StyleSheet.create({
  header: { minHeight: controlHeight.touchTarget },
  title: { flex: 1 },
});
