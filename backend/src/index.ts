import path from 'node:path';

import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { getFunctions } from 'firebase-admin/functions';
import { onInit } from 'firebase-functions/core';
import { setGlobalOptions } from 'firebase-functions/options';
import { defineSecret, defineString } from 'firebase-functions/params';

import { createCloudTaskScheduler } from './adapters/cloudTaskScheduler';
import { createKannelSmsSender } from './adapters/kannelSmsSender';
import type { BackendContext } from './core/context';
import { createFunctions } from './createFunctions';

const kannelUrl = defineString('KANNEL_URL', { description: 'URL of the Kannel sendsms endpoint' });
const kannelUsername = defineString('KANNEL_USERNAME');
const kannelSenderName = defineString('KANNEL_SENDER_NAME');
const kannelPassword = defineSecret('KANNEL_PASSWORD');
const hashSecret = defineSecret('HASH_SECRET');

function requireValue(parameter: { name: string; value(): string }): string {
  const value = parameter.value();
  if (!value) throw new Error(`function parameter ${parameter.name} is not set`);
  return value;
}

initializeApp();
setGlobalOptions({ secrets: [kannelPassword, hashSecret] });

// Parameters have values only at run time, so the context is built when an instance starts.
let context: BackendContext;
onInit(() => {
  context = {
    smsSender: createKannelSmsSender({
      url: requireValue(kannelUrl),
      username: requireValue(kannelUsername),
      password: requireValue(kannelPassword),
      senderName: requireValue(kannelSenderName),
    }),
    hashSecret: requireValue(hashSecret),
    firestore: getFirestore(),
    auth: getAuth(),
    clock: Date,
    taskScheduler: createCloudTaskScheduler(getFunctions()),
    placeFilePath: path.join(__dirname, 'places.json'),
  };
});

export const { handleOperation, photos, runTask, runMinuteJobs, runDailyJobs } = createFunctions(
  () => context,
);
