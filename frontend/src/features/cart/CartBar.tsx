import { calculateSubtotalCents, formatUsd } from '@super-delivery/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { countItems, type Seller } from './cart';
import { CartSheet } from './CartSheet';
import { useCartStore } from './cartStore';
import { useSubmittedCartCleanup } from './orderSubmission';
import { AppText, Column, Dock, Touchable } from '../../components';
import { colors, controlHeight, durationsMs, radius, spacing } from '../../theme';

function CartDock({ seller, showsSeller }: { seller: Seller; showsSeller: boolean }) {
  const { t } = useTranslation();
  const lines = useCartStore((cart) => cart.lines);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const count = countItems(lines);
  const subtotal = formatUsd(calculateSubtotalCents(lines));
  return (
    <Animated.View entering={FadeInDown.duration(durationsMs.base)}>
      <Dock>
        <Touchable style={styles.button} onPress={() => setIsSheetVisible(true)} testID="view-cart">
          <View style={styles.count}>
            <AppText variant="bodyStrong" color="textInverse">
              {count}
            </AppText>
          </View>
          <Column fill>
            <AppText variant="title" color="textInverse" numberOfLines={1}>
              {t('cart.view')}
            </AppText>
            {showsSeller && (
              <AppText variant="small" color="textInverse" numberOfLines={1}>
                {seller.name}
              </AppText>
            )}
          </Column>
          <AppText variant="title" color="textInverse">
            {subtotal}
          </AppText>
        </Touchable>
      </Dock>
      <CartSheet
        isVisible={isSheetVisible}
        seller={seller}
        lines={lines}
        onClose={() => setIsSheetVisible(false)}
      />
    </Animated.View>
  );
}

/** Docks under a list while the cart has items. It names the seller unless that is `storeId`. */
export function CartBar({ storeId }: { storeId?: string }) {
  const seller = useCartStore((cart) => cart.seller);
  useSubmittedCartCleanup();
  return seller && <CartDock seller={seller} showsSeller={seller.id !== storeId} />;
}

const styles = StyleSheet.create({
  button: {
    minHeight: controlHeight.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: 10,
    paddingRight: spacing.screen,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
  count: {
    minWidth: 36,
    minHeight: 36,
    paddingHorizontal: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primaryDark,
  },
});
