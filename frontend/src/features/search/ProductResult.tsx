import { toCents, type Product, type Store } from '@super-delivery/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Card, Column, Photo, Price, Tag } from '../../components';
import { radius, spacing } from '../../theme';

interface ProductResultProps {
  store: Store;
  product: Product;
  onPress: () => void;
}

export function ProductResult({ store, product, onPress }: ProductResultProps) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card} onPress={onPress} testID={`product-result-${product.id}`}>
      <Photo
        photoUrl={product.photoUrl}
        fallback={store.category}
        tint={store.category}
        style={styles.photo}
      />
      <Column fill>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {product.name}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {store.name}
        </AppText>
      </Column>
      <Column>
        {product.available ? (
          <Price isStacked cents={toCents(product.priceUsd)} />
        ) : (
          <Tag label={t('stores.soldOut')} />
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.md,
    paddingRight: spacing.lg,
  },
  photo: { width: 56, height: 56, borderRadius: radius.input },
});
