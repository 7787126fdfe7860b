import {
  currencySchema,
  MAX_AD_PRICES,
  type AdPriceRange,
  type Currency,
} from '@super-delivery/domain';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { CurrencyChips } from './CurrencyChips';
import { parsePriceInput } from './priceInput';
import { AppText, Button, Column, FormTextField, Row } from '../../components';
import { useSchemaForm } from '../../services/forms';

/** Orders reversed bounds and caps them at the highest price that an ad can have. */
function createPriceRange(currency: Currency, min: number | null, max: number | null) {
  if (min === null && max === null) return null;
  const capBound = (bound: number | null) => bound && Math.min(bound, MAX_AD_PRICES[currency]);
  const [lower, upper] = min !== null && max !== null && min > max ? [max, min] : [min, max];
  return { currency, min: capBound(lower), max: capBound(upper) } satisfies AdPriceRange;
}

const formSchema = z
  .object({ currency: currencySchema, min: z.string(), max: z.string() })
  .transform(({ currency, min, max }, context) => ({
    priceRange: createPriceRange(
      currency,
      parsePriceInput(min, currency, 'min', context) ?? null,
      parsePriceInput(max, currency, 'max', context) ?? null,
    ),
  }));

interface PriceRangeFormProps {
  priceRange: AdPriceRange | null;
  onApply: (priceRange: AdPriceRange | null) => void;
  onReset: () => void;
}

export function PriceRangeForm({ priceRange, onApply, onReset }: PriceRangeFormProps) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useSchemaForm(formSchema, {
    currency: priceRange?.currency ?? 'USD',
    min: String(priceRange?.min ?? ''),
    max: String(priceRange?.max ?? ''),
  });
  const { field: currency } = useController({ control, name: 'currency' });
  return (
    <>
      <Column gap="sm">
        <Row wrap justify="space-between">
          <AppText variant="title">{t('ads.filters.price')}</AppText>
          <CurrencyChips value={currency.value} onChange={currency.onChange} />
        </Row>
        <Row gap="md" align="flex-start">
          {(['min', 'max'] as const).map((name) => (
            <Column key={name} fill>
              <FormTextField
                control={control}
                name={name}
                label={t(`ads.filters.${name}Price`)}
                placeholder={t('ads.filters.anyPrice')}
                inputMode="decimal"
                testID={`price-${name}`}
              />
            </Column>
          ))}
        </Row>
        <AppText variant="caption" color="textSecondary">
          {t('ads.filters.priceHint')}
        </AppText>
      </Column>
      <Row gap="md">
        <Button
          variant="outline"
          label={t('ads.filters.reset')}
          onPress={onReset}
          testID="reset-filters"
        />
        <Button
          label={t('ads.filters.apply')}
          style={styles.applyButton}
          onPress={handleSubmit((values) => onApply(values.priceRange))}
          testID="apply-filters"
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ applyButton: { flex: 1 } });
