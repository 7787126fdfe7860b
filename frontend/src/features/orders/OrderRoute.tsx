import type { Order } from '@super-delivery/domain';
import { useTranslation } from 'react-i18next';

import { formatLocationNote, joinTextParts } from './orderText';
import { RouteSummary } from '../../components';
import { formatDistance } from '../../i18n/format';

export function OrderRoute({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { storeName, pickup, dropoff } = order;
  return (
    <RouteSummary
      pickup={{
        caption: t('common.route.pickup'),
        text: storeName ?? pickup.text,
        note: joinTextParts([storeName && pickup.text, formatLocationNote(pickup)]),
      }}
      dropoff={{
        caption: joinTextParts([
          t('common.route.dropoff'),
          formatDistance(order.straightLineMeters),
        ]),
        text: dropoff.text,
        note: joinTextParts([order.receiverName, formatLocationNote(dropoff)]),
      }}
    />
  );
}
