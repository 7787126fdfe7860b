import type { Product } from '@super-delivery/domain';
import { memo } from 'react';

import { getColumnCount, type CatalogueRow } from './catalogueRows';
import { ProductRow, ProductTile } from './ProductItem';
import { AppText, Column, Row } from '../../components';
import { spacing } from '../../theme';
import type { Seller } from '../cart/cart';

interface CatalogueRowViewProps {
  row: CatalogueRow;
  seller: Seller;
  onOpen: (product: Product) => void;
}

export const CatalogueRowView = memo(function CatalogueRowView(props: CatalogueRowViewProps) {
  const { row, ...itemProps } = props;
  if (row.kind === 'heading') {
    return (
      <AppText role="heading" variant="subheading" style={{ paddingTop: spacing.xs }}>
        {row.section.name}
      </AppText>
    );
  }
  const [first, second] = row.products;
  if (!first) return null;
  if (getColumnCount(props.seller.category) === 1) {
    return <ProductRow product={first} {...itemProps} />;
  }
  return (
    <Row gap="md" align="stretch">
      <ProductTile product={first} {...itemProps} />
      {second ? <ProductTile product={second} {...itemProps} /> : <Column fill />}
    </Row>
  );
});
