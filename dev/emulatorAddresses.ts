import { FUNCTIONS_REGION } from '@super-delivery/domain';

/** The `demo-` prefix keeps the emulators from contacting any real project. */
export const PROJECT_ID = 'demo-super-delivery';
export const LOOPBACK_HOST = '127.0.0.1';

/** One stack uses ten consecutive ports, so that several stacks can run side by side. */
export function getPorts(basePort: number) {
  return {
    preview: basePort,
    auth: basePort + 1,
    firestore: basePort + 2,
    functions: basePort + 3,
    firestoreWebSocket: basePort + 4,
    hub: basePort + 5,
    logging: basePort + 6,
    eventarc: basePort + 7,
    tasks: basePort + 8,
    inspector: basePort + 9,
  };
}

export function getFunctionsUrl(host: string, basePort: number): string {
  return `http://${host}:${getPorts(basePort).functions}/${PROJECT_ID}/${FUNCTIONS_REGION}`;
}
