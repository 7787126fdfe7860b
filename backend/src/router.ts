import { OperationError } from '@super-delivery/domain';
import { z } from 'zod';

import { adminFeature } from './admin';
import { adsFeature } from './ads';
import { authFeature } from './auth';
import { chatFeature } from './chat';
import type { BackendContext, Task } from './core/context';
import type { Feature } from './core/feature';
import { definePublicOperation, type Caller, type Operation } from './core/operation';
import { dispatchFeature } from './dispatch';
import { ordersFeature } from './orders';
import { photosFeature } from './photos';
import { placesFeature } from './places';
import { storesFeature } from './stores';
import { usersFeature } from './users';

const features: Feature[] = [
  { operations: [definePublicOperation('ping', () => Promise.resolve({}))] },
  authFeature,
  usersFeature,
  storesFeature,
  ordersFeature,
  dispatchFeature,
  adsFeature,
  chatFeature,
  photosFeature,
  placesFeature,
  adminFeature,
];

export const operationsByName = new Map<string, Operation>(
  features.flatMap((feature) => feature.operations).map((operation) => [operation.name, operation]),
);

const requestSchema = z.object({ name: z.string(), input: z.unknown() });

export async function executeOperation(
  context: BackendContext,
  request: unknown,
  caller: Caller,
): Promise<unknown> {
  const { data } = requestSchema.safeParse(request);
  const operation = data && operationsByName.get(data.name);
  if (!operation) {
    throw new OperationError(
      'unknown_operation',
      'request must be { name, input } with a known name',
    );
  }
  return operation.execute(context, data.input, caller);
}

export async function executeTask(context: BackendContext, task: Task): Promise<void> {
  const handle = features.map((feature) => feature.tasks?.[task.name]).find(Boolean);
  if (!handle) throw new Error(`no handler for task.name ${task.name}`);
  await handle(context, task.documentId);
}

/** Runs every job of `schedule`. A failed job does not stop the others. */
export async function executeJobs(
  context: BackendContext,
  schedule: 'minuteJobs' | 'dailyJobs',
): Promise<void> {
  const jobs = features.flatMap((feature) => feature[schedule] ?? []);
  const results = await Promise.allSettled(jobs.map((job) => job(context)));
  const errors = results.flatMap((result) =>
    result.status === 'rejected' ? [result.reason as unknown] : [],
  );
  if (errors.length > 0) throw new AggregateError(errors, `${errors.length} ${schedule} failed`);
}
