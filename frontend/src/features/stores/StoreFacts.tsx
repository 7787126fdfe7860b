import {
  calculateDeliveryFeeCents,
  calculateStraightLineMeters,
  formatUsd,
  isWithinDeliveryRadius,
  type Coordinates,
  type Store,
} from '@super-delivery/domain';
import { useTranslation } from 'react-i18next';

import { AppText, Icon, Row } from '../../components';
import { formatDistance } from '../../i18n/format';

/** One line with the rating, the distance and the delivery fee. */
export function StoreFacts({ store, near }: { store: Store; near: Coordinates }) {
  const { t } = useTranslation();
  const meters = calculateStraightLineMeters(store, near);
  const isRated = store.ratingCount > 0;
  const fee = isWithinDeliveryRadius(store, near)
    ? t('stores.deliveryFee', { fee: formatUsd(calculateDeliveryFeeCents(meters)) })
    : t('stores.tooFar');
  return (
    <Row gap="xs" align="baseline">
      {isRated && <Icon name="star" size={13} color="ratingStar" />}
      <AppText variant="captionStrong" color={isRated ? 'textPrimary' : 'primary'}>
        {isRated ? store.ratingAvg.toFixed(1) : t('stores.new')}
      </AppText>
      <AppText variant="caption" color="textSecondary" numberOfLines={2} style={{ flex: 1 }}>
        {`${isRated ? `(${store.ratingCount}) ` : ''}· ${formatDistance(meters)} · ${fee}`}
      </AppText>
    </Row>
  );
}
