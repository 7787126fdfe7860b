import type { Order } from '@super-delivery/domain';
import { useTranslation } from 'react-i18next';

import { LabelledText } from './OrderContents';
import { OrderDetails } from './OrderDetails';
import { joinTextParts } from './orderText';
import { OrderTimeline } from './OrderTimeline';
import { ReportProblemButton } from './ReportProblemButton';
import { Card } from '../../components';
import { useCurrentUser } from '../../services/session';

/** The full record of an order, for the signed-in party. */
export function OrderReceipt({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const { driver } = order;
  return (
    <>
      <OrderDetails order={order} viewer={role} />
      <Card>
        <OrderTimeline order={order} />
        {driver && role !== 'driver' && (
          <LabelledText
            label={t('common.roles.driver')}
            text={joinTextParts([
              driver.name,
              t(`common.vehicles.${driver.vehicle}`),
              driver.plate,
            ])}
          />
        )}
      </Card>
      <ReportProblemButton orderId={order.id} />
    </>
  );
}
