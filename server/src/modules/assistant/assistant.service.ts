import { randomUUID } from 'node:crypto';
import { subMinutes } from 'date-fns';
import type { MemberScope, RequestContext } from '../../infrastructure/context.ts';
import { deferAdvisoryLock } from '../../infrastructure/database/advisory-lock.repository.ts';
import { runInTransaction } from '../../infrastructure/database/transaction.ts';
import { ApiError, requireRecord } from '../../infrastructure/http/api-error.ts';
import { emitHistoryChanged } from './assistant.events.ts';
import {
  type AssistantStatus,
  type Exchange,
  MAX_CLIP_DURATION_SEC,
  MAX_INPUT_LENGTH,
  type NewAssistantMessage,
} from './assistant.schemas.ts';
import type { ModelContext } from './define-model-route.ts';
import { lockUnerasedSubjects } from './erasure.repository.ts';
import {
  deleteOwnMessages,
  findExchange,
  insertMessages,
  type MessageRow,
  selectHistoryPage,
} from './history.repository.ts';
import { insertProposals } from './proposals.repository.ts';
import { type Answer, generateAnswer } from './tool-loop.service.ts';
import { assertInputLength, getRemainingRequestCount, requireModelClient, runWithinQuota } from './usage.service.ts';

const PROMPT_HISTORY_MESSAGE_COUNT = 6;
const PROMPT_HISTORY_MINUTES = 60;

export async function getAssistantStatus(context: RequestContext): Promise<AssistantStatus> {
  return {
    modelName: context.languageModel?.name ?? null,
    canTranscribe: context.speechRecognizer !== null,
    remainingRequestCount: await getRemainingRequestCount(context),
    maxInputLength: MAX_INPUT_LENGTH,
    maxClipDurationSec: MAX_CLIP_DURATION_SEC,
  };
}

/** Returns the messages that the model receives before a question, oldest first. */
async function listPromptHistory(context: RequestContext): Promise<MessageRow[]> {
  const { items } = await selectHistoryPage(context, { limit: PROMPT_HISTORY_MESSAGE_COUNT });
  const earliestTime = subMinutes(context.clock.now(), PROMPT_HISTORY_MINUTES);
  return items.filter(({ createdAt }) => createdAt >= earliestTime).reverse();
}

async function storeExchange(
  context: RequestContext,
  question: NewAssistantMessage,
  answer: Answer,
): Promise<Exchange> {
  // A concurrent attempt with the same id may have been answered first.
  deferAdvisoryLock(context, `exchange:${question.id}`);
  const storedExchange = await findExchange(context, question.id);
  if (storedExchange) return storedExchange;

  const { text, cards, actions } = answer;
  const subjectIds = [...new Set([context.actor.id, ...answer.subjectIds])];
  if ((await lockUnerasedSubjects(context, subjectIds)) < subjectIds.length) {
    throw new ApiError('assistant_unavailable', 'A contact or member in the answer was erased during the request.');
  }

  const answerId = randomUUID();
  const sharedValues = { exchangeId: question.id, createdAt: context.clock.now() };
  await insertMessages(context, [
    { ...sharedValues, id: question.id, role: 'user', text: question.text, isDictated: question.isDictated },
    { ...sharedValues, id: answerId, role: 'assistant', text, cards: JSON.stringify(cards), subjectIds },
  ]);
  if (actions.length > 0) await insertProposals(context, answerId, actions);
  emitHistoryChanged(context, context.actor.id);
  return requireRecord(await findExchange(context, question.id), 'Exchange');
}

/** Stores the question only together with its answer, so a failed or cancelled request leaves nothing. */
export async function answerQuestion(context: ModelContext, question: NewAssistantMessage): Promise<Exchange> {
  assertInputLength(question.text);
  const model = requireModelClient(context.languageModel);
  const storedExchange = await findExchange(context, question.id);
  if (storedExchange) return storedExchange;

  return runWithinQuota(context, 'request', async () => {
    const answer = await generateAnswer(context, model, await listPromptHistory(context), question);
    const { companyId, actor, userId, sessionId } = context;
    const scope: MemberScope = { companyId, actor, userId, sessionId };
    return runInTransaction(context, scope, (transaction) => storeExchange(transaction, question, answer));
  });
}

export async function clearHistory(context: RequestContext): Promise<void> {
  await deleteOwnMessages(context);
  emitHistoryChanged(context, context.actor.id);
}
