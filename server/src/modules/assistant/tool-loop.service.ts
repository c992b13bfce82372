import { isDeepStrictEqual } from 'node:util';
import { sanitizeText } from '../../infrastructure/database/sanitize-text.ts';
import { ApiError } from '../../infrastructure/http/api-error.ts';
import type { LanguageModel, ModelMessage, ToolCall } from '../../infrastructure/models/language-model.ts';
import { ModelError } from '../../infrastructure/models/model-error.ts';
import { selectCurrentCompany } from '../companies/companies.repository.ts';
import { hasRole } from '../members/members.policy.ts';
import { addDaysToDate, getLocalClockTime, getLocalDate, listDates } from '../shifts/company-days.ts';
import { MAX_INPUT_LENGTH, type NewAssistantMessage } from './assistant.schemas.ts';
import type { Card } from './cards.schemas.ts';
import type { ModelContext } from './define-model-route.ts';
import { selectErasedMemberIds } from './erasure.repository.ts';
import type { MessageRow } from './history.repository.ts';
import { buildSystemMessage } from './prompts.ts';
import type { ProposedAction } from './proposals.schemas.ts';
import { customerTools } from './tools/customer.tools.ts';
import { proposalTools } from './tools/proposal.tools.ts';
import type { Tool, ToolContext, ToolResult } from './tools/tool.ts';
import { workTools } from './tools/work.tools.ts';

const MAX_ROUND_COUNT = 6;
const MAX_CALLS_PER_ROUND = 5;
const MAX_HISTORY_TEXT_LENGTH = 1000;

const ALL_TOOLS = [...workTools, ...customerTools, ...proposalTools];
const weekdayFormat = new Intl.DateTimeFormat('en', { weekday: 'long', timeZone: 'UTC' });

export interface Answer {
  text: string;
  cards: Card[];
  actions: ProposedAction[];
  subjectIds: string[];
}

function buildChatSystemMessage({ actor, clock, question, timeZone }: ToolContext, companyName: string): ModelMessage {
  const today = getLocalDate(timeZone, clock.now());
  const dates = listDates({ fromDate: today, toDate: addDaysToDate(today, 7) });
  return buildSystemMessage({
    task: 'chat',
    language: question.language,
    memberName: actor.name,
    companyName,
    today,
    time: getLocalClockTime(timeZone, clock.now()),
    nextDays: dates.map((date) => `${weekdayFormat.format(new Date(date))} ${date}`),
  });
}

function convertToModelMessage(message: MessageRow): ModelMessage {
  const text = sanitizeText(message.text, MAX_HISTORY_TEXT_LENGTH);
  return message.role === 'user' ? { role: 'user', text } : { role: 'assistant', text, toolCalls: [] };
}

/** A refusal becomes the tool's output, so that the model can correct its call or ask the member. */
async function executeToolCall(context: ToolContext, tools: Tool[], { name, input }: ToolCall): Promise<ToolResult> {
  const tool = tools.find(({ definition }) => definition.name === name);
  if (!tool) return { output: { error: 'forbidden', message: 'This member has no tool with that name.' } };
  try {
    return await tool.execute(context, input);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return { output: { error: error.code, message: error.message } };
  }
}

function removeDuplicates<TValue>(values: TValue[]): TValue[] {
  return values.filter((value, index) => values.findIndex((other) => isDeepStrictEqual(other, value)) === index);
}

/** Beside a draft, the list in which the model looked up the customer is omitted. */
function listCards(results: ToolResult[]): Card[] {
  const cards = removeDuplicates(results.flatMap((result) => result.cards ?? []));
  const hasDraft = cards.some(({ type }) => type === 'draft');
  return hasDraft ? cards.filter(({ type }) => type !== 'waiting_customer' && type !== 'contact') : cards;
}

function buildAnswer(text: string, results: ToolResult[], history: MessageRow[], erasedMemberIds: string[]): Answer {
  const cards = listCards(results);
  const actions = removeDuplicates(results.flatMap((result) => result.action ?? []));
  if (text === '' && cards.length + actions.length === 0) throw new ModelError('The completion is empty.');

  // The text can repeat anything in the history, so the answer inherits its subjects.
  const subjectIds = [...results, ...history]
    .flatMap((source) => source.subjectIds ?? [])
    .filter((id) => !erasedMemberIds.includes(id));
  return { text: sanitizeText(text, MAX_INPUT_LENGTH), cards, actions, subjectIds };
}

/** Alternates between the model and the tools that the actor's role allows, until the model calls none. */
export async function generateAnswer(
  context: ModelContext,
  model: LanguageModel,
  history: MessageRow[],
  question: NewAssistantMessage,
): Promise<Answer> {
  const company = await selectCurrentCompany(context);
  // A ticket can outlive its raiser. Only an erasure during the request may invalidate the answer.
  const erasedMemberIds = await selectErasedMemberIds(context);
  const toolContext = { ...context, timeZone: company.timeZone, question };
  const tools = ALL_TOOLS.filter(({ minimumRole }) => hasRole(context.actor, minimumRole));
  const definitions = tools.map(({ definition }) => definition);
  const results: ToolResult[] = [];
  const messages: ModelMessage[] = [
    buildChatSystemMessage(toolContext, company.name),
    ...history.map(convertToModelMessage),
    { role: 'user', text: question.text },
  ];

  for (let roundIndex = 0; roundIndex < MAX_ROUND_COUNT; roundIndex += 1) {
    const completion = await model.createCompletion({ messages, tools: definitions, signal: context.signal });
    const toolCalls = completion.toolCalls.slice(0, MAX_CALLS_PER_ROUND);
    if (toolCalls.length === 0) return buildAnswer(completion.text, results, history, erasedMemberIds);

    messages.push({ role: 'assistant', text: completion.text, toolCalls });
    for (const toolCall of toolCalls) {
      const result = await executeToolCall(toolContext, tools, toolCall);
      results.push(result);
      messages.push({ role: 'tool', toolCallId: toolCall.id, text: JSON.stringify(result.output) });
    }
  }
  throw new ModelError(`The model was still calling tools after ${MAX_ROUND_COUNT} rounds.`);
}
