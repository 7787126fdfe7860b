import { formatUsd, toCents, type Order } from '@super-delivery/domain';
import { useTranslation } from 'react-i18next';

import { AppText, Column, IllustrationTile, Row } from '../../../components';
import { CallButton } from '../../orders/CallButton';

const TILE_SIZE = 44;

export function DriverRow({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { driver } = order;
  if (!driver) {
    return (
      <Row gap="md">
        <IllustrationTile name="search" tint="ads" size={TILE_SIZE} />
        <Column fill>
          <AppText variant="caption" color="textSecondary">
            {t(order.status === 'ready' ? 'merchant.driver.searching' : 'merchant.driver.later')}
          </AppText>
        </Column>
      </Row>
    );
  }
  return (
    <Row gap="md" testID="arriving-driver">
      <IllustrationTile name={driver.vehicle} tint="ride" size={TILE_SIZE} />
      <Column fill>
        <AppText variant="bodyStrong">
          {t('merchant.driver.arriving', { name: driver.name })}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t('merchant.driver.details', {
            plate: driver.plate,
            amount: formatUsd(toCents(order.subtotal)),
          })}
        </AppText>
      </Column>
      <CallButton orderId={order.id} party="driver" />
    </Row>
  );
}
