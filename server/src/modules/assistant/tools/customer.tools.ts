import { z } from 'zod';
import { typedTextSchema } from '../../../infrastructure/http/common.schemas.ts';
import { createPageSchema } from '../../../infrastructure/http/pagination.ts';
import { selectMatchingContacts } from '../../contacts/contact-list.repository.ts';
import { selectConversationPage } from '../../conversations/conversation-list.repository.ts';
import { conversationSchema } from '../../conversations/conversations.schemas.ts';
import { getConversationRow } from '../../conversations/conversations.service.ts';
import { selectOwnFollowUps } from '../../conversations/own-follow-ups.repository.ts';
import { generateText } from '../writing.service.ts';
import { contactInputSchema, resolveConversation } from './name-resolution.service.ts';
import { buildListResult, createTextInputSchema, defineTool, formatLocalTime, LIST_QUERY_LIMIT } from './tool.ts';

const waitingPageSchema = createPageSchema(
  conversationSchema
    .pick({ id: true, contactId: true, contactName: true, channel: true })
    .extend({ waitingSince: z.coerce.date() }),
);

const listFollowUpsTool = defineTool({
  name: 'list_follow_ups',
  description: "The member's follow-ups with customers, earliest first.",
  minimumRole: 'agent',
  inputSchema: z.object({}),
  execute: async (context) => {
    const followUps = [
      ...(await selectOwnFollowUps(context, 'due', LIST_QUERY_LIMIT)),
      ...(await selectOwnFollowUps(context, 'pending', LIST_QUERY_LIMIT)),
    ];
    const entries = followUps.slice(0, LIST_QUERY_LIMIT).map(async ({ followUpAt, ...followUp }) => {
      const { channel } = await getConversationRow(context, followUp.conversationId);
      const isDue = followUpAt <= context.clock.now();
      return {
        output: { name: followUp.contactName, dueAt: formatLocalTime(context, followUpAt), isDue },
        card: { type: 'follow_up' as const, ...followUp, channel, dueAt: followUpAt.toISOString() },
        subjectId: followUp.contactId,
      };
    });
    return buildListResult(await Promise.all(entries));
  },
});

const listWaitingCustomersTool = defineTool({
  name: 'list_waiting_customers',
  description: 'Customers who await a reply, longest waiting first: those assigned to the member, or all.',
  minimumRole: 'agent',
  inputSchema: z.object({ filter: z.enum(['mine', 'all']) }),
  execute: async (context, { filter }) => {
    const page = await selectConversationPage(context, { filter, sort: 'longest_waiting', limit: LIST_QUERY_LIMIT });
    return buildListResult(
      waitingPageSchema.parse(JSON.parse(page.bytes.toString())).items.map(({ id, waitingSince, ...conversation }) => ({
        output: { name: conversation.contactName, waitingSince: formatLocalTime(context, waitingSince) },
        card: { type: 'waiting_customer', conversationId: id, ...conversation },
        subjectId: conversation.contactId,
      })),
    );
  },
});

const findContactsTool = defineTool({
  name: 'find_contacts',
  description: 'Customers and leads, with their phone and email.',
  minimumRole: 'agent',
  inputSchema: z.object({ search: contactInputSchema }),
  execute: async (context, { search }) => {
    const contacts = await selectMatchingContacts(context, search, LIST_QUERY_LIMIT);
    return buildListResult(
      contacts.map(({ id, name, org, phone, email, stage }) => ({
        output: { name, org, phone, email, stage },
        card: { type: 'contact', id, name, detail: org ?? email ?? phone },
        subjectId: id,
      })),
    );
  },
});

/**
 * The model that calls tools has seen proposed notes, other customers and names that customers chose. Only the
 * member's own words pass from it into a draft: `guidance` if it quotes `questionText`, or else `questionText`.
 */
function getTrustedGuidance(guidance: string, questionText: string): string {
  return questionText.toLowerCase().includes(guidance.toLowerCase()) ? guidance : questionText;
}

const draftReplyTool = defineTool({
  name: 'draft_reply',
  description:
    "Drafts a reply to a customer's latest conversation. guidance quotes, word for word, what it should say.",
  minimumRole: 'agent',
  inputSchema: z.object({ contact: contactInputSchema, guidance: createTextInputSchema(typedTextSchema).nullish() }),
  execute: async (context, { contact, guidance }) => {
    const conversation = await resolveConversation(context, contact);
    const text = await generateText(context, conversation.conversationId, {
      task: { type: 'draft' },
      language: context.question.language,
      guidance: guidance ? getTrustedGuidance(guidance, context.question.text) : undefined,
    });
    return {
      // The draft derives from the customer's messages, so the model that can call tools never receives it.
      output: { name: conversation.contactName, status: 'The draft is shown to the member. It has not been sent.' },
      cards: [{ type: 'draft', ...conversation, text }],
      subjectIds: [conversation.contactId],
    };
  },
});

export const customerTools = [listFollowUpsTool, listWaitingCustomersTool, findContactsTool, draftReplyTool];
