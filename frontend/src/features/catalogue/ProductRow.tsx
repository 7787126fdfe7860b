import { toCents, type Product } from '@super-delivery/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAvailabilityMutation } from './productMutations';
import { useOpenProduct } from './useProduct';
import {
  AppText,
  Card,
  Column,
  Photo,
  Price,
  Toggle,
  Touchable,
  type CategoryArt,
} from '../../components';
import { radius, spacing } from '../../theme';

function AvailabilityToggle({ product }: { product: Product }) {
  const { t } = useTranslation();
  const availability = useAvailabilityMutation();
  return (
    <Toggle
      label={t('catalogue.availableLabel', { name: product.name })}
      value={product.available}
      onChange={(available) => availability.mutate({ id: product.id, available })}
      testID="product-available"
    />
  );
}

interface ProductRowProps {
  product: Product;
  art: CategoryArt;
  /** Replaces the availability toggle. */
  trailing?: ReactNode;
}

export function ProductRow({ product, art, trailing }: ProductRowProps) {
  const { t } = useTranslation();
  const openProduct = useOpenProduct();
  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => openProduct(product)}
        style={styles.content}
        testID="catalogue-product"
      >
        <Photo
          photoUrl={product.photoUrl}
          fallback={art.name}
          tint={art.tint}
          style={[styles.photo, !product.available && styles.soldOutPhoto]}
        />
        <Column fill>
          <AppText variant="bodyStrong" numberOfLines={2} testID="catalogue-product-name">
            {product.name}
          </AppText>
          <Price cents={toCents(product.priceUsd)} variant="captionStrong" />
          {!product.available && (
            <AppText variant="smallStrong" color="error">
              {t('catalogue.soldOut')}
            </AppText>
          )}
        </Column>
      </Touchable>
      {trailing ?? <AvailabilityToggle product={product} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.md },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  photo: { width: 60, height: 60, borderRadius: radius.input },
  soldOutPhoto: { opacity: 0.45 },
});
