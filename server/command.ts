/** A failure that the operator can correct. Its message is printed without a stack trace. */
export class CommandError extends Error {
  override name = 'CommandError';
}

/** Runs the body of an entry point, and exits with status 1 when it fails. */
export function runCommand(command: () => Promise<void>): void {
  command().catch((error: unknown) => {
    console.error(error instanceof CommandError ? error.message : error);
    process.exit(1);
  });
}

/** Calls `shutDown` on the first SIGINT or SIGTERM. npm forwards a Ctrl-C, so it arrives twice. */
export function registerShutdown(shutDown: () => Promise<void>): void {
  const signalReceived = new Promise((resolve) => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
  runCommand(() => signalReceived.then(shutDown));
}
