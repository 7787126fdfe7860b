import { createDeliveryOrder } from './createDeliveryOrder';
import { createExpressOrder } from './createExpressOrder';
import { createRideOrder } from './createRideOrder';
import { processOrderDeadline, sweepOrderDeadlines } from './deadlines';
import { deliverParcel } from './deliverParcel';
import { getOrderPhone } from './getOrderPhone';
import { rateOrder } from './rateOrder';
import { regenerateDeliveryCode } from './regenerateDeliveryCode';
import { removeOrderItem } from './removeOrderItem';
import { retryOrder } from './retryOrder';
import { transitionOrder } from './transitionOrder';
import type { Feature } from '../core/feature';

export const ordersFeature: Feature = {
  operations: [
    createDeliveryOrder,
    createRideOrder,
    createExpressOrder,
    retryOrder,
    transitionOrder,
    deliverParcel,
    regenerateDeliveryCode,
    removeOrderItem,
    getOrderPhone,
    rateOrder,
  ],
  tasks: { processOrderDeadline },
  minuteJobs: [sweepOrderDeadlines],
};
