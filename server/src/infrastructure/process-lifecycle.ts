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

export function registerShutdownHandler(stop: () => Promise<void>): void {
  let isStopping = false;

  function handleSignal(): void {
    if (isStopping) return;
    isStopping = true;
    setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS).unref();
    void runEntryPoint(stop).then(() => process.exit(0));
  }

  process.on('SIGINT', handleSignal);
  process.on('SIGTERM', handleSignal);
}
