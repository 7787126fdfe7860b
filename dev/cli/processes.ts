import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { stripVTControlCharacters } from 'node:util';

import { UsageError } from './runMain';

const SHUTDOWN_TIMEOUT_MS = 20_000;

type Cleanup = () => Promise<unknown>;
const cleanups: Cleanup[] = [];

export function addCleanup(cleanup: Cleanup): void {
  cleanups.push(cleanup);
}

/** Runs `task` until it settles or a signal arrives, then every cleanup in reverse order. */
export async function runWithCleanup(task: () => Promise<number>): Promise<number> {
  const interruption = new Promise<number>((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve(130));
  });
  try {
    return await Promise.race([task(), interruption]);
  } finally {
    while (cleanups.length > 0) await cleanups.pop()?.().catch(console.error);
  }
}

interface ServiceOptions {
  command: string;
  args: string[];
  cwd: string;
  env?: Record<string, string>;
  logPath: string;
  /** Matches the output line that announces readiness. */
  readyPattern: RegExp;
  /** Matches the output lines that the terminal shows. All lines go to `logPath`. */
  echoPattern: RegExp;
}

/** Starts a server in its own process group and resolves when it is ready. */
export async function startService(options: ServiceOptions): Promise<{ exit: Promise<never> }> {
  const { command, args, cwd, env, logPath, readyPattern, echoPattern } = options;
  const child = spawn(command, args, {
    cwd,
    env: { ...process.env, ...env },
    detached: true,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const exitEvent = once(child, 'exit');
  const signalGroup = (signal: NodeJS.Signals) => child.pid && process.kill(-child.pid, signal);
  addCleanup(async () => {
    if (child.exitCode !== null || child.signalCode !== null) return;
    // The Firebase CLI stops its Java process only on a graceful signal.
    signalGroup('SIGINT');
    const killTimer = setTimeout(() => signalGroup('SIGKILL'), SHUTDOWN_TIMEOUT_MS);
    await exitEvent;
    clearTimeout(killTimer);
  });

  const log = createWriteStream(logPath);
  const ready = new Promise<void>((resolve) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (rawLine) => {
        const line = stripVTControlCharacters(rawLine);
        log.write(`${line}\n`);
        if (echoPattern.test(line)) console.log(line);
        if (readyPattern.test(line)) resolve();
      });
    }
  });
  const exit = exitEvent.then(() => {
    throw new UsageError(`${command} exited with code ${child.exitCode}. See ${logPath}`);
  });
  await Promise.race([ready, exit]);
  return { exit };
}
