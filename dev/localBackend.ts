import path from 'node:path';

import type { BackendContext, Task } from '@super-delivery/backend/src/core/context';
import { executeJobs, executeOperation, executeTask } from '@super-delivery/backend/src/router';
import type { OperationInput, OperationName, OperationOutput } from '@super-delivery/domain';
import { remove, retry, sortBy } from 'es-toolkit';

import { getFunctionsDirectory, readBasePort } from './cli/environment';
import { LOOPBACK_HOST, PROJECT_ID } from './emulatorAddresses';
import { createEmulatorContext } from './functions/emulatorContext';
import { createFakeSmsSender } from './functions/fakeSmsSender';

export function createFakeClock(startTime: number) {
  let time = startTime;
  return {
    now: () => time,
    setTime: (nextTime: number) => void (time = nextTime),
  };
}

async function sendDelete(url: string): Promise<void> {
  const response = await fetch(url, { method: 'DELETE' });
  if (!response.ok) throw new Error(`DELETE ${url} returned ${response.status}`);
}

/**
 * The real handlers, called in this process against the Auth and Firestore emulators, with a fake
 * clock, SMS sender and task queue. Seeds and tests use it.
 */
export function createLocalBackend(projectId = PROJECT_ID) {
  const clock = createFakeClock(Date.now());
  const smsSender = createFakeSmsSender();
  const scheduledTasks: { task: Task; runAt: number }[] = [];
  const context: BackendContext = createEmulatorContext(projectId, {
    clock,
    smsSender,
    taskScheduler: {
      schedule: (task, runAt) => Promise.resolve(void scheduledTasks.push({ task, runAt })),
    },
    placeFilePath: path.join(getFunctionsDirectory(readBasePort()), 'places.json'),
  });

  /** A null `uid` calls the operation signed out. */
  async function call<Name extends OperationName>(
    uid: string | null,
    name: Name,
    input: OperationInput<Name>,
  ) {
    const output = await executeOperation(
      context,
      { name, input },
      { uid, ipAddress: LOOPBACK_HOST },
    );
    return output as OperationOutput<Name>;
  }

  /** Moves the clock forward and runs each task that becomes due, at its scheduled time. */
  async function advanceTime(durationMs: number) {
    const endTime = clock.now() + durationMs;
    for (;;) {
      const [next] = sortBy(scheduledTasks, ['runAt']);
      if (!next || next.runAt > endTime) break;
      remove(scheduledTasks, (entry) => entry === next);
      clock.setTime(Math.max(clock.now(), next.runAt));
      await executeTask(context, next.task);
    }
    clock.setTime(endTime);
  }

  /** Deletes every document and account of the project and resets the fakes. */
  async function reset() {
    const urls = [
      `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1/projects/${projectId}/databases/(default)/documents`,
      `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/emulator/v1/projects/${projectId}/accounts`,
    ];
    // The Firestore emulator answers 500 when it notifies a listener that is closing.
    for (const url of urls) await retry(() => sendDelete(url), { retries: 3, delay: 200 });
    clock.setTime(Date.now());
    smsSender.messages.length = 0;
    scheduledTasks.length = 0;
  }

  return {
    context,
    clock,
    smsSender,
    scheduledTasks,
    call,
    advanceTime,
    reset,
    runMinuteJobs: () => executeJobs(context, 'minuteJobs'),
    runDailyJobs: () => executeJobs(context, 'dailyJobs'),
  };
}

export type LocalBackend = ReturnType<typeof createLocalBackend>;
