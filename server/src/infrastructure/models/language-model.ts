export interface ToolCall {
  id: string;
  name: string;
  /** Unvalidated. Null when the model's arguments were not a JSON object. */
  input: Record<string, unknown> | null;
}

export interface ToolDefinition {
  name: string;
  description: string;
  /** A JSON Schema. */
  parameters: Record<string, unknown>;
}

export interface Completion {
  text: string;
  toolCalls: ToolCall[];
}

export type ModelMessage =
  | { role: 'system' | 'user'; text: string }
  | ({ role: 'assistant' } & Completion)
  | { role: 'tool'; toolCallId: string; text: string };

export interface CompletionRequest {
  messages: ModelMessage[];
  tools: ToolDefinition[];
  signal: AbortSignal;
}

export interface LanguageModel {
  /** Shown to members. */
  name: string;
  /** Rejects with a `ModelError`. */
  createCompletion: (request: CompletionRequest) => Promise<Completion>;
}
