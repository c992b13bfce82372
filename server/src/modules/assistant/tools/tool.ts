import { z } from 'zod';
import { sanitizeText } from '../../../infrastructure/database/sanitize-text.ts';
import type { MemberRole } from '../../../infrastructure/database/schema.generated.ts';
import { parseInput } from '../../../infrastructure/http/api-error.ts';
import type { ToolDefinition } from '../../../infrastructure/models/language-model.ts';
import { getLocalClockTime, getLocalDate } from '../../shifts/company-days.ts';
import type { NewAssistantMessage } from '../assistant.schemas.ts';
import type { Card } from '../cards.schemas.ts';
import type { ModelContext } from '../define-model-route.ts';
import type { ProposedAction } from '../proposals.schemas.ts';

const MAX_LIST_LENGTH = 8;

/** A list tool selects this many records. The extra one shows that more exist. */
export const LIST_QUERY_LIMIT = MAX_LIST_LENGTH + 1;

// A pipe publishes only its input, which keeps zod's long patterns out of the prompt and of llama.cpp's grammar.
export const dateInputSchema = z.string().describe('YYYY-MM-DD').pipe(z.iso.date().startsWith('2'));
export const timeInputSchema = z.string().describe('HH:mm, 24-hour').pipe(z.iso.time());

export type ToolContext = ModelContext & { timeZone: string; question: NewAssistantMessage };

export interface ToolResult {
  /** What the model receives, as JSON. */
  output: object;
  cards?: Card[];
  action?: ProposedAction;
  /** The contacts and colleagues that appear in the result. */
  subjectIds?: string[];
}

/** No tool writes. A proposal tool returns an `action`, which the member confirms in a separate request. */
export interface Tool {
  definition: ToolDefinition;
  minimumRole: MemberRole;
  execute: (context: ToolContext, input: unknown) => Promise<ToolResult>;
}

interface ToolOptions<TInput> extends Omit<ToolDefinition, 'parameters'> {
  minimumRole: MemberRole;
  inputSchema: z.ZodType<TInput>;
  execute: (context: ToolContext, input: TInput) => Promise<ToolResult>;
}

export function defineTool<TInput>({
  name,
  description,
  minimumRole,
  inputSchema,
  execute,
}: ToolOptions<TInput>): Tool {
  const parameters = { ...z.toJSONSchema(inputSchema, { io: 'input', target: 'openapi-3.0' }) };
  return {
    definition: { name, description, parameters },
    minimumRole,
    execute: (context, input) => execute(context, parseInput(inputSchema, input)),
  };
}

/** Accepts a model's text that PostgreSQL can store and that passes `schema`. */
export function createTextInputSchema(schema: z.ZodType<string, string>): z.ZodType<string, string> {
  return z
    .string()
    .transform((text) => sanitizeText(text))
    .pipe(schema);
}

export function formatLocalTime({ timeZone }: ToolContext, time: Date): string {
  return `${getLocalDate(timeZone, time)} ${getLocalClockTime(timeZone, time)}`;
}

export interface ListEntry {
  output: object;
  card: Card;
  subjectId?: string | null;
}

export function buildListResult(entries: ListEntry[]): ToolResult {
  const listedEntries = entries.slice(0, MAX_LIST_LENGTH);
  return {
    output: { items: listedEntries.map(({ output }) => output), hasMore: entries.length > MAX_LIST_LENGTH },
    cards: listedEntries.map(({ card }) => card),
    subjectIds: listedEntries.flatMap(({ subjectId }) => subjectId ?? []),
  };
}
