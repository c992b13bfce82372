import { sanitizeText } from '../../infrastructure/database/sanitize-text.ts';
import { ModelError } from '../../infrastructure/models/model-error.ts';
import { getConversation } from '../conversations/conversations.service.ts';
import { listMessages } from '../messages/messages.service.ts';
import type { WritingRequest, WritingTask } from './assistant.schemas.ts';
import type { ModelContext } from './define-model-route.ts';
import { buildSystemMessage, type WritingMaterial } from './prompts.ts';
import { assertInputLength, requireModelClient, runWithinQuota } from './usage.service.ts';

const MAX_THREAD_MESSAGE_COUNT = 60;
const MAX_THREAD_LENGTH = 8000;
const MAX_THREAD_MESSAGE_LENGTH = 3000;

/** Returns the newest messages that fit in MAX_THREAD_LENGTH, oldest first. Notes are never read. */
async function listThreadMessages(context: ModelContext, conversationId: string): Promise<WritingMaterial['messages']> {
  const { items } = await listMessages(context, conversationId, { limit: MAX_THREAD_MESSAGE_COUNT });
  const messages: WritingMaterial['messages'] = [];
  let totalLength = 0;
  for (const { direction, body, attachments, deliveryState } of items) {
    const parts = [body, ...attachments.map(({ name }) => `[${name}]`)];
    const text = sanitizeText(parts.join(' ').trim(), MAX_THREAD_MESSAGE_LENGTH);
    if (text === '' || deliveryState === 'failed') continue;
    totalLength += text.length;
    if (totalLength > MAX_THREAD_LENGTH) break;
    messages.unshift({ from: direction === 'in' ? 'customer' : 'company', text });
  }
  return messages;
}

function isThreadRequired(task: WritingTask): boolean {
  return task.type === 'translate' ? task.target === 'customer' : task.type !== 'rewrite';
}

/** The model gets no tools here, so an instruction in a customer's message can neither read nor propose anything. */
export async function generateText(
  context: ModelContext,
  conversationId: string,
  { task, language, guidance }: WritingRequest & { guidance?: string },
): Promise<string> {
  const material: WritingMaterial = {
    customerName: (await getConversation(context, conversationId)).contactName,
    messages: isThreadRequired(task) ? await listThreadMessages(context, conversationId) : [],
    draft: 'text' in task ? task.text : undefined,
  };
  const systemMessage = buildSystemMessage({
    task: task.type,
    language,
    memberName: context.actor.name,
    guidance,
    style: 'style' in task ? task.style : undefined,
    target: 'target' in task ? task.target : undefined,
  });

  const { text } = await requireModelClient(context.languageModel).createCompletion({
    messages: [systemMessage, { role: 'user', text: JSON.stringify(material) }],
    tools: [],
    signal: context.signal,
  });
  if (text === '') throw new ModelError('The completion is empty.');
  return text;
}

export function runWritingTask(
  context: ModelContext,
  conversationId: string,
  request: WritingRequest,
): Promise<string> {
  if ('text' in request.task) assertInputLength(request.task.text);
  return runWithinQuota(context, 'request', () => generateText(context, conversationId, request));
}
