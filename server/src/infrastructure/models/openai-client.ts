import OpenAI, { APIError } from 'openai';
import { ZodError } from 'zod';
import { ContextOverflowError, ModelError } from './model-error.ts';

export interface ModelEndpoint {
  url: string;
  modelName: string;
  apiKey: string | undefined;
}

/** Passes the address and every credential, because the SDK would otherwise read them from OPENAI_* variables. */
export function createOpenAiClient({ url, apiKey }: ModelEndpoint): OpenAI {
  return new OpenAI({
    baseURL: url,
    // The SDK requires a key. A server without authentication ignores it.
    apiKey: apiKey ?? 'none',
    adminAPIKey: null,
    organization: null,
    project: null,
    // A member is waiting, and can repeat a failed request at no cost.
    maxRetries: 0,
    logLevel: 'off',
  });
}

/** Drops the server's own message, which can quote the prompt. */
export function convertToModelError(error: unknown): ModelError {
  if (error instanceof ZodError || error instanceof SyntaxError) {
    return new ModelError('The response body does not follow the OpenAI protocol.');
  }
  if (!(error instanceof APIError) || error.status === undefined) {
    return new ModelError('The request ended without a response: connection failure, timeout or cancellation.');
  }
  return error.type === 'exceed_context_size_error'
    ? new ContextOverflowError('The prompt exceeds the context size.')
    : new ModelError(`The server returned HTTP ${String(error.status)}.`);
}
