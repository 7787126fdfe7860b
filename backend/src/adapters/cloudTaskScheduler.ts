import { FUNCTIONS_REGION } from '@super-delivery/domain';
import type { Functions } from 'firebase-admin/functions';

import type { Task, TaskScheduler } from '../core/context';

const QUEUE_NAME = `locations/${FUNCTIONS_REGION}/functions/runTask`;

export function createCloudTaskScheduler(functions: Pick<Functions, 'taskQueue'>): TaskScheduler {
  const queue = functions.taskQueue<Task>(QUEUE_NAME);
  // Tasks have no ID: a reused one is refused for an hour, and every handler tolerates a repeat.
  return { schedule: (task, runAt) => queue.enqueue(task, { scheduleTime: new Date(runAt) }) };
}
