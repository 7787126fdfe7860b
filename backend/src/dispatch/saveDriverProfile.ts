import { OperationError, type DriverState } from '@super-delivery/domain';

import { requireNoActiveJob, withdrawDriverOffer } from './availability';
import { getCollection } from '../core/collections';
import { defineOperation } from '../core/operation';

export const saveDriverProfile = defineOperation(
  'saveDriverProfile',
  'driver',
  async (context, { vehicle, plate }, user) => {
    const reference = getCollection(context, 'driverStates').doc(user.id);
    const application = {
      vehicle,
      plate,
      approvalStatus: 'pending',
      approvalReason: null,
      online: false,
    } satisfies Partial<DriverState>;

    const wasOnline = await context.firestore.runTransaction(async (transaction) => {
      const driver = (await transaction.get(reference)).data();
      if (!driver) {
        transaction.create(reference, {
          ...application,
          id: user.id,
          driverId: user.id,
          lat: null,
          lng: null,
          heading: 0,
          updatedAt: 0,
          activeOrderId: null,
          trackerIds: [],
          ratingAvg: 0,
          ratingCount: 0,
          createdAt: context.clock.now(),
        });
        return false;
      }
      if (driver.approvalStatus === 'suspended') {
        throw new OperationError('driver_suspended', 'approvalStatus must not be suspended');
      }
      const isUnchanged = driver.vehicle === vehicle && driver.plate === plate;
      if (isUnchanged && driver.approvalStatus !== 'rejected') return false;
      requireNoActiveJob(driver);
      transaction.update(reference, application);
      return driver.online;
    });
    if (wasOnline) await withdrawDriverOffer(context, user.id);
    return {};
  },
);
