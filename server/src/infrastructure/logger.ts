import { type DestinationStream, type Logger, pino } from 'pino';
import type { Config } from './config.ts';

/** Keeps only the fields that never hold user data: a pg error's `detail`, for one, quotes the row. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { message: String(error) };
  return { type: error.name, message: error.message, stack: error.stack };
}

/** Drops the lines that cannot be written. With pino's own destination, a full disk would end the process. */
function getStandardOutput(): DestinationStream {
  return process.stdout.on('error', () => undefined);
}

export function createLogger(config: Config, destination = getStandardOutput()): Logger {
  return pino({ level: config.LOG_LEVEL, serializers: { err: serializeError } }, destination);
}
