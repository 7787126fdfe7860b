import { createDriverPosition, OperationError } from '@super-delivery/domain';

import { dispatchWaitingJobs } from './dispatchOrder';
import { runAfterCommit } from '../core/afterCommit';
import { getCollection } from '../core/collections';
import { defineOperation } from '../core/operation';

export const goOnline = defineOperation('goOnline', 'driver', async (context, input, user) => {
  const reference = getCollection(context, 'driverStates').doc(user.id);
  await context.firestore.runTransaction(async (transaction) => {
    const driver = (await transaction.get(reference)).data();
    if (driver?.approvalStatus !== 'approved') {
      throw new OperationError(
        driver?.approvalStatus === 'suspended' ? 'driver_suspended' : 'driver_not_approved',
        `approvalStatus must be approved, received ${driver?.approvalStatus}`,
      );
    }
    const position = createDriverPosition(input.position, driver.heading, context.clock.now());
    transaction.update(reference, { online: true, ...position });
  });
  await runAfterCommit('dispatch', user.id, () => dispatchWaitingJobs(context, user.id));
  return {};
});
