import path from 'node:path';

import type { BackendContext, TaskScheduler } from '@super-delivery/backend/src/core/context';
import { createFunctions } from '@super-delivery/backend/src/createFunctions';
import { executeJobs, executeTask } from '@super-delivery/backend/src/router';
import { FUNCTIONS_REGION } from '@super-delivery/domain';
import { once } from 'es-toolkit';
import { onCall, onRequest } from 'firebase-functions/https';

import { PROJECT_ID } from '../emulatorAddresses';
import { createEmulatorContext } from './emulatorContext';
import { createFakeSmsSender } from './fakeSmsSender';

// The emulator runs all functions in one process, so they share this module's state.

const smsSender = createFakeSmsSender(({ phone, text }) => console.log(`SMS to ${phone}: ${text}`));

/** The Tasks emulator ignores delays, so timers replace it. */
const timerTaskScheduler: TaskScheduler = {
  schedule(task, runAt) {
    setTimeout(() => executeTask(getContext(), task).catch(console.error), runAt - Date.now() + 1);
    return Promise.resolve();
  },
};

const getContext = once((): BackendContext =>
  createEmulatorContext(PROJECT_ID, {
    clock: Date,
    smsSender,
    taskScheduler: timerTaskScheduler,
    placeFilePath: path.join(__dirname, 'places.json'),
  }),
);

const options = { region: FUNCTIONS_REGION, cors: true };

export const { handleOperation, photos } = createFunctions(getContext);

export const listSmsMessages = onRequest(options, (_request, response) => {
  response.json(smsSender.messages);
});

/** Scheduled functions never fire in the emulator, so `npm run dev` calls this on an interval. */
export const runMinuteJobs = onRequest(options, async (_request, response) => {
  await executeJobs(getContext(), 'minuteJobs');
  response.sendStatus(204);
});

/** The benchmark's baseline: a bare callable that writes one document. */
export const writeBaselineDocument = onCall<{ khrRate: number }>(options, async ({ data }) => {
  await getContext()
    .firestore.doc('settings/app')
    .set({ khrRate: data.khrRate, supportPhone: null });
});
