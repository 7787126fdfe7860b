import { convertCentsToKhr, formatKhr, formatUsd } from '@super-delivery/domain';

import { useSettings } from '../services/settings';
import type { TextVariant } from '../theme';
import { AppText } from './AppText';
import { Column, Row } from './Layout';

interface PriceProps {
  cents: number;
  /** An order's stored rate. Defaults to the current setting. */
  khrRate?: number;
  variant?: TextVariant;
  /** Puts the KHR equivalent under the amount, aligned to the end. */
  isStacked?: boolean;
  testID?: string;
}

export function Price({ cents, khrRate, variant = 'title', isStacked, testID }: PriceProps) {
  const settings = useSettings();
  const amounts = (
    <>
      <AppText variant={variant} testID={testID}>
        {formatUsd(cents)}
      </AppText>
      <AppText variant="small" color="textSecondary">
        {formatKhr(convertCentsToKhr(cents, khrRate ?? settings.khrRate))}
      </AppText>
    </>
  );
  return isStacked ? (
    <Column align="flex-end">{amounts}</Column>
  ) : (
    <Row align="baseline" wrap style={{ columnGap: 6, flexShrink: 1 }}>
      {amounts}
    </Row>
  );
}
