import { toCents, type Product } from '@super-delivery/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getColumnCount } from './catalogueRows';
import {
  AppText,
  Card,
  Column,
  IconButton,
  Photo,
  Price,
  QuantityStepper,
  Row,
  Tag,
} from '../../components';
import { controlHeight, radius, spacing } from '../../theme';
import type { Seller } from '../cart/cart';
import { addToCart, changeProductQuantity, useProductQuantity } from '../cart/cartStore';

/** The room that a row's price leaves for the control laid over its corner. */
const STEPPER_WIDTH = 100;
const TILE_PHOTO_HEIGHT = 136;

interface ProductItemProps {
  seller: Seller;
  product: Product;
  onOpen: (product: Product) => void;
}

function ProductControl(props: Omit<ProductItemProps, 'onOpen'> & { quantity: number }) {
  const { seller, product, quantity } = props;
  const { t } = useTranslation();
  if (!product.available) return <Tag label={t('stores.soldOut')} style={styles.soldOutTag} />;
  if (quantity === 0) {
    return (
      <IconButton
        icon="add"
        variant={getColumnCount(seller.category) === 1 ? 'tonal' : 'raised'}
        color="primary"
        label={t('common.increaseQuantity', { name: product.name })}
        onPress={() => void addToCart(seller, product)}
        testID={`add-product-${product.id}`}
      />
    );
  }
  return (
    <QuantityStepper
      variant="dark"
      name={product.name}
      min={0}
      value={quantity}
      onChange={(nextQuantity) => changeProductQuantity(product.id, nextQuantity)}
    />
  );
}

export function ProductRow({ seller, product, onOpen }: ProductItemProps) {
  const quantity = useProductQuantity(product.id);
  const hasWideControl = quantity > 0 || !product.available;
  return (
    <View>
      <Card style={styles.row} onPress={() => onOpen(product)} testID={`product-${product.id}`}>
        <Photo
          photoUrl={product.photoUrl}
          fallback={seller.category}
          tint={seller.category}
          style={[styles.rowPhoto, !product.available && styles.soldOutPhoto]}
        />
        <Column fill justify="space-between">
          <Column>
            <AppText variant="title" numberOfLines={2}>
              {product.name}
            </AppText>
            {product.description ? (
              <AppText variant="caption" color="textSecondary" numberOfLines={1}>
                {product.description}
              </AppText>
            ) : null}
          </Column>
          <Row
            style={[
              styles.rowPrice,
              { paddingRight: hasWideControl ? STEPPER_WIDTH : controlHeight.touchTarget },
            ]}
          >
            <Price cents={toCents(product.priceUsd)} />
          </Row>
        </Column>
      </Card>
      <View style={styles.rowControl}>
        <ProductControl seller={seller} product={product} quantity={quantity} />
      </View>
    </View>
  );
}

export function ProductTile({ seller, product, onOpen }: ProductItemProps) {
  const quantity = useProductQuantity(product.id);
  return (
    <View style={styles.tileFrame}>
      <Card style={styles.tile} onPress={() => onOpen(product)} testID={`product-${product.id}`}>
        <Photo
          photoUrl={product.photoUrl}
          fallback={seller.category}
          tint={seller.category}
          style={[styles.tilePhoto, !product.available && styles.soldOutPhoto]}
        />
        <Column style={styles.tileBody}>
          <Price cents={toCents(product.priceUsd)} />
          <AppText variant="caption" numberOfLines={2}>
            {product.name}
          </AppText>
        </Column>
      </Card>
      <View style={styles.tileControl}>
        <ProductControl seller={seller} product={product} quantity={quantity} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', padding: spacing.md, paddingBottom: spacing.sm },
  rowPhoto: { width: 84, height: 84, borderRadius: radius.input, marginBottom: spacing.xs },
  rowPrice: { minHeight: controlHeight.touchTarget },
  rowControl: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
  tileFrame: { flex: 1 },
  tile: { flexGrow: 1, padding: spacing.sm, gap: spacing.sm },
  tilePhoto: { height: TILE_PHOTO_HEIGHT, borderRadius: radius.input },
  tileBody: { paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
  tileControl: {
    position: 'absolute',
    right: spacing.md,
    top: TILE_PHOTO_HEIGHT + spacing.xs - controlHeight.touchTarget,
  },
  soldOutPhoto: { opacity: 0.4 },
  soldOutTag: { margin: spacing.sm },
});
