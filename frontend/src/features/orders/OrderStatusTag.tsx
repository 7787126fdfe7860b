import { isSuccessStatus, isTerminalStatus, type OrderStatus } from '@super-delivery/domain';
import { useTranslation } from 'react-i18next';

import { Tag, type Tone } from '../../components';

function getStatusTone(status: OrderStatus): Tone {
  if (isSuccessStatus(status)) return 'success';
  return isTerminalStatus(status) ? 'error' : 'warning';
}

export function OrderStatusTag({ status }: { status: OrderStatus }) {
  const { t } = useTranslation();
  return <Tag label={t(`common.orderStatuses.${status}`)} tone={getStatusTone(status)} />;
}
