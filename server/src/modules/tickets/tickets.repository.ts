import {
  type Insertable,
  type Selectable,
  type SelectQueryBuilder,
  sql,
  type Updateable,
  type UpdateQueryBuilder,
} from 'kysely';
import type { Context } from '../../infrastructure/context.ts';
import { precompileColumns } from '../../infrastructure/database/precompile-columns.ts';
import { type Placeholders, PreparedQuery, type QueryContext } from '../../infrastructure/database/prepared-query.ts';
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

type TicketUpdateInput = { ticketId: string } & Updateable<Tickets>;
type IndependentColumns = Partial<
  Pick<TicketRow, 'assigneeId' | 'lastActivityAt' | 'lastPublicSequence' | 'lastInternalSequence'>
>;

const linkColumns = precompileColumns([
  sql<boolean>`exists (select from ticket_links where ticket_id = tickets.id)`.as('isLinked'),
  sql<string | null>`(select conversation_id from ticket_links where ticket_id = tickets.id)`.as('conversationId'),
]);

function buildTicketQuery(context: QueryContext): SelectQueryBuilder<DB, 'tickets', TicketRow> {
  return context.database
    .selectFrom('tickets')
    .selectAll()
    .select(linkColumns)
    .where('companyId', '=', context.companyId)
    .$castTo<TicketRow>();
}

const rowQuery = new PreparedQuery((context, { ticketId }: Placeholders<{ ticketId: string }>) =>
  buildTicketQuery(context).where('id', '=', ticketId),
);

export function findTicketRow(context: Context, ticketId: string): Promise<TicketRow | undefined> {
  return rowQuery.executeTakeFirst(context, { ticketId });
}

const lockingQuery = new PreparedQuery((context, { ticketId }: Placeholders<{ ticketId: string }>) =>
  buildTicketQuery(context).where('id', '=', ticketId).forNoKeyUpdate(),
);

export function findTicketForUpdate(context: Context, ticketId: string): Promise<TicketRow | undefined> {
  return lockingQuery.executeTakeFirst(context, { ticketId });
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

function buildTicketUpdate(
  { database, companyId }: QueryContext,
  { ticketId, ...values }: Placeholders<TicketUpdateInput>,
): UpdateQueryBuilder<DB, 'tickets', 'tickets', unknown> {
  return database.updateTable('tickets').set(values).where('companyId', '=', companyId).where('id', '=', ticketId);
}

const columnsUpdate = new PreparedQuery(buildTicketUpdate);
const rowUpdate = new PreparedQuery((context, input: Placeholders<TicketUpdateInput>) =>
  buildTicketUpdate(context, input).returningAll().returning(linkColumns).$castTo<TicketRow>(),
);

export function updateTicketRow(context: Context, ticketId: string, values: Updateable<Tickets>): Promise<TicketRow> {
  return rowUpdate.executeTakeFirstOrThrow(context, { ticketId, ...values });
}

/** Cheaper than `updateTicketRow` for a locked ticket and columns from which no other is generated. */
export function setTicketColumns(context: Context, ticket: TicketRow, values: IndependentColumns): TicketRow {
  columnsUpdate.executeDeferred(context, { ticketId: ticket.id, ...values });
  return { ...ticket, ...values };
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
