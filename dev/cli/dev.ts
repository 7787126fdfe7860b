import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import { formatPhoneNumber, MINUTE_MS } from '@super-delivery/domain';

import { getFunctionsUrl, LOOPBACK_HOST } from '../emulatorAddresses';
import { seedEmulators } from '../seed';
import { startSimulator } from '../simulator';
import { TEST_LOGINS } from '../testLogins';
import { applyStackEnvironment, readBasePort } from './environment';
import { addCleanup, runWithCleanup } from './processes';
import { runMain } from './runMain';
import { startEmulators, startPreview, type StackOptions } from './stack';

function findLanAddress(): string | undefined {
  return Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
}

function printInstructions({ basePort, isLan, isDevice }: StackOptions): void {
  const host = isDevice ? findLanAddress() : LOOPBACK_HOST;
  console.log(`\nSuper Delivery is running: http://${host}:${basePort}`);
  if (isDevice) console.log('Enter that URL in the development build.');
  else if (isLan) console.log(`On a phone, open exp://${findLanAddress()}:${basePort} in Expo Go.`);
  console.log(
    '\nTest logins (one tap in the DEV tab; or type the number, and the code appears here):',
  );
  for (const { label, phone } of Object.values(TEST_LOGINS)) {
    console.log(`  ${label.padEnd(16)} ${formatPhoneNumber(phone)}`);
  }
  console.log('\nCtrl-C stops everything.\n');
}

async function runDevStack(): Promise<number> {
  const { values } = parseArgs({
    options: {
      lan: { type: 'boolean' },
      device: { type: 'boolean' },
      'no-simulator': { type: 'boolean' },
    },
  });
  const basePort = readBasePort();
  const options = {
    basePort,
    isWatching: true,
    isLan: Boolean(values.lan ?? values.device),
    isDevice: values.device,
  };
  applyStackEnvironment(basePort);
  if (options.isLan) {
    console.warn('This opens the emulators, which have no authentication, to your local network.');
  }

  console.log('Starting the emulators…');
  const emulators = await startEmulators(options);
  console.log('Seeding and starting the app…');
  const [preview] = await Promise.all([startPreview(options), seedEmulators()]);
  const jobsUrl = `${getFunctionsUrl(LOOPBACK_HOST, basePort)}/runMinuteJobs`;
  setInterval(() => fetch(jobsUrl).catch(console.error), MINUTE_MS);
  if (!values['no-simulator']) addCleanup(await startSimulator(basePort));
  printInstructions(options);
  return Promise.race([emulators.exit, preview.exit]);
}

runMain(() => runWithCleanup(runDevStack));
