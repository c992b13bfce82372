import { sql, type Updateable } from 'kysely';
import type { Context, RequestContext } from '../../infrastructure/context.ts';
import type { CalendarEvents } from '../../infrastructure/database/schema.generated.ts';
import type { CalendarEvent } from './calendar.schemas.ts';

type EditableColumn = 'title' | 'location' | 'isAllDay' | 'startAt' | 'endAt' | 'reminderMinutes';

function getEditableValues(event: CalendarEvent): Required<Pick<Updateable<CalendarEvents>, EditableColumn>> {
  const { title, location, isAllDay, start, end, reminderMinutes } = event;
  return { title, location, isAllDay, startAt: start, endAt: end, reminderMinutes };
}

/** A statement of its own: one that waits for the lock would still read the attendees from before the wait. */
export async function lockEventRow(context: Context, eventId: string): Promise<void> {
  await context.database
    .selectFrom('calendarEvents')
    .select('id')
    .where('companyId', '=', context.companyId)
    .where('id', '=', eventId)
    .forUpdate()
    .execute();
}

/** Returns false when the id is taken. */
export async function insertEventRow(context: RequestContext, event: CalendarEvent): Promise<boolean> {
  const { id, companyId, ownerId } = event;
  const { numInsertedOrUpdatedRows } = await context.database
    .insertInto('calendarEvents')
    .values({ ...getEditableValues(event), id, companyId, ownerId, createdAt: context.clock.now() })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirst();
  return numInsertedOrUpdatedRows === 1n;
}

export async function updateEventRow(context: Context, event: CalendarEvent): Promise<void> {
  await context.database
    .updateTable('calendarEvents')
    .set(getEditableValues(event))
    .where('companyId', '=', context.companyId)
    .where('id', '=', event.id)
    .execute();
}

export async function deleteEventRow(context: Context, eventId: string): Promise<void> {
  await context.database
    .deleteFrom('calendarEvents')
    .where('companyId', '=', context.companyId)
    .where('id', '=', eventId)
    .execute();
}

/** Adds those of `memberIds` who are active members of the company, and returns their ids. */
export async function insertEventMembers(
  context: Context,
  { id, start, end }: CalendarEvent,
  memberIds: string[],
): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    insert into calendar_event_members (company_id, event_id, member_id, start_at, end_at)
    select company_id, ${id}, id, ${start}, ${end} from members
    where company_id = ${context.companyId} and id = any(${memberIds}) and status = 'active'
    returning member_id as id
  `.execute(context.database);
  return rows.map((member) => member.id);
}

export async function deleteEventMembers(context: Context, eventId: string, memberIds: string[]): Promise<void> {
  await context.database
    .deleteFrom('calendarEventMembers')
    .where('companyId', '=', context.companyId)
    .where('eventId', '=', eventId)
    .where(sql<boolean>`member_id = any(${memberIds})`)
    .execute();
}
