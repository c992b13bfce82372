import { sql } from 'kysely';
import type { Context } from '../../infrastructure/context.ts';

const ERASED_TICKET_TITLE = 'Deleted request';

/** A ticket that is linked to a customer is a business record, and is not selected. */
export async function selectPersonalTicketIds(context: Context, memberId: string): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select id from tickets
    where company_id = ${context.companyId} and raised_by = ${memberId}
      and not exists (select from ticket_links where ticket_id = tickets.id)
    order by id`.execute(context.database);
  return rows.map(({ id }) => id);
}

/** Selects the tickets that automations raised because of `subjectIds`; their text can quote those records. */
export async function selectDerivedTicketIds(context: Context, subjectIds: string[]): Promise<string[]> {
  const { rows } = await sql<{ entityId: string }>`
    select entity_id from domain_events
    where company_id = ${context.companyId} and type = 'ticket.created' and cause_id in (
      select id from domain_events where entity_id = any(${subjectIds})
      union all
      select cause_id from automation_runs where company_id = ${context.companyId} and subject_id = any(${subjectIds})
      union all
      select cause_id from automation_timer_keys where subject_id = any(${subjectIds})
    )`.execute(context.database);
  return rows.map(({ entityId }) => entityId);
}

/** Keeps the rows, so that ticket numbers and analytics stay intact. Triggers delete the files. */
export async function redactTickets({ database, companyId, clock }: Context, ticketIds: string[]): Promise<void> {
  await sql`
    update tickets set title = ${ERASED_TICKET_TITLE}, description = '', attachments = '[]', rating_comment = null
    where company_id = ${companyId} and id = any(${ticketIds})`.execute(database);
  await sql`
    update ticket_comments
    set body = '', mentions = '[]', attachments = '[]', deleted_at = ${clock.now()}, version = version + 1
    where company_id = ${companyId} and ticket_id = any(${ticketIds}) and deleted_at is null`.execute(database);
}
