import { randomUUID } from 'node:crypto';
import { addSeconds } from 'date-fns';
import type { RequestContext } from '../../infrastructure/context.ts';
import { ApiError } from '../../infrastructure/http/api-error.ts';
import { ContextOverflowError, ModelError } from '../../infrastructure/models/model-error.ts';
import { selectCurrentCompany } from '../companies/companies.repository.ts';
import { getLocalDate } from '../shifts/company-days.ts';
import { MAX_INPUT_LENGTH } from './assistant.schemas.ts';
import { deleteReservation, insertReservation, selectTotalCount, type UsageKey } from './usage.repository.ts';

// Clips have their own quota, so that a spoken question costs one request, like a typed one.
const DAILY_QUOTAS = {
  request: { maxCount: 50, errorCode: 'assistant_daily_limit_reached' },
  transcription: { maxCount: 150, errorCode: 'assistant_clip_limit_reached' },
} as const;

async function getUsageKey(context: RequestContext, kind: UsageKey['kind']): Promise<UsageKey> {
  const { timeZone } = await selectCurrentCompany(context);
  return { kind, date: getLocalDate(timeZone, context.clock.now()) };
}

export async function getRemainingRequestCount(context: RequestContext): Promise<number> {
  return DAILY_QUOTAS.request.maxCount - (await selectTotalCount(context, await getUsageKey(context, 'request')));
}

export function assertInputLength(text: string): void {
  if (text.length <= MAX_INPUT_LENGTH) return;
  throw new ApiError('assistant_input_too_long', `text: expected at most ${MAX_INPUT_LENGTH} characters.`, {
    maxLength: MAX_INPUT_LENGTH,
  });
}

export function requireModelClient<TClient>(client: TClient | null): TClient {
  if (client === null) throw new ApiError('assistant_not_configured', 'The address of the model server is not set.');
  return client;
}

/** Reserves one unit of the actor's daily quota, and uses it if `callModel` succeeds. After a crash it expires. */
export async function runWithinQuota<TResult>(
  context: RequestContext,
  kind: UsageKey['kind'],
  callModel: () => Promise<TResult>,
): Promise<TResult> {
  const { maxCount, errorCode } = DAILY_QUOTAS[kind];
  const key = await getUsageKey(context, kind);
  const expiresAt = addSeconds(context.clock.now(), context.config.MODEL_TIMEOUT_SECONDS);
  const reservation = { id: randomUUID(), expiresAt };
  if (!(await insertReservation(context, key, reservation, maxCount))) {
    throw new ApiError(errorCode, `The ${kind} count for ${key.date} has reached ${maxCount}.`, { maxCount });
  }

  try {
    const result = await callModel();
    await deleteReservation(context, key, reservation, { isUsed: true });
    return result;
  } catch (error) {
    await deleteReservation(context, key, reservation, { isUsed: false });
    if (!(error instanceof ModelError)) throw error;
    context.logger.warn({ kind, reason: error.message }, 'Model request failed');
    const isOverflow = error instanceof ContextOverflowError;
    throw new ApiError(isOverflow ? 'assistant_context_exceeded' : 'assistant_unavailable', error.message);
  }
}
