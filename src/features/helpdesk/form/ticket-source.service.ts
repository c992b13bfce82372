import type { TicketSourceParams } from '@/domains/routes/route-params';
import {
  type Attachment,
  getContact,
  getConversation,
  getTicket,
  type LinkedCustomer,
  listMessages,
  type TicketReference,
} from '@/infrastructure/api/generated';
import type { Query } from '@/infrastructure/cache/query';
import type { TicketDraft } from './ticket-draft';

const MAX_SHAREABLE_FILE_COUNT = 10;

/** What a new ticket is raised from. */
export interface TicketSource {
  customer?: LinkedCustomer;
  previousTicket?: TicketReference;
  /** The conversation's latest files, of which the agent chooses those to copy. */
  shareableFiles?: Attachment[];
  defaultValues?: Partial<TicketDraft>;
}

/** Empty for a ticket that is raised from nothing. */
export function getSourceKey({
  conversationId,
  messageSequence,
  contactId,
  previousTicketId,
}: TicketSourceParams): string {
  return [conversationId, messageSequence, contactId, previousTicketId].filter(Boolean).join(':');
}

/** Proposes the chosen message with its files, or else the text of the customer's latest message. */
async function fetchConversationSource(conversationId: string, messageSequence?: number): Promise<TicketSource> {
  const path = { conversationId };
  const [{ data: conversation }, { data: messages }] = await Promise.all([
    getConversation({ path }),
    listMessages({ path, query: { maxSequence: messageSequence } }),
  ]);
  const { contactId, contactName, channel } = conversation;
  const chosenMessage = messageSequence ? messages.items[0] : undefined;
  const quotedMessage =
    chosenMessage ?? messages.items.find(({ direction, body }) => direction === 'in' && body !== '');

  return {
    customer: { contactId, contactName, conversationId, channel },
    shareableFiles: messages.items.flatMap(({ attachments }) => attachments).slice(0, MAX_SHAREABLE_FILE_COUNT),
    defaultValues: {
      excerpt: quotedMessage?.body ?? '',
      sharedStorageKeys: chosenMessage?.attachments.map(({ storageKey }) => storageKey) ?? [],
    },
  };
}

async function fetchSource(params: TicketSourceParams): Promise<TicketSource> {
  const { conversationId, messageSequence, contactId, previousTicketId } = params;
  if (conversationId) return fetchConversationSource(conversationId, messageSequence);
  if (contactId) {
    const { data: contact } = await getContact({ path: { contactId } });
    return { customer: { contactId: contact.id, contactName: contact.name, conversationId: null, channel: null } };
  }
  if (!previousTicketId) return {};

  const { data: previousTicket } = await getTicket({ path: { ticketId: previousTicketId } });
  const { title, categoryId, priority, link } = previousTicket;
  return { previousTicket, customer: link?.customer ?? undefined, defaultValues: { title, categoryId, priority } };
}

/** The form reads its default values once, so `routeKey` keeps it from starting with an earlier visit's excerpt. */
export function createTicketSourceQuery(params: TicketSourceParams, routeKey: string): Query<TicketSource> {
  return {
    key: `ticket-source:${routeKey}:${getSourceKey(params)}`,
    dependsOn: [],
    fetchData: async () => ({ data: await fetchSource(params) }),
  };
}
