import { CURRENCIES, type Currency } from '@super-delivery/domain';
import { useTranslation } from 'react-i18next';

import { Chip, Row } from '../../components';

interface CurrencyChipsProps {
  value: Currency;
  onChange: (currency: Currency) => void;
}

export function CurrencyChips({ value, onChange }: CurrencyChipsProps) {
  const { t } = useTranslation();
  return (
    <Row gap="sm" role="radiogroup" aria-label={t('ads.form.currency')}>
      {CURRENCIES.map((currency) => (
        <Chip
          key={currency}
          label={t(`ads.currencies.${currency}`)}
          isSelected={currency === value}
          onPress={() => onChange(currency)}
          testID={`currency-${currency.toLowerCase()}`}
        />
      ))}
    </Row>
  );
}
