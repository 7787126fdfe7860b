import type { Order } from '@super-delivery/domain';

import { useTrackedDriver } from './useTrackedDriver';
import type { MapViewProps } from '../../services/map';
import { getNextStop } from '../orders/nextStop';
import { OrderMap } from '../orders/OrderMap';

export function TrackingMap({ order, insets }: { order: Order; insets: MapViewProps['insets'] }) {
  const driver = useTrackedDriver(order);
  return (
    <OrderMap trip={{ ...order, nextStop: getNextStop(order) }} driver={driver} insets={insets} />
  );
}
