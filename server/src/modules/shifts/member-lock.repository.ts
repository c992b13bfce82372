import { sql } from 'kysely';
import type { Context } from '../../infrastructure/context.ts';
import { type Placeholders, PreparedQuery } from '../../infrastructure/database/prepared-query.ts';
import type { MemberStatus } from '../../infrastructure/database/schema.generated.ts';
import { requireRecord } from '../../infrastructure/http/api-error.ts';

export interface LockedMember {
  id: string;
  status: MemberStatus;
  /** The company's time zone. */
  timeZone: string;
}

const memberLockQuery = new PreparedQuery((context, { memberId }: Placeholders<{ memberId: string }>) =>
  context.database
    .selectFrom('members')
    .innerJoin('companies', 'companies.id', 'members.companyId')
    .select(['members.id', 'members.status', 'companies.timeZone'])
    .where('members.companyId', '=', context.companyId)
    .where('members.id', '=', memberId)
    .forNoKeyUpdate('members'),
);

/** The member's row lock serializes every write to that member's shifts, sessions and corrections. */
export async function lockMember(context: Context, memberId: string): Promise<LockedMember> {
  const member = await memberLockQuery.executeTakeFirst(context, { memberId });
  return requireRecord(member, 'Member');
}

export async function lockMembers(context: Context, memberIds: string[]): Promise<void> {
  await sql`
    select from members where company_id = ${context.companyId} and id = any(${memberIds})
    order by id for no key update
  `.execute(context.database);
}
