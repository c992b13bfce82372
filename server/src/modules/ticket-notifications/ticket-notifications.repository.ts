import { sql } from 'kysely';
import type { Context } from '../../infrastructure/context.ts';
import { type Placeholders, PreparedQuery } from '../../infrastructure/database/prepared-query.ts';
import type { NotificationReference } from '../notifications/notifications.repository.ts';
import type { TicketComment } from '../ticket-comments/ticket-comments.schemas.ts';

const readersQuery = new PreparedQuery(
  (context, comment: Placeholders<{ ticketId: string; sequence: number }>, visibility: TicketComment['visibility']) =>
    context.database
      .selectFrom('ticketReads')
      .select('memberId')
      .where('companyId', '=', context.companyId)
      .where('ticketId', '=', comment.ticketId)
      .where(visibility === 'internal' ? 'lastReadInternalSequence' : 'lastReadPublicSequence', '>=', comment.sequence),
);

export async function selectCommentReaderIds(
  context: Context,
  { ticketId, sequence, visibility }: TicketComment,
): Promise<string[]> {
  const readers = await readersQuery.execute(context, { ticketId, sequence }, visibility);
  return readers.map(({ memberId }) => memberId);
}

const unmanagedDelete = new PreparedQuery(
  (
    context,
    { memberId, ticketId }: Placeholders<{ memberId: string; ticketId?: string }>,
  ) => sql<NotificationReference>`
    delete from notifications using tickets, members
    where notifications.company_id = ${context.companyId} and notifications.member_id = ${memberId}
      and ${ticketId ? sql`tickets.id = ${ticketId}` : sql`true`}
      and tickets.id = notifications.entity_id and members.id = notifications.member_id
      and members.role < 'manager' and tickets.assignee_id is distinct from members.id
      and (
        (
          tickets.raised_by is distinct from members.id
          and (members.role < 'agent' or not exists (select from ticket_links where ticket_id = tickets.id))
        )
        or exists (select from ticket_comments where id = notifications.source_id and visibility = 'internal')
      )
    returning notifications.id, notifications.member_id
  `,
);

/** Of the tickets that the member cannot manage, keeps only the public notifications of those that they can view. */
export function deleteUnmanagedTicketNotifications(
  context: Context,
  memberId: string,
  ticketId: string | undefined,
): Promise<NotificationReference[]> {
  return unmanagedDelete.execute(context, { memberId, ticketId });
}
