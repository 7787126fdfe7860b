import { spawnSync } from 'node:child_process';

import { runMain } from '../../dev/cli/runMain';

runMain(() => {
  const jestArguments = [...process.argv.slice(2), '--maxWorkers=2', '--selectProjects', 'backend'];
  return Promise.resolve(spawnSync('jest', jestArguments, { stdio: 'inherit' }).status ?? 1);
});
