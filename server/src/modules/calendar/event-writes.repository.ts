import { sql, type Updateable } from 'kysely';
import type { Context, RequestContext } from '../../infrastructure/context.ts';
import { buildAnyId } from '../../infrastructure/database/opaque-parameter.repository.ts';
import { type Placeholders, PreparedQuery } from '../../infrastructure/database/prepared-query.ts';
import { deleteRowById, updateRowById } from '../../infrastructure/database/row-writes.repository.ts';
import type { CalendarEvents } from '../../infrastructure/database/schema.generated.ts';
import type { CalendarEvent } from './calendar.schemas.ts';

type EditableColumn = 'title' | 'location' | 'isAllDay' | 'startAt' | 'endAt' | 'reminderMinutes';
type EditableValues = Required<Pick<Updateable<CalendarEvents>, EditableColumn>>;

function getEditableValues(event: CalendarEvent): EditableValues {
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

const eventInsert = new PreparedQuery(
  (context, values: Placeholders<EditableValues & { id: string; ownerId: string }>) =>
    context.database
      .insertInto('calendarEvents')
      .values({ ...values, companyId: context.companyId, createdAt: context.clock.now() })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id'),
);

/** Returns false when the id is taken. */
export async function insertEventRow(context: RequestContext, event: CalendarEvent): Promise<boolean> {
  const values = { id: event.id, ownerId: event.ownerId, ...getEditableValues(event) };
  return (await eventInsert.executeTakeFirst(context, values)) !== undefined;
}

export async function updateEventRow(context: Context, event: CalendarEvent): Promise<void> {
  await updateRowById(context, 'calendarEvents', event.id, getEditableValues(event));
}

export async function deleteEventRow(context: Context, eventId: string): Promise<void> {
  await deleteRowById(context, 'calendarEvents', eventId);
}

const membersInsert = new PreparedQuery(
  (context, input: Placeholders<{ id: string; start: Date; end: Date; memberIds: string[] }>) => sql<{ id: string }>`
    insert into calendar_event_members (company_id, event_id, member_id, start_at, end_at)
    select company_id, ${input.id}, id, ${input.start}, ${input.end} from members
    where company_id = ${context.companyId} and id = ${buildAnyId(input.memberIds)} and status = 'active'
    returning member_id as id`,
);

/** Adds those of `memberIds` who are active members of the company, and returns their ids. */
export async function insertEventMembers(
  context: Context,
  { id, start, end }: CalendarEvent,
  memberIds: string[],
): Promise<string[]> {
  const members = await membersInsert.execute(context, { id, start, end, memberIds });
  return members.map((member) => member.id);
}

export async function deleteEventMembers(context: Context, eventId: string, memberIds: string[]): Promise<void> {
  await context.database
    .deleteFrom('calendarEventMembers')
    .where('companyId', '=', context.companyId)
    .where('eventId', '=', eventId)
    .where(sql<boolean>`member_id = any(${memberIds})`)
    .execute();
}
