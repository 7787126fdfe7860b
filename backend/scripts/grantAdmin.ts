import { parseArgs } from 'node:util';

import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { grantAdmin } from '../src/admin/grantAdmin';

const USAGE = `Usage: npm run admin:grant -- <phone> [--project <project ID>]

The project ID defaults to GOOGLE_CLOUD_PROJECT. A deployed project needs application default
credentials (gcloud auth application-default login). FIRESTORE_EMULATOR_HOST selects an emulator.`;

async function runCommand(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { project: { type: 'string' } },
    allowPositionals: true,
  });
  const projectId = values.project ?? process.env.GOOGLE_CLOUD_PROJECT;
  if (!projectId || positionals.length === 0) throw new Error(USAGE);

  const firestore = getFirestore(initializeApp({ projectId }));
  // An unquoted number with spaces arrives as several arguments.
  const user = await grantAdmin({ firestore, clock: Date }, positionals.join(''));
  console.log(`${user.name} (users/${user.id}) is an administrator of ${projectId}`);
}

runCommand().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
