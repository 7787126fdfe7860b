import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { seedEmulators } from '../seed';
import { applyStackEnvironment, readBasePort } from './environment';
import { addCleanup, runWithCleanup } from './processes';
import { runMain } from './runMain';
import { startEmulators, startPreview } from './stack';

// Usage: withEmulators.ts [--preview] <command> [arguments]
// --preview also seeds the emulators and serves the app. With DEV_STACK_RUNNING=1 the command uses
// the stack that already listens on DEV_BASE_PORT.

const TEST_BASE_PORT = 18081;

async function runCommand(): Promise<number> {
  const hasPreview = process.argv[2] === '--preview';
  const [command = '', ...args] = process.argv.slice(hasPreview ? 3 : 2);
  const options = { basePort: readBasePort(TEST_BASE_PORT), isWatching: false, isLan: false };
  applyStackEnvironment(options.basePort);

  if (!process.env.DEV_STACK_RUNNING) {
    await startEmulators(options);
    if (hasPreview) await Promise.all([startPreview(options), seedEmulators()]);
  }
  const child = spawn(command, args, {
    stdio: 'inherit',
    env: { ...process.env, DEV_STACK_RUNNING: '1' },
  });
  addCleanup(() => Promise.resolve(child.kill()));
  await once(child, 'exit');
  return child.exitCode ?? 1;
}

runMain(() => runWithCleanup(runCommand));
