import path from 'node:path';

import { getPorts, LOOPBACK_HOST } from '../emulatorAddresses';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

export function readBasePort(defaultPort = 8081): number {
  return Number(process.env.DEV_BASE_PORT ?? defaultPort);
}

/** Holds one stack's generated Firebase config, functions bundle and logs. */
export function getStackDirectory(basePort: number): string {
  return path.join(ROOT_DIRECTORY, 'build', `stack-${basePort}`);
}

export function getFunctionsDirectory(basePort: number): string {
  return path.join(getStackDirectory(basePort), 'functions');
}

/** Returns the absolute path of the optional reference data: photos, a basemap and places. */
export function readDataDirectory(): string | undefined {
  const directory = process.env.DEV_DATA_DIRECTORY;
  return directory ? path.resolve(ROOT_DIRECTORY, directory) : undefined;
}

/** Points this process and its children at the stack, and keeps them off the network. */
export function applyStackEnvironment(basePort: number): void {
  const ports = getPorts(basePort);
  const dataDirectory = readDataDirectory();
  if (dataDirectory) process.env.PLACES_FILE ??= path.join(dataDirectory, 'places.json');
  Object.assign(process.env, {
    DEV_BASE_PORT: String(basePort),
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
    METADATA_SERVER_DETECTION: 'none',
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    NO_UPDATE_NOTIFIER: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_OFFLINE: '1',
    npm_config_offline: 'true',
  });
}
