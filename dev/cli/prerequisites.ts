import { createServer } from 'node:net';

import which from 'which';

import { UsageError } from './runMain';

const PREREQUISITES = {
  java: 'Install Java 17 or later; the Firestore emulator needs it.',
  firebase: 'Install the Firebase CLI: npm install --global firebase-tools',
};

export function checkPrerequisites(): void {
  for (const [command, advice] of Object.entries(PREREQUISITES)) {
    if (!which.sync(command, { nothrow: true })) {
      throw new UsageError(`"${command}" is not on PATH. ${advice}`);
    }
  }
}

function isPortFree(host: string, port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const server = createServer().once('error', () => resolve(false));
    server.listen(port, host, () => server.close(() => resolve(true)));
  });
}

export async function checkPorts(host: string, ports: Record<string, number>): Promise<void> {
  for (const [name, port] of Object.entries(ports)) {
    if (!(await isPortFree(host, port))) {
      throw new UsageError(
        `Port ${port} (${name}) is in use. Stop its process, or set DEV_BASE_PORT to the first of ten free ports.`,
      );
    }
  }
}
