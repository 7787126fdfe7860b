import type { Order } from '@super-delivery/domain';
import { Share } from 'react-native';

import { i18n } from '../../i18n';
import { formatTime } from '../../i18n/format';
import { showToast } from '../../services/toast';
import { formatOrderNumber, joinTextParts } from '../orders/orderText';

function shareText(message: string): void {
  Share.share({ message }).catch(() => showToast(i18n.t('tracking.share.failed')));
}

export function shareTrip(order: Order): void {
  const { pickup, dropoff, driver } = order;
  const lines = [
    joinTextParts([i18n.t('common.appName'), formatOrderNumber(order)]),
    i18n.t('tracking.share.route', { pickup: pickup.text, dropoff: dropoff.text }),
    driver &&
      i18n.t('tracking.share.driver', {
        ...driver,
        vehicle: i18n.t(`common.vehicles.${driver.vehicle}`),
      }),
    i18n.t('tracking.share.eta', { time: formatTime(order.etaAt) }),
  ];
  shareText(lines.filter(Boolean).join('\n'));
}

export function shareDeliveryCode(order: Order, code: string): void {
  shareText(i18n.t('tracking.code.shareMessage', { number: order.displayNumber, code }));
}
