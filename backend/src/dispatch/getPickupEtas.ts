import { estimateTravelMinutes, type Vehicle } from '@super-delivery/domain';

import { findIdleDrivers } from './driverSearch';
import { defineOperation } from '../core/operation';

export const getPickupEtas = defineOperation(
  'getPickupEtas',
  'customer',
  async (context, { pickup }) => {
    async function estimateMinutes(vehicle: Vehicle): Promise<number | null> {
      const nearest = await findIdleDrivers(context, pickup, vehicle).next();
      return nearest.done ? null : estimateTravelMinutes(nearest.value.straightLineMeters);
    }
    const [moto, tukTuk, car] = await Promise.all([
      estimateMinutes('moto'),
      estimateMinutes('tuk_tuk'),
      estimateMinutes('car'),
    ]);
    return { moto, tuk_tuk: tukTuk, car };
  },
);
