import { MODEL_TIMEOUT_MS } from '@/domains/assistant/assistant.service';
import {
  type AssistantMessage,
  type AssistantProposal,
  clearAssistantHistory,
  confirmProposal,
  dismissProposal,
  listAssistantMessages,
  sendAssistantMessage,
} from '@/infrastructure/api/generated';
import { zAssistantMessage } from '@/infrastructure/api/generated/zod.gen';
import { runMutation, updateQuery } from '@/infrastructure/cache/optimistic-mutation';
import { definePaginatedQuery, joinPages } from '@/infrastructure/cache/paginated-query';
import { getPreferredLanguage } from '@/infrastructure/i18n/i18n';

const ASSISTANT_RESOURCE = { resource: 'assistant' } as const;
const DECISION_REQUESTS = { confirmed: confirmProposal, dismissed: dismissProposal };

export type ProposalDecision = keyof typeof DECISION_REQUESTS;

export const historyQuery = definePaginatedQuery<AssistantMessage>({
  key: 'assistant-history',
  dependsOn: [ASSISTANT_RESOURCE],
  fetchPage: (query) => listAssistantMessages({ query }),
  persistItemSchema: zAssistantMessage,
});

/** Resolves to the answer once the exchange is in the cached history. */
export async function askQuestion(
  { id, text, isDictated }: AssistantMessage,
  signal: AbortSignal,
): Promise<AssistantMessage> {
  const body = { id, text, isDictated, language: getPreferredLanguage() };
  const { question, answer } = await runMutation({
    request: sendAssistantMessage({ body, signal, timeout: MODEL_TIMEOUT_MS }),
    changes: ASSISTANT_RESOURCE,
  });
  const newPage = { items: [answer, question], nextCursor: null };
  const endUpdate = updateQuery(historyQuery, (page) => joinPages(newPage, page));
  endUpdate(true);
  return answer;
}

function replaceProposal(message: AssistantMessage, proposal: AssistantProposal): AssistantMessage {
  return { ...message, proposals: message.proposals.map((other) => (other.id === proposal.id ? proposal : other)) };
}

/** Not optimistic: a card must not say that something was done before it was. */
export async function decideProposal(proposalId: string, decision: ProposalDecision): Promise<void> {
  const proposal = await runMutation({
    request: DECISION_REQUESTS[decision]({ path: { proposalId } }),
    changes: ASSISTANT_RESOURCE,
  });
  const endUpdate = updateQuery(historyQuery, (page) => ({
    ...page,
    items: page.items.map((message) => replaceProposal(message, proposal)),
  }));
  endUpdate(true);
}

export async function clearHistory(): Promise<void> {
  await runMutation({
    request: clearAssistantHistory(),
    changes: ASSISTANT_RESOURCE,
    optimisticUpdates: [updateQuery(historyQuery, () => ({ items: [], nextCursor: null }))],
  });
}
