import { sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../../infrastructure/context.ts';
import { createPage, decodeCursor, type Page, timeCursorSchema } from '../../infrastructure/http/pagination.ts';
import { getLocalDate } from '../shifts/company-days.ts';
import {
  type GroupQuery,
  type MetricDimension,
  type MetricGroup,
  type MetricRecord,
  type RecordQuery,
  UNGROUPED_ID,
} from './analytics.schemas.ts';
import { AGGREGATES, type MetricSource, type SqlFragment } from './metric-source.repository.ts';
import type { Period } from './period.ts';

const groupCursorSchema = z.tuple([z.int32(), z.string()]);

/** `labels` selects each group's id, name and channel type. */
const DIMENSIONS: Record<MetricDimension, { column: SqlFragment; labels: SqlFragment }> = {
  member: { column: sql`member_id`, labels: sql`select id, name, null from members` },
  team: { column: sql`team_id`, labels: sql`select id, name, null from teams` },
  channel: { column: sql`channel_id`, labels: sql`select id, name, type from channels` },
  category: { column: sql`category_id`, labels: sql`select id, name, null from ticket_categories` },
  course: { column: sql`course_id`, labels: sql`select id, title, null from courses` },
};

/** By team, a sample occurs once for each team of its member. */
function buildSampleTable(samples: SqlFragment, dimension: MetricDimension | undefined): SqlFragment {
  return dimension === 'team'
    ? sql`(${samples}) samples left join team_members using (member_id)`
    : sql`(${samples}) samples`;
}

/** Largest first: by value for a metric that is a sum, and otherwise by record count. */
export async function selectGroupPage(
  context: Context,
  source: MetricSource,
  period: Period,
  { dimension, cursor, limit }: GroupQuery,
): Promise<Page<MetricGroup>> {
  const { column, labels } = DIMENSIONS[dimension];
  const groupId = sql`coalesce(group_id::text, ${sql.lit(UNGROUPED_ID)})`;
  const isSum = source.aggregate === AGGREGATES.sum;
  const sortKey = isSum ? sql`value` : sql`record_count`;
  const isAfterCursor = cursor
    ? sql`(${sortKey}, ${groupId}) < (${sql.join(decodeCursor(cursor, groupCursorSchema))})`
    : sql`true`;

  const { rows } = await sql<MetricGroup>`
    select ${groupId} as id, name, channel, value, record_count
    from (
      select ${column} as group_id, ${source.aggregate} as value, count(*)::integer as record_count
      from ${buildSampleTable(await source.buildSamples(context, period), dimension)}
      group by group_id
    ) totals
    left join (${labels} where company_id = ${context.companyId}) labels (group_id, name, channel) using (group_id)
    where ${isAfterCursor}
    order by ${sortKey} desc, id desc
    limit ${limit + 1}
  `.execute(context.database);
  return createPage(rows, limit, ({ value, recordCount, id }) => [isSum ? value : recordCount, id]);
}

/** Newest first. */
export async function selectRecordPage(
  context: Context,
  source: MetricSource,
  period: Period,
  { dimension, groupId, cursor, limit }: RecordQuery,
): Promise<Page<MetricRecord>> {
  const isInGroup = dimension
    ? sql`${DIMENSIONS[dimension].column} is not distinct from ${groupId === UNGROUPED_ID ? null : groupId}`
    : sql`true`;
  const isAfterCursor = cursor
    ? sql`(occurred_at, id) < (${sql.join(decodeCursor(cursor, timeCursorSchema))})`
    : sql`true`;

  const { rows } = await sql<Omit<MetricRecord, 'date'>>`
    select id, target_id, occurred_at, value::float8, title, contact,
      (select json_build_object('id', id, 'name', name) from members where id = samples.member_id) as member
    from (
      select id, target_id, member_id, occurred_at, value
      from ${buildSampleTable(await source.buildSamples(context, period), dimension)}
      where ${isInGroup} and ${isAfterCursor}
      order by occurred_at desc, id desc
      limit ${limit + 1}
    ) samples, lateral (${source.recordDetails}) details
    order by occurred_at desc, id desc
  `.execute(context.database);
  const records = rows.map((row) => ({ ...row, date: getLocalDate(period.schedule.timeZone, row.occurredAt) }));
  return createPage(records, limit, ({ occurredAt, id }) => [occurredAt, id]);
}
