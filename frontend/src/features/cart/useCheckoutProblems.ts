import { formatUsd, type ErrorDetails } from '@super-delivery/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { CatalogueComparison, Seller } from './cart';
import { setCartLines } from './cartStore';
import type { Checkout } from './useCheckout';
import { formatError, formatErrorDetails } from '../../i18n/format';

interface CheckoutProblem {
  id: string;
  /** Shown above the disabled Place Order button. */
  summary: string;
  notice?: { message: string; action: { label: string; onPress: () => void } };
}

/** Returns everything that blocks the order, each with the action that resolves it. */
export function useCheckoutProblems(checkout: Checkout, seller: Seller): CheckoutProblem[] {
  const { t } = useTranslation();

  function describeViolation(violation: ErrorDetails): CheckoutProblem {
    const message = formatErrorDetails(violation);
    switch (violation.errorReason) {
      case 'address_out_of_range':
        return {
          id: 'out-of-range',
          summary: t('cart.problems.rangeReason'),
          notice: {
            message,
            action: {
              label: t('cart.problems.changeAddress'),
              onPress: () => router.push('/addresses'),
            },
          },
        };
      case 'below_minimum_order':
        return {
          id: 'minimum',
          summary: t('cart.problems.minimumReason'),
          notice: {
            message,
            action: {
              label: t('cart.addItems'),
              onPress: () => router.dismissTo(`/store/${seller.id}`),
            },
          },
        };
      default:
        return {
          id: 'closed',
          summary: message,
          notice: {
            message: t('cart.problems.closed', { store: seller.name }),
            action: {
              label: t('cart.problems.findOpenStore'),
              onPress: () => router.dismissTo(`/stores/${seller.category}`),
            },
          },
        };
    }
  }

  /** Sold-out lines come first, so that accepting new prices never removes a line. */
  function describeCatalogueChange(comparison: CatalogueComparison): CheckoutProblem | null {
    const { soldOutNames, priceChanges, availableLines, currentLines } = comparison;
    if (soldOutNames.length > 0) {
      return {
        id: 'sold-out',
        summary: t('cart.problems.soldOutReason'),
        notice: {
          message: t('cart.problems.soldOut', { names: soldOutNames.join(', ') }),
          action: {
            label: t('cart.problems.removeSoldOut'),
            onPress: () => setCartLines(availableLines),
          },
        },
      };
    }
    if (priceChanges.length === 0) return null;
    const sentences = priceChanges.map(({ name, oldCents, newCents }) =>
      t('cart.problems.priceChange', {
        name,
        oldPrice: formatUsd(oldCents),
        newPrice: formatUsd(newCents),
      }),
    );
    return {
      id: 'price',
      summary: t('cart.problems.priceReason'),
      notice: {
        message: sentences.join('\n'),
        action: {
          label: t('cart.problems.acceptPrices'),
          onPress: () => setCartLines(currentLines),
        },
      },
    };
  }

  const { comparison, violation, needsAddress, loadError } = checkout;
  return [
    comparison && describeCatalogueChange(comparison),
    violation && describeViolation(violation),
    needsAddress ? { id: 'address', summary: t('cart.problems.addressReason') } : null,
    loadError && { id: 'load', summary: formatError(loadError) },
  ].filter((problem) => problem !== null);
}
