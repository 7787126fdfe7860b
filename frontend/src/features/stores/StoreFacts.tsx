import {
  calculateDeliveryFeeCents,
  calculateStraightLineMeters,
  formatUsd,
  isWithinDeliveryRadius,
  type Coordinates,
  type Store,
} from '@super-delivery/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Icon, Row } from '../../components';
import { formatDistance } from '../../i18n/format';
import { spacing } from '../../theme';

/** The rating, the distance and the delivery fee, which wraps as one piece in a narrow row. */
export function StoreFacts({ store, near }: { store: Store; near: Coordinates }) {
  const { t } = useTranslation();
  const meters = calculateStraightLineMeters(store, near);
  const isRated = store.ratingCount > 0;
  const fee = isWithinDeliveryRadius(store, near)
    ? t('stores.deliveryFee', { fee: formatUsd(calculateDeliveryFeeCents(meters)) })
    : t('stores.tooFar');
  return (
    <Row wrap align="baseline" style={styles.facts}>
      {isRated && <Icon name="star" size={13} color="ratingStar" />}
      <AppText variant="captionStrong" color={isRated ? 'textPrimary' : 'primary'}>
        {isRated ? store.ratingAvg.toFixed(1) : t('stores.new')}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {`${isRated ? `(${store.ratingCount}) ` : ''}· ${formatDistance(meters)} ·`}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {fee}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ facts: { columnGap: spacing.xs } });
