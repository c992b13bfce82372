import { uploadFiles } from '@/domains/attachments/uploads.service';
import { applyThreadMessage, defineThreadQuery, type ThreadQuery } from '@/domains/messaging/thread-query';
import {
  type CommentVisibility,
  createTicketComment,
  deleteTicketComment,
  listTicketComments,
  type TicketComment,
} from '@/infrastructure/api/generated';
import { zTicketComment } from '@/infrastructure/api/generated/zod.gen';
import { invalidateQueries } from '@/infrastructure/cache/query-registry';
import type { OutboxKind } from '@/infrastructure/outbox/outbox-entry';

export type CommentPayload = Pick<TicketComment, 'visibility' | 'body'>;

/** Each visibility is a thread with its own sequence. */
export function createCommentsQuery(ticketId: string, visibility: CommentVisibility): ThreadQuery<TicketComment> {
  return defineThreadQuery({
    key: `ticket-comments:${ticketId}:${visibility}`,
    dependsOn: [{ resource: 'ticket_comments', id: ticketId }],
    fetchPage: (pageQuery) => listTicketComments({ path: { ticketId }, query: { ...pageQuery, visibility } }),
    persistItemSchema: zTicketComment,
  });
}

function cacheComment(comment: TicketComment): void {
  applyThreadMessage(createCommentsQuery(comment.ticketId, comment.visibility), comment);
  invalidateQueries({ resource: 'ticket', id: comment.ticketId });
}

export const ticketCommentOutboxKind: OutboxKind<CommentPayload> = {
  name: 'ticket_comment',
  payloadSchema: zTicketComment.pick({ visibility: true, body: true }),
  sendEntry: async ({ id, threadId: ticketId, payload, files }) => {
    const body = { ...payload, id, storageKeys: await uploadFiles(files) };
    cacheComment((await createTicketComment({ path: { ticketId }, body })).data);
  },
};

export async function removeComment({ ticketId, id: commentId }: TicketComment): Promise<void> {
  cacheComment((await deleteTicketComment({ path: { ticketId, commentId } })).data);
}

/** Separate drafts keep an internal note from being sent as a public comment after a switch. */
export function getCommentDraftKey(ticketId: string, visibility: CommentVisibility): string {
  return `ticket-comment:${ticketId}:${visibility}`;
}
