import { formatUsd } from '@super-delivery/domain';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Cart, Seller } from './cart';
import { CartLineList } from './CartLineList';
import { useCartStore } from './cartStore';
import { CheckoutDetails } from './CheckoutDetails';
import { CheckoutTotals } from './CheckoutTotals';
import { useCheckout } from './useCheckout';
import { useCheckoutProblems } from './useCheckoutProblems';
import {
  AppText,
  Button,
  Card,
  EmptyState,
  Notice,
  Row,
  ScreenHeader,
  ScrollScreen,
  SubmitButton,
} from '../../components';
import { formatError } from '../../i18n/format';
import { isNetworkError } from '../../services/connectivity';
import { spacing } from '../../theme';

function PlaceOrderError({ error }: { error: Error | null }) {
  const { t } = useTranslation();
  if (!error) return null;
  const message = isNetworkError(error) ? t('cart.checkout.unconfirmed') : formatError(error);
  return <Notice tone="error" message={message} testID="place-order-error" />;
}

function CheckoutForm({ cart, seller }: { cart: Cart; seller: Seller }) {
  const { t } = useTranslation();
  const checkout = useCheckout(cart, seller);
  const problems = useCheckoutProblems(checkout, seller);
  const disabledReason = problems[0]?.summary;
  const { placeError, clearPlaceError } = checkout;

  // A problem explains the server's refusal and offers its fix, so it replaces the error.
  useEffect(() => {
    if (placeError && disabledReason) clearPlaceError();
  }, [placeError, disabledReason, clearPlaceError]);

  return (
    <ScrollScreen
      testID="checkout-screen"
      header={<ScreenHeader title={t('cart.checkout.title')} />}
      footer={
        <>
          <PlaceOrderError error={placeError} />
          <SubmitButton
            label={t('cart.checkout.placeOrder', { total: formatUsd(checkout.quote.totalCents) })}
            disabledReason={disabledReason}
            isLoading={checkout.isPlacing || (checkout.isLoading && !disabledReason)}
            onPress={checkout.placeOrder}
            testID="place-order"
          />
        </>
      }
    >
      {problems.map(
        ({ id, notice }) => notice && <Notice key={id} testID={`problem-${id}`} {...notice} />,
      )}
      <Card style={styles.itemsCard}>
        <Row gap="sm" style={styles.sellerRow}>
          <AppText variant="overline" color="primary" numberOfLines={1} style={styles.sellerName}>
            {seller.name}
          </AppText>
          <Button
            isCompact
            variant="text"
            label={t('cart.addItems')}
            onPress={() => router.dismissTo(`/store/${seller.id}`)}
          />
        </Row>
        <CartLineList lines={cart.lines} category={seller.category} />
      </Card>
      <CheckoutDetails cart={cart} address={checkout.address} />
      <CheckoutTotals {...checkout.quote} needsAddress={checkout.needsAddress} />
    </ScrollScreen>
  );
}

export function CheckoutScreen() {
  const { t } = useTranslation();
  const cart = useCartStore();
  if (cart.seller) return <CheckoutForm cart={cart} seller={cart.seller} />;
  return (
    <ScrollScreen header={<ScreenHeader title={t('cart.checkout.title')} />}>
      <EmptyState
        illustration="cart"
        tint="groceries"
        title={t('cart.checkout.emptyTitle')}
        message={t('cart.checkout.emptyMessage')}
        action={{
          label: t('cart.checkout.browseStores'),
          onPress: () => router.replace('/stores/all'),
        }}
        testID="cart-empty"
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  itemsCard: { paddingVertical: spacing.xs, gap: 0 },
  sellerRow: { marginBottom: -spacing.sm },
  sellerName: { flex: 1 },
});
