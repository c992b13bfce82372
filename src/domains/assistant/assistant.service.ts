import {
  type AssistantStatus,
  getAssistantStatus,
  runWritingTask,
  type WritingTask,
} from '@/infrastructure/api/generated';
import { zAssistantStatus } from '@/infrastructure/api/generated/zod.gen';
import { runMutation } from '@/infrastructure/cache/optimistic-mutation';
import type { Query } from '@/infrastructure/cache/query';
import { getPreferredLanguage } from '@/infrastructure/i18n/i18n';

/** Above the longest timeout that the server can be given, so that the server ends a slow request. */
export const MODEL_TIMEOUT_MS = 310_000;

export const assistantStatusQuery: Query<AssistantStatus> = {
  key: 'assistant-status',
  dependsOn: [{ resource: 'assistant' }],
  fetchData: () => getAssistantStatus(),
  persistSchema: zAssistantStatus,
};

export async function requestWriting(conversationId: string, task: WritingTask, signal: AbortSignal): Promise<string> {
  const body = { task, language: getPreferredLanguage() };
  const { text } = await runMutation({
    request: runWritingTask({ path: { conversationId }, body, signal, timeout: MODEL_TIMEOUT_MS }),
    changes: { resource: 'assistant' },
  });
  return text;
}
