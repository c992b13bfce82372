import { client } from './generated/client.gen.ts';
import type { ErrorCode } from './generated/index.ts';
import { zErrorResponse } from './generated/zod.gen.ts';

const REQUEST_TIMEOUT_MS = 15_000;

export function configureApiClient(baseUrl: string): void {
  client.setConfig({
    baseUrl,
    fetch: (request) => fetch(request, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) }),
  });
}

export function getServerUrl(): string {
  return client.getConfig().baseUrl ?? '';
}

/** Returns undefined for a network failure or a timeout. */
export function getErrorCode(error: unknown): ErrorCode | undefined {
  return zErrorResponse.safeParse(error).data?.code;
}
