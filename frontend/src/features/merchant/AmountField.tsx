import { convertCentsToKhr, CURRENCIES, formatKhr, formatUsd } from '@super-delivery/domain';
import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';

import { changeAmountText, parseAmountCents, type AmountInput } from './amountInput';
import { Chip, Row, TextField } from '../../components';
import { useSettings } from '../../services/settings';
import { spacing } from '../../theme';

interface AmountFieldProps {
  label: string;
  value: AmountInput;
  onChange: (value: AmountInput) => void;
  onBlur: () => void;
  /** Shown until the text is a positive amount. */
  hint: string;
  error?: string;
  testID: string;
  ref?: Ref<TextInput>;
}

/** An amount in dollars or riel, with a preview of what customers will see. */
export function AmountField({ value, onChange, hint, ...props }: AmountFieldProps) {
  const { t } = useTranslation();
  const { khrRate } = useSettings();
  const cents = parseAmountCents(value, khrRate);
  const preview =
    cents.ok && cents.value > 0
      ? t('merchant.amount.preview', {
          usd: formatUsd(cents.value),
          khr: formatKhr(convertCentsToKhr(cents.value, khrRate)),
        })
      : hint;
  return (
    <TextField
      {...props}
      value={value.text}
      onChangeText={(text) => onChange(changeAmountText(value, text))}
      keyboardType="decimal-pad"
      maxLength={20}
      hint={preview}
      trailing={
        <Row gap="xs" role="radiogroup" style={styles.currencies}>
          {CURRENCIES.map((currency) => (
            <Chip
              key={currency}
              label={t(`merchant.amount.currencies.${currency}`)}
              isSelected={currency === value.currency}
              onPress={() => onChange({ ...value, currency })}
              testID={`${props.testID}-${currency.toLowerCase()}`}
            />
          ))}
        </Row>
      }
    />
  );
}

const styles = StyleSheet.create({ currencies: { marginRight: -spacing.sm } });
