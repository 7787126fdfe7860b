import { calculateSubtotalCents, formatUsd } from '@super-delivery/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { HomeCard } from './HomeCard';
import { countItems } from '../cart/cart';
import { useCartStore } from '../cart/cartStore';
import { useSubmittedCartCleanup } from '../cart/orderSubmission';

export function CartCard() {
  const { t } = useTranslation();
  const { seller, lines } = useCartStore();
  useSubmittedCartCleanup();
  if (!seller) return null;
  const items = t('cart.itemCount', { count: countItems(lines) });
  return (
    <HomeCard
      art={{ name: 'cart', tint: seller.category }}
      title={t('home.finishOrder')}
      subtitle={`${seller.name} · ${items} · ${formatUsd(calculateSubtotalCents(lines))}`}
      onPress={() => router.push('/checkout')}
      testID="home-cart"
    />
  );
}
