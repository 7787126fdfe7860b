import { formatUsd, MAX_QUANTITY, toCents, type Product } from '@super-delivery/domain';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  AppText,
  Button,
  Column,
  FormTextField,
  Notice,
  Photo,
  Price,
  QuantityStepper,
  Row,
  Sheet,
} from '../../components';
import { useSchemaForm } from '../../services/forms';
import { useLiveDocument } from '../../services/liveData';
import { radius } from '../../theme';
import type { Seller } from '../cart/cart';
import { addToCart, useProductQuantity } from '../cart/cartStore';
import { noteFormSchema } from '../cart/NoteSheet';

interface ProductSheetProps {
  seller: Seller;
  product: Product;
  isVisible: boolean;
  onClose: () => void;
}

/** Holds the state of a `ProductSheet`, which starts open when `linkedProductId` is given. */
export function useProductSheet(storeId: string, linkedProductId: string | null = null) {
  const linkedProduct = useLiveDocument('products', linkedProductId).data;
  const [openedProduct, setOpenedProduct] = useState<Product | null>(null);
  const [isVisible, setIsVisible] = useState(linkedProductId !== null);
  const openProduct = useCallback((product: Product) => {
    setOpenedProduct(product);
    setIsVisible(true);
  }, []);
  const product = openedProduct ?? (linkedProduct?.storeId === storeId ? linkedProduct : null);
  const onClose = () => setIsVisible(false);
  return { openProduct, sheetProps: product && { product, isVisible, onClose } };
}

function ProductForm({ seller, product, onClose }: Omit<ProductSheetProps, 'isVisible'>) {
  const { t } = useTranslation();
  const cartQuantity = useProductQuantity(product.id);
  const [quantity, setQuantity] = useState(1);
  const { control, handleSubmit } = useSchemaForm(noteFormSchema, { note: '' });
  const addProduct = handleSubmit(async ({ note }) => {
    if (await addToCart(seller, product, quantity, note)) onClose();
  });
  return (
    <>
      <FormTextField
        control={control}
        name="note"
        label={t('cart.itemNote')}
        placeholder={seller.category === 'food' ? t('cart.itemNoteExample') : t('common.optional')}
        hint={cartQuantity > 0 ? t('stores.inCart', { count: cartQuantity }) : undefined}
        returnKeyType="done"
        testID="product-note-input"
      />
      <Row gap="md">
        <QuantityStepper
          variant="outline"
          name={product.name}
          min={1}
          max={Math.max(1, MAX_QUANTITY - cartQuantity)}
          value={quantity}
          onChange={setQuantity}
        />
        <Button
          label={t('stores.add', { price: formatUsd(toCents(product.priceUsd) * quantity) })}
          style={styles.addButton}
          onPress={() => void addProduct()}
          testID="add-to-cart"
        />
      </Row>
    </>
  );
}

export function ProductSheet({ seller, product, isVisible, onClose }: ProductSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet isVisible={isVisible} title={product.name} onClose={onClose} testID="product-sheet">
      <Photo
        variant="full"
        photoUrl={product.photoUrl}
        fallback={seller.category}
        tint={seller.category}
        label={product.name}
        style={styles.photo}
      />
      <Column gap="xs">
        <Price variant="amount" cents={toCents(product.priceUsd)} />
        {product.description ? (
          <AppText color="textSecondary">{product.description}</AppText>
        ) : null}
      </Column>
      {product.available ? (
        <ProductForm key={product.id} seller={seller} product={product} onClose={onClose} />
      ) : (
        <Notice message={t('stores.soldOutMessage')} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: 1.7, borderRadius: radius.card },
  addButton: { flex: 1 },
});
