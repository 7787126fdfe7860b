import { FUNCTIONS_REGION, type OperationResponse } from '@super-delivery/domain';
import { onCall, onRequest } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { onTaskDispatched } from 'firebase-functions/tasks';

import type { BackendContext, Task } from './core/context';
import { toHttpsError } from './core/httpsError';
import { servePhoto } from './photos/servePhoto';
import { executeJobs, executeOperation, executeTask } from './router';

const region = FUNCTIONS_REGION;

/** `getContext` is called per invocation because parameters are unavailable during deployment. */
export function createFunctions(getContext: () => BackendContext) {
  return {
    handleOperation: onCall({ region, memory: '1GiB' }, async (request) => {
      const context = getContext();
      const caller = { uid: request.auth?.uid ?? null, ipAddress: request.rawRequest.ip ?? '' };
      try {
        const output = await executeOperation(context, request.data, caller);
        return { output, serverTime: context.clock.now() } satisfies OperationResponse;
      } catch (error) {
        throw toHttpsError(error);
      }
    }),
    photos: onRequest({ region, cors: true }, (request, response) =>
      servePhoto(getContext(), request, response),
    ),
    runTask: onTaskDispatched<Task>(
      { region, retryConfig: { maxAttempts: 5, minBackoffSeconds: 2 } },
      (request) => executeTask(getContext(), request.data),
    ),
    runMinuteJobs: onSchedule({ region, schedule: 'every 1 minutes' }, () =>
      executeJobs(getContext(), 'minuteJobs'),
    ),
    runDailyJobs: onSchedule(
      { region, schedule: 'every day 03:00', timeZone: 'Asia/Phnom_Penh', timeoutSeconds: 1800 },
      () => executeJobs(getContext(), 'dailyJobs'),
    ),
  };
}
