import { spawnSync } from 'node:child_process';

import { runMain } from '../dev/cli/runMain';
import { PROJECT_ID } from '../dev/emulatorAddresses';
import { findMissingIndexes } from './support/findMissingIndexes';
import { getWorkerProjectId } from './support/testBackend';

// Runs Jest with the given arguments, then checks that its queries have their composite indexes.

runMain(async () => {
  const { status } = spawnSync('jest', process.argv.slice(2), { stdio: 'inherit' });
  const missingIndexes = await findMissingIndexes([
    PROJECT_ID,
    ...['1', '2'].map(getWorkerProjectId),
  ]);
  for (const index of missingIndexes) console.error(`firestore.indexes.json lacks ${index}`);
  return status === 0 && missingIndexes.length === 0 ? 0 : 1;
});
