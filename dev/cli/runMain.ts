/** Runs a script and exits with its result, since open SDK connections would keep Node running. */
export function runMain(main: () => Promise<number | void>): void {
  main().then(
    (exitCode) => process.exit(exitCode ?? 0),
    (error: unknown) => {
      console.error(error instanceof UsageError ? `\n${error.message}\n` : error);
      process.exit(1);
    },
  );
}

/** A failure that its message fully explains, printed without a stack trace. */
export class UsageError extends Error {}
