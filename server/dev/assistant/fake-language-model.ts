import { randomUUID } from 'node:crypto';
import type { Completion, CompletionRequest, LanguageModel } from '../../src/infrastructure/models/language-model.ts';
import type { ChatParameters, WritingMaterial, WritingParameters } from '../../src/modules/assistant/prompts.ts';
import { formatHelp, formatToolOutput, type ToolOutput } from './answer-format.ts';
import { INTENTS } from './intents.ts';
import { generateWriting } from './writing-rules.ts';

function callTool(name: string, input: Record<string, unknown>): Completion {
  return { text: '', toolCalls: [{ id: randomUUID(), name, input }] };
}

/** Calls the tool of the first intent that matches the question, then describes that tool's output. */
function continueChat({ messages, tools }: CompletionRequest, parameters: ChatParameters): Completion {
  const question = messages.findLast(({ role }) => role === 'user')?.text ?? '';
  const intents = INTENTS.filter(({ toolName }) => tools.some(({ name }) => name === toolName));
  const intent = intents.find(({ pattern }) => pattern.test(question));
  if (!intent) return { text: formatHelp(intents, parameters.language), toolCalls: [] };

  const [callMessage, lastMessage] = messages.slice(-2);
  const lastCall = callMessage?.role === 'assistant' ? callMessage.toolCalls[0] : undefined;
  if (!lastCall || !lastMessage) {
    const groups = intent.pattern.exec(question)?.groups ?? {};
    return callTool(intent.toolName, intent.buildInput({ question, groups, now: parameters }));
  }

  const output = JSON.parse(lastMessage.text) as ToolOutput;
  const isFirstCall = messages.filter(({ role }) => role === 'tool').length === 1;
  const nextCall = isFirstCall ? intent.findSecondCall?.(output, { ...lastCall.input }) : undefined;
  if (nextCall) return callTool(nextCall.toolName, nextCall.input);
  return { text: formatToolOutput(lastCall.name, output, parameters.language), toolCalls: [] };
}

/** Rule-based. It reads only what a real model receives, and works through the same tools. */
export const fakeLanguageModel: LanguageModel = {
  name: 'Demo answers',
  createCompletion: (request) => {
    const [systemMessage, materialMessage] = request.messages;
    const parameters = JSON.parse(systemMessage?.text.split('\n').at(-1) ?? '') as ChatParameters | WritingParameters;
    if (parameters.task === 'chat') return Promise.resolve(continueChat(request, parameters));

    const material = JSON.parse(materialMessage?.text ?? '') as WritingMaterial;
    return Promise.resolve({ text: generateWriting(parameters, material), toolCalls: [] });
  },
};
