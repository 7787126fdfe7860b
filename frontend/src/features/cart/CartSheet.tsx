import { calculateSubtotalCents } from '@super-delivery/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { CartLine, Seller } from './cart';
import { CartLineList } from './CartLineList';
import { clearCart } from './cartStore';
import { AppText, Button, Column, Price, Row, Sheet } from '../../components';
import { requestConfirmation } from '../../services/confirmation';

interface CartSheetProps {
  isVisible: boolean;
  seller: Seller;
  lines: CartLine[];
  onClose: () => void;
}

export function CartSheet({ isVisible, seller, lines, onClose }: CartSheetProps) {
  const { t } = useTranslation();

  function openCheckout() {
    onClose();
    router.push('/checkout');
  }

  async function confirmEmptyCart() {
    const isConfirmed = await requestConfirmation({
      title: t('cart.emptyConfirmation.title'),
      message: t('cart.emptyConfirmation.message'),
      confirmLabel: t('cart.empty'),
      isDestructive: true,
    });
    if (isConfirmed) clearCart();
  }

  return (
    <Sheet isVisible={isVisible} title={t('cart.title')} onClose={onClose} testID="cart-sheet">
      <Column>
        <AppText variant="overline" color="primary" numberOfLines={1}>
          {seller.name}
        </AppText>
        <CartLineList lines={lines} category={seller.category} />
      </Column>
      <Row gap="md" justify="space-between">
        <AppText variant="subheading">{t('cart.checkout.subtotal')}</AppText>
        <Price isStacked variant="amount" cents={calculateSubtotalCents(lines)} />
      </Row>
      <Column gap="xs">
        <Button label={t('cart.goToCheckout')} onPress={openCheckout} testID="go-to-checkout" />
        <Button isCompact variant="dangerText" label={t('cart.empty')} onPress={confirmEmptyCart} />
      </Column>
    </Sheet>
  );
}
