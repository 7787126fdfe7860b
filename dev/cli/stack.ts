import { copyFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { bundleFunctions } from '@super-delivery/backend/scripts/bundleFunctions';

import { getPorts, LOOPBACK_HOST, PROJECT_ID } from '../emulatorAddresses';
import { getFunctionsDirectory, getStackDirectory, ROOT_DIRECTORY } from './environment';
import { checkPorts, checkPrerequisites } from './prerequisites';
import { addCleanup, startService } from './processes';
import { writeBasemap } from '../map/writeBasemap';

export interface StackOptions {
  basePort: number;
  /** Reloads on source changes. */
  isWatching: boolean;
  /** Listens on every interface instead of loopback. */
  isLan: boolean;
  /** Serves dev/device to a development build instead of the preview. */
  isDevice?: boolean;
}

function createFirebaseConfig(host: string, basePort: number) {
  const ports = getPorts(basePort);
  const names = ['auth', 'functions', 'hub', 'logging', 'eventarc', 'tasks'] as const;
  return {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'functions' },
    emulators: {
      ...Object.fromEntries(names.map((name) => [name, { host, port: ports[name] }])),
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebSocket },
      ui: { enabled: false },
      // Each test worker uses its own project.
      singleProjectMode: false,
    },
  };
}

export async function startEmulators({ basePort, isWatching, isLan }: StackOptions) {
  const host = isLan ? '0.0.0.0' : LOOPBACK_HOST;
  const ports = getPorts(basePort);
  const directory = getStackDirectory(basePort);
  checkPrerequisites();
  await checkPorts(host, ports);

  const entryPoint = path.join(ROOT_DIRECTORY, 'dev/functions/index.ts');
  const build = await bundleFunctions(entryPoint, getFunctionsDirectory(basePort));
  addCleanup(() => build.dispose());
  if (isWatching) await build.watch();
  await copyFile(
    path.join(ROOT_DIRECTORY, 'firestore.rules'),
    path.join(directory, 'firestore.rules'),
  );
  await writeFile(
    path.join(directory, 'firebase.json'),
    JSON.stringify(createFirebaseConfig(host, basePort)),
  );

  return startService({
    command: 'firebase',
    args: [
      'emulators:start',
      '--only=auth,firestore,functions',
      `--project=${PROJECT_ID}`,
      // Runs every function in one process, where the default is 125 MB per concurrent request.
      `--inspect-functions=${ports.inspector}`,
    ],
    cwd: directory,
    logPath: path.join(directory, 'emulators.log'),
    readyPattern: /All emulators ready/,
    echoPattern: isWatching ? /SMS to |"severity":"ERROR"|Error:/ : /"severity":"ERROR"|Error:/,
  });
}

export async function startPreview({ basePort, isWatching, isLan, isDevice }: StackOptions) {
  await writeBasemap();
  return startService({
    command: process.execPath,
    args: [
      // Metro listens on `localhost`, which must resolve to the emulators' IPv4 address.
      '--dns-result-order=ipv4first',
      require.resolve('expo/bin/cli'),
      'start',
      isDevice ? '--dev-client' : '--go',
      `--port=${basePort}`,
      isLan ? '--lan' : '--localhost',
      ...(isWatching ? [] : ['--no-dev']),
    ],
    cwd: path.join(ROOT_DIRECTORY, isDevice ? 'dev/device' : 'dev'),
    // In CI mode Metro does not watch files.
    env: { CI: isWatching ? '0' : '1' },
    logPath: path.join(getStackDirectory(basePort), 'preview.log'),
    readyPattern: /Waiting on http/,
    echoPattern: /error|Bundled/i,
  });
}
