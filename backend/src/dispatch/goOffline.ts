import { requireNoActiveJob, takeDriverOffline } from './availability';
import { defineOperation } from '../core/operation';

export const goOffline = defineOperation('goOffline', 'driver', async (context, _input, user) => {
  await takeDriverOffline(context, user.id, (driver) => {
    requireNoActiveJob(driver);
    return true;
  });
  return {};
});
