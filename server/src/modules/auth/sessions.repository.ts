import {
  type Expression,
  type ExpressionBuilder,
  type Insertable,
  type SelectQueryBuilder,
  sql,
  type SqlBool,
} from 'kysely';
import type { UnscopedContext } from '../../infrastructure/context.ts';
import { createBatchedLookup } from '../../infrastructure/database/batched-lookup.ts';
import { buildAnyId } from '../../infrastructure/database/opaque-parameter.repository.ts';
import { type Placeholders, PreparedQuery, type QueryContext } from '../../infrastructure/database/prepared-query.ts';
import type { AuthSessions, DB, MemberRole, MemberStatus } from '../../infrastructure/database/schema.generated.ts';

export interface Session {
  id: string;
  userId: string;
  member: { id: string; companyId: string; name: string; role: MemberRole; status: MemberStatus } | null;
}

type SessionFilter = (builder: ExpressionBuilder<DB, 'authSessions'>) => Expression<SqlBool>;

const sessionMember = sql<Session['member']>`(
  select json_build_object('id', id, 'companyId', company_id, 'name', name, 'role', role, 'status', status)
  from members where members.id = auth_sessions.member_id
)`;

function matchRefreshToken(tokenHash: string): SessionFilter {
  return (builder) => builder('refreshTokenHash', '=', tokenHash).or('previousRefreshTokenHash', '=', tokenHash);
}

function buildUnexpiredSessionQuery(
  context: Pick<QueryContext, 'database' | 'clock'>,
): SelectQueryBuilder<DB, 'authSessions', Session> {
  return context.database
    .selectFrom('authSessions')
    .select(['id', 'userId', sessionMember.as('member')])
    .where('expiresAt', '>', context.clock.now());
}

const sessionsQuery = new PreparedQuery((context, { sessionIds }: Placeholders<{ sessionIds: readonly string[] }>) =>
  buildUnexpiredSessionQuery(context).where('id', '=', buildAnyId(sessionIds)),
);

export const findSessionById = createBatchedLookup(
  (context, sessionIds) => sessionsQuery.execute(context, { sessionIds }),
  ({ id }) => id,
);

export function findSessionByRefreshToken(context: UnscopedContext, tokenHash: string): Promise<Session | undefined> {
  return buildUnexpiredSessionQuery(context).where(matchRefreshToken(tokenHash)).executeTakeFirst();
}

export function insertSession(context: UnscopedContext, values: Insertable<AuthSessions>): Promise<{ id: string }> {
  return context.database.insertInto('authSessions').values(values).returning('id').executeTakeFirstOrThrow();
}

/** Returns false when `presentedTokenHash` has been superseded since the session was read. */
export async function rotateRefreshToken(
  context: UnscopedContext,
  presentedTokenHash: string,
  values: { refreshTokenHash: string; expiresAt: Date },
): Promise<boolean> {
  const { numUpdatedRows } = await context.database
    .updateTable('authSessions')
    .set({ ...values, previousRefreshTokenHash: presentedTokenHash, refreshedAt: context.clock.now() })
    .where(matchRefreshToken(presentedTokenHash))
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

export function deleteSessionByRefreshToken(
  context: UnscopedContext,
  tokenHash: string,
): Promise<{ id: string } | undefined> {
  return context.database
    .deleteFrom('authSessions')
    .where(matchRefreshToken(tokenHash))
    .returning('id')
    .executeTakeFirst();
}

export async function deleteMemberSessions(context: UnscopedContext, memberId: string): Promise<void> {
  await context.database.deleteFrom('authSessions').where('memberId', '=', memberId).execute();
}
