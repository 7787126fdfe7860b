import {
  convertCentsToKhr,
  convertKhrToCents,
  formatAdAmount,
  toCents,
  toUsd,
  type Ad,
  type Currency,
} from '@super-delivery/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Row } from '../../components';
import { useSettings } from '../../services/settings';
import type { TextVariant } from '../../theme';

function formatEquivalent(price: number, currency: Currency, khrRate: number): string {
  return currency === 'USD'
    ? formatAdAmount(convertCentsToKhr(toCents(price), khrRate), 'KHR')
    : formatAdAmount(toUsd(convertKhrToCents(price, khrRate)), 'USD');
}

interface AdPriceProps {
  ad: Pick<Ad, 'price' | 'currency'>;
  variant?: TextVariant;
}

/** The price in the ad's currency, and its equivalent in the other currency. */
export function AdPrice({ ad: { price, currency }, variant = 'title' }: AdPriceProps) {
  const { t } = useTranslation();
  const { khrRate } = useSettings();
  if (!price) {
    return <AppText variant={variant}>{t(price === null ? 'ads.noPrice' : 'ads.free')}</AppText>;
  }
  return (
    <Row align="baseline" wrap style={styles.amounts}>
      <AppText variant={variant}>{formatAdAmount(price, currency)}</AppText>
      <AppText variant="small" color="textSecondary">
        {formatEquivalent(price, currency, khrRate)}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ amounts: { columnGap: 6 } });
