import { subDays } from 'date-fns';
import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import type { Context, RequestContext } from '../../infrastructure/context.ts';
import { buildOpaqueParameter } from '../../infrastructure/database/opaque-parameter.repository.ts';
import { type Placeholders, PreparedQuery, type QueryContext } from '../../infrastructure/database/prepared-query.ts';
import type { DB } from '../../infrastructure/database/schema.generated.ts';
import {
  createPage,
  decodeKeysetCursor,
  type KeysetCursor,
  type Page,
  timeCursorSchema,
} from '../../infrastructure/http/pagination.ts';
import type { CalendarEvent, CalendarEventQuery } from './calendar.schemas.ts';

type EventQueryBuilder = SelectQueryBuilder<DB, 'calendarEvents', CalendarEvent>;
type PageInput = KeysetCursor<Date> & Pick<CalendarEventQuery, 'from' | 'to'>;

const ALL_DAY_REMINDER_HOUR = 9;

const attendeeIds = sql<string[]>`array(
  select member_id from calendar_event_members
  where event_id = calendar_events.id and member_id <> calendar_events.owner_id order by member_id
)`;

/** The instant of a time column. For an all-day event, that is `hour` on the column's day in company time. */
function buildInstant(column: 'start_at' | 'end_at', hour = 0): RawBuilder<Date> {
  return sql`case
    when is_all_day then (${sql.ref(column)} at time zone 'UTC' + make_interval(hours => ${sql.lit(hour)}))
      at time zone (select time_zone from companies where companies.id = calendar_events.company_id)
    else ${sql.ref(column)}
  end`;
}

function buildEventQuery(context: QueryContext): EventQueryBuilder {
  return context.database
    .selectFrom('calendarEvents')
    .select(['id', 'companyId', 'ownerId', 'title', 'startAt as start', 'endAt as end', 'isAllDay', 'location'])
    .select(['reminderMinutes', attendeeIds.as('attendeeIds')])
    .where('companyId', '=', context.companyId);
}

/** Selects the events that the actor owns or attends. `condition` is over `calendar_event_members`. */
function buildVisibleEventQuery(context: QueryContext, condition: RawBuilder<boolean>): EventQueryBuilder {
  return buildEventQuery(context).where(
    sql<boolean>`id = any(array(
      select event_id from calendar_event_members where member_id = ${context.actor.id} and ${condition}
    ))`,
  );
}

function buildUnfinishedEventQuery(context: RequestContext): EventQueryBuilder {
  const now = context.clock.now();
  // In company time, an all-day event ends less than a day after its stored end.
  const query = buildVisibleEventQuery(context, sql`end_at > ${subDays(now, 1)}`);
  return query.where(buildInstant('end_at'), '>', now);
}

export function findVisibleEvent(context: RequestContext, eventId: string): Promise<CalendarEvent | undefined> {
  return buildVisibleEventQuery(context, sql`event_id = ${eventId}`).executeTakeFirst();
}

/** Does not check visibility. */
export function findEvent(context: Context, eventId: string): Promise<CalendarEvent | undefined> {
  return buildEventQuery(context).where('id', '=', eventId).executeTakeFirst();
}

const pageQuery = new PreparedQuery((context, input: Placeholders<PageInput>, limit: number) => {
  const isInRange = sql<boolean>`end_at > ${buildOpaqueParameter(input.from, 'timestamptz')} and start_at < ${buildOpaqueParameter(input.to, 'timestamptz')}`;
  let query = buildVisibleEventQuery(context, isInRange);
  if (input.cursorId) query = query.where(sql<boolean>`(start_at, id) > (${input.cursorValue}, ${input.cursorId})`);
  return query
    .orderBy('startAt')
    .orderBy('id')
    .limit(sql.lit(limit + 1));
});

/** Selects the actor's events that overlap the range, earliest start first. */
export async function selectEventPage(
  context: RequestContext,
  { from, to, cursor, limit }: CalendarEventQuery,
): Promise<Page<CalendarEvent>> {
  const rows = await pageQuery.execute(context, { from, to, ...decodeKeysetCursor(cursor, timeCursorSchema) }, limit);
  return createPage(rows, limit, ({ start, id }) => [start, id]);
}

/** An event in progress is ranked by its end, so that a long one does not hide those that start during it. */
export function findNextEvent(context: RequestContext): Promise<CalendarEvent | undefined> {
  const start = buildInstant('start_at');
  return buildUnfinishedEventQuery(context)
    .orderBy(sql`case when ${start} > ${context.clock.now()} then ${start} else ${buildInstant('end_at')} end`)
    .orderBy('startAt')
    .limit(sql.lit(1))
    .executeTakeFirst();
}

/** Selects the actor's events whose reminder is still to come, earliest reminder first. */
export function selectEventsWithReminder(
  context: RequestContext,
  limit: number,
): Promise<(CalendarEvent & { triggerAt: Date })[]> {
  const triggerAt = sql<Date>`${buildInstant('start_at', ALL_DAY_REMINDER_HOUR)} - make_interval(mins => reminder_minutes)`;
  return buildUnfinishedEventQuery(context)
    .select(triggerAt.as('triggerAt'))
    .where(triggerAt, '>', context.clock.now())
    .orderBy('triggerAt')
    .limit(sql.lit(limit))
    .execute();
}
