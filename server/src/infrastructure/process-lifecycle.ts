import { StartupError } from './startup-error.ts';

const SHUTDOWN_TIMEOUT_MS = 15_000;

export async function runEntryPoint(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  }
}

function exitAfterTimeout(): never {
  console.error(`Requests or jobs were still running ${SHUTDOWN_TIMEOUT_MS} ms after the shutdown began.`);
  process.exit(1);
}

/** Calls `shutDown` on the first SIGINT or SIGTERM, then ends the process. */
export function registerShutdownHandler(shutDown: () => Promise<void>): void {
  let isStopping = false;

  function handleSignal(): void {
    if (isStopping) return;
    isStopping = true;
    setTimeout(exitAfterTimeout, SHUTDOWN_TIMEOUT_MS).unref();
    void runEntryPoint(shutDown).then(() => process.exit(0));
  }

  process.on('SIGINT', handleSignal);
  process.on('SIGTERM', handleSignal);
}
