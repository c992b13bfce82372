import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import type { Context } from '../../infrastructure/context.ts';
import type { DB } from '../../infrastructure/database/schema.generated.ts';
import type { TimeRange } from './company-days.ts';
import { buildShiftQuery } from './shifts.repository.ts';
import type { Shift } from './shifts.schemas.ts';

export type ShiftRow = Shift & { seriesId: string | null };

/** A condition that holds for every member when `teamId` is undefined. */
export function buildTeamCondition(memberIdColumn: string, teamId: string | undefined): RawBuilder<boolean> {
  if (teamId === undefined) return sql`true`;
  return sql`${sql.ref(memberIdColumn)} in (select member_id from team_members where team_id = ${teamId})`;
}

function buildRowQuery(context: Context): SelectQueryBuilder<DB, 'shifts', ShiftRow> {
  return buildShiftQuery(context).select('seriesId');
}

export function findShiftRow(context: Context, shiftId: string): Promise<ShiftRow | undefined> {
  return buildRowQuery(context).where('id', '=', shiftId).executeTakeFirst();
}

/** Selects `shift` and the later shifts of its series. */
export function selectRemainingSeries(context: Context, shift: ShiftRow): Promise<ShiftRow[]> {
  return buildRowQuery(context)
    .where('memberId', '=', shift.memberId)
    .where('startAt', '>=', shift.start)
    .where((where) => where.or([where('id', '=', shift.id), where('seriesId', '=', shift.seriesId)]))
    .execute();
}

/** Selects the shifts that start in `range`, except those of disabled members. */
export function selectPlannedShifts(context: Context, range: TimeRange, teamId?: string): Promise<ShiftRow[]> {
  return buildRowQuery(context)
    .where('startAt', '>=', range.start)
    .where('startAt', '<', range.end)
    .where(sql<boolean>`exists (select from members where id = shifts.member_id and status <> 'disabled')`)
    .where(buildTeamCondition('shifts.memberId', teamId))
    .execute();
}

/** Skips each shift that overlaps another of its member, and returns the others. */
export async function insertShifts(context: Context, shifts: ShiftRow[]): Promise<ShiftRow[]> {
  const { rows } = await sql<{ id: string }>`
    insert into shifts (id, company_id, member_id, series_id, start_at, end_at)
    select id, ${context.companyId}, "memberId", "seriesId", start, "end"
    from jsonb_to_recordset(${JSON.stringify(shifts)})
      as new_shifts (id uuid, "memberId" uuid, "seriesId" uuid, start timestamptz, "end" timestamptz)
    on conflict on constraint shifts_member_id_tstzrange_excl do nothing
    returning id
  `.execute(context.database);
  const insertedIds = new Set(rows.map(({ id }) => id));
  return shifts.filter(({ id }) => insertedIds.has(id.toLowerCase()));
}

export async function deleteShiftRows(context: Context, shifts: Shift[]): Promise<void> {
  await context.database
    .deleteFrom('shifts')
    .where('companyId', '=', context.companyId)
    .where(sql<boolean>`id = any(${shifts.map(({ id }) => id)})`)
    .execute();
}

/** Returns false when the member arrived on time, or when an earlier call marked the shift. */
export async function markShiftLate(context: Context, shiftId: string): Promise<boolean> {
  const result = await context.database
    .updateTable('shifts')
    .set({ isLateEventRecorded: true })
    .where('companyId', '=', context.companyId)
    .where('id', '=', shiftId)
    .where('isLateEventRecorded', '=', false)
    .where('lateMinutes', 'is distinct from', 0)
    .executeTakeFirst();
  return result.numUpdatedRows === 1n;
}
