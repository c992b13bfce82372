import { type Insertable, type Selectable, type SelectQueryBuilder, sql, type Updateable } from 'kysely';
import type { Context } from '../../infrastructure/context.ts';
import { precompileColumns } from '../../infrastructure/database/precompile-columns.ts';
import type { DB, Tickets } from '../../infrastructure/database/schema.generated.ts';
import type { Attachment } from '../files/files.schemas.ts';
import type { Pause } from './sla-timer.ts';

export interface TicketRow extends Omit<Selectable<Tickets>, 'pauses' | 'attachments'> {
  pauses: Pause[];
  attachments: Attachment[];
  /** Whether the ticket is linked to a contact or a conversation. */
  isLinked: boolean;
  conversationId: string | null;
}

const linkColumns = precompileColumns([
  sql<boolean>`exists (select from ticket_links where ticket_id = tickets.id)`.as('isLinked'),
  sql<string | null>`(select conversation_id from ticket_links where ticket_id = tickets.id)`.as('conversationId'),
]);

function buildTicketQuery(context: Context): SelectQueryBuilder<DB, 'tickets', TicketRow> {
  return context.database
    .selectFrom('tickets')
    .selectAll()
    .select(linkColumns)
    .where('companyId', '=', context.companyId)
    .$castTo<TicketRow>();
}

export function findTicketRow(context: Context, ticketId: string): Promise<TicketRow | undefined> {
  return buildTicketQuery(context).where('id', '=', ticketId).executeTakeFirst();
}

export function findTicketForUpdate(context: Context, ticketId: string): Promise<TicketRow | undefined> {
  return buildTicketQuery(context).where('id', '=', ticketId).forNoKeyUpdate().executeTakeFirst();
}

/** Locks in id order, which prevents a deadlock between overlapping requests. */
export function selectTicketsForUpdate(context: Context, ticketIds: string[]): Promise<TicketRow[]> {
  return buildTicketQuery(context)
    .where(sql<boolean>`id = any(${ticketIds})`)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

export function selectOpenTicketsForUpdate(context: Context, assigneeId: string): Promise<TicketRow[]> {
  return buildTicketQuery(context)
    .where('assigneeId', '=', assigneeId)
    .where(sql<boolean>`status not in ('resolved', 'closed')`)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

export async function selectRunningTicketIds(context: Context): Promise<string[]> {
  const tickets = await context.database
    .selectFrom('tickets')
    .select('id')
    .where('companyId', '=', context.companyId)
    .where(sql<boolean>`status in ('new', 'in_progress')`)
    .execute();
  return tickets.map(({ id }) => id);
}

/** The counter's row stays locked until the commit, so the numbers have no gaps. */
export async function allocateTicketNumber(context: Context): Promise<number> {
  const { lastNumber } = await context.database
    .insertInto('ticketCounters')
    .values({ companyId: context.companyId, lastNumber: 1 })
    .onConflict((conflict) =>
      conflict.column('companyId').doUpdateSet({ lastNumber: sql`ticket_counters.last_number + 1` }),
    )
    .returning('lastNumber')
    .executeTakeFirstOrThrow();
  return lastNumber;
}

export async function insertTicket(context: Context, values: Omit<Insertable<Tickets>, 'companyId'>): Promise<void> {
  await context.database
    .insertInto('tickets')
    .values({ ...values, companyId: context.companyId })
    .execute();
}

export function updateTicketRow(context: Context, ticketId: string, values: Updateable<Tickets>): Promise<TicketRow> {
  return context.database
    .updateTable('tickets')
    .set(values)
    .where('companyId', '=', context.companyId)
    .where('id', '=', ticketId)
    .returningAll()
    .returning(linkColumns)
    .$castTo<TicketRow>()
    .executeTakeFirstOrThrow();
}

export function selectDuplicates(context: Context, originalTicketId: string): Promise<TicketRow[]> {
  return buildTicketQuery(context).where('duplicateOfId', '=', originalTicketId).orderBy('number').execute();
}

export async function moveDuplicates(context: Context, fromTicketId: string, toTicketId: string): Promise<void> {
  await context.database
    .updateTable('tickets')
    .set({ duplicateOfId: toTicketId })
    .where('companyId', '=', context.companyId)
    .where('duplicateOfId', '=', fromTicketId)
    .execute();
}
