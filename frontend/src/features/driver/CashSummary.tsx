import { convertCentsToKhr, formatKhr, formatUsd } from '@super-delivery/domain';
import { StyleSheet } from 'react-native';

import { AppText, Card, Column } from '../../components';
import { spacing } from '../../theme';

interface CashSummaryProps {
  /** An amount of 0 is omitted. */
  amounts: { label: string; cents: number }[];
  khrRate: number;
}

export function CashSummary({ amounts, khrRate }: CashSummaryProps) {
  return (
    <Card variant="muted" style={styles.card} testID="cash-summary">
      {amounts
        .filter(({ cents }) => cents > 0)
        .map(({ label, cents }) => (
          <Column key={label} fill justify="space-between">
            <AppText variant="small" color="textSecondary" align="center">
              {label}
            </AppText>
            <AppText variant="title" align="center">
              {formatUsd(cents)}{' '}
              <AppText variant="small" color="textSecondary">
                {formatKhr(convertCentsToKhr(cents, khrRate))}
              </AppText>
            </AppText>
          </Column>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.sm, padding: spacing.md },
});
