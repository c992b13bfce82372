import { type RawBuilder, sql } from 'kysely';
import type { Context } from '../../infrastructure/context.ts';
import type { MemberRole } from '../../infrastructure/database/schema.generated.ts';
import { isMemberCheckedIn } from '../attendance/sessions.repository.ts';

interface CandidateFilter {
  poolKey: string;
  minimumRole: MemberRole;
  /** Null selects from the whole company. */
  teamId: string | null;
  isCheckInRequired: boolean;
  /** An expression over `members.id`. Without it, the order is round robin. */
  workload?: RawBuilder<number>;
}

/** Returns the active members of a pool, best first. The one who was picked longest ago wins a tie. */
export async function selectCandidateIds(context: Context, filter: CandidateFilter): Promise<string[]> {
  const { poolKey, minimumRole, teamId, isCheckInRequired, workload = sql`0` } = filter;
  const { rows } = await sql<{ id: string }>`
    select members.id, ${workload} as workload
    from members
    left join automatic_assignments assignment on assignment.member_id = members.id and pool_key = ${poolKey}
    where members.company_id = ${context.companyId} and members.status = 'active' and members.role >= ${minimumRole}
      and (${teamId}::uuid is null or members.id in (select member_id from team_members where team_id = ${teamId}))
      and ${isCheckInRequired ? isMemberCheckedIn : sql`true`}
    order by workload, assignment.sequence nulls first, members.name, members.id
  `.execute(context.database);
  return rows.map(({ id }) => id);
}

export async function upsertAssignment(context: Context, poolKey: string, memberId: string): Promise<void> {
  await context.database
    .insertInto('automaticAssignments')
    .values({ companyId: context.companyId, memberId, poolKey })
    .onConflict((conflict) =>
      conflict.columns(['memberId', 'poolKey']).doUpdateSet({ sequence: sql`excluded.sequence` }),
    )
    .execute();
}
