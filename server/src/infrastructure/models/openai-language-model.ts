import { randomUUID } from 'node:crypto';
import type { ChatCompletionMessageParam } from 'openai/resources/chat/completions';
import { z } from 'zod';
import { sanitizeText } from '../database/sanitize-text.ts';
import type { Completion, LanguageModel, ModelMessage, ToolCall } from './language-model.ts';
import { convertToModelError, createOpenAiClient, type ModelEndpoint } from './openai-client.ts';

const toolInputSchema = z.record(z.string(), z.unknown());

const toolCallSchema = z.object({
  id: z.string().nullish(),
  function: z.object({ name: z.string(), arguments: z.unknown().optional() }),
});

// `finish_reason` is not read: some servers omit it, or report "stop" for a tool call.
const choiceSchema = z.object({
  message: z.object({ content: z.string().nullish(), tool_calls: z.array(toolCallSchema).nullish() }),
});

const responseSchema = z.object({ choices: z.tuple([choiceSchema], choiceSchema) });

function convertToMessageParam(message: ModelMessage): ChatCompletionMessageParam {
  if (message.role === 'tool') return { role: 'tool', tool_call_id: message.toolCallId, content: message.text };
  if (message.role !== 'assistant' || message.toolCalls.length === 0) {
    return { role: message.role, content: message.text };
  }
  return {
    role: 'assistant',
    content: message.text,
    // llama.cpp refuses invalid JSON in replayed arguments, and vLLM refuses an object.
    tool_calls: message.toolCalls.map(({ id, name, input }) => ({
      id,
      type: 'function',
      function: { name, arguments: JSON.stringify(input ?? {}) },
    })),
  };
}

/** The protocol specifies a JSON string, but some llama.cpp builds return an object. */
function parseToolInput(toolArguments: unknown): ToolCall['input'] {
  if (!toolArguments) return {};
  try {
    return toolInputSchema.parse(typeof toolArguments === 'string' ? JSON.parse(toolArguments) : toolArguments);
  } catch {
    return null;
  }
}

/** A chat template can supply the opening tag, and a truncated response lacks the closing one. */
function stripReasoning(content: string): string {
  const [answer = ''] = (content.split('</think>').at(-1) ?? '').split('<think>');
  return answer.trim();
}

function parseCompletion(response: unknown): Completion {
  const { content, tool_calls: toolCalls } = responseSchema.parse(response).choices[0].message;
  return {
    text: sanitizeText(stripReasoning(content ?? '')),
    toolCalls: (toolCalls ?? []).map(({ id, function: calledFunction }) => ({
      id: id?.length ? id : randomUUID(),
      name: calledFunction.name,
      input: parseToolInput(calledFunction.arguments),
    })),
  };
}

export function createOpenAiLanguageModel(endpoint: ModelEndpoint): LanguageModel {
  const client = createOpenAiClient(endpoint);
  return {
    name: endpoint.modelName,
    createCompletion: async ({ messages, tools, signal }) => {
      // No `tool_choice`, which Ollama lacks, and no streaming, whose tool call fragments differ between servers.
      const body = {
        model: endpoint.modelName,
        messages: messages.map(convertToMessageParam),
        ...(tools.length > 0 && { tools: tools.map((tool) => ({ type: 'function' as const, function: tool })) }),
      };
      try {
        return parseCompletion(await client.chat.completions.create(body, { signal }));
      } catch (error) {
        throw convertToModelError(error);
      }
    },
  };
}
