import { type RawBuilder, sql, type Updateable } from 'kysely';
import type { Context, RequestContext } from '../../infrastructure/context.ts';
import { type Placeholders, PreparedQuery, type QueryContext } from '../../infrastructure/database/prepared-query.ts';
import type { Calls } from '../../infrastructure/database/schema.generated.ts';
import type { Call, NewCall } from './calls.schemas.ts';

function buildCallQuery(context: QueryContext, condition: RawBuilder<unknown>): RawBuilder<Call> {
  return sql`
    select calls.id, calls.thread_id, thread.name as group_name, calls.room_name, calls.kind, calls.started_by,
      caller.name as caller_name, calls.state, calls.end_reason, calls.version,
      calls.started_at, calls.answered_at, calls.ended_at,
      (
        select coalesce(json_agg(json_build_object(
          'memberId', members.id, 'name', members.name, 'peerId', peer_id, 'isMuted', is_muted, 'isCameraOn', is_camera_on
        ) order by joined_at, members.name), '[]')
        from call_participants join members on members.id = member_id
        where call_id = calls.id and call_participants.state = 'joined'
      ) as participants,
      array(
        select member_id from call_participants where call_id = calls.id and call_participants.state = 'ringing'
      ) as ringing_member_ids
    from calls
    join chat_threads thread on thread.id = calls.thread_id
    join members caller on caller.id = calls.started_by
    where calls.company_id = ${context.companyId} and ${condition}
    order by calls.started_at
  `;
}

const callQuery = new PreparedQuery((context, { callId }: Placeholders<{ callId: string }>) =>
  buildCallQuery(context, sql`calls.id = ${callId}`),
);

export function findCall(context: Context, callId: string): Promise<Call | undefined> {
  return callQuery.executeTakeFirst(context, { callId });
}

const threadCallQuery = new PreparedQuery((context, { threadId }: Placeholders<{ threadId: string }>) =>
  buildCallQuery(context, sql`calls.ended_at is null and calls.thread_id = ${threadId}`),
);

export function findLiveCall(context: Context, threadId: string): Promise<Call | undefined> {
  return threadCallQuery.executeTakeFirst(context, { threadId });
}

const memberCallsQuery = new PreparedQuery((context, { memberId }: Placeholders<{ memberId: string }>) => {
  const isMember = sql`exists (select from chat_thread_members where thread_id = thread.id and member_id = ${memberId})`;
  return buildCallQuery(context, sql`calls.ended_at is null and ${isMember}`);
});

/** Returns the ringing and active calls of the member's threads. */
export function selectLiveCalls(context: Context, memberId: string): Promise<Call[]> {
  return memberCallsQuery.execute(context, { memberId });
}

/** Returns false when the id is already in use. */
export async function insertCall(context: RequestContext, { id, threadId, kind }: NewCall): Promise<boolean> {
  const { companyId, actor, clock } = context;
  const { numInsertedOrUpdatedRows } = await context.database
    .insertInto('calls')
    .values({ id, threadId, kind, companyId, startedBy: actor.id, startedAt: clock.now() })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirst();
  return numInsertedOrUpdatedRows === 1n;
}

/** Also increments the version. */
export async function updateCallRow(context: Context, callId: string, changes: Updateable<Calls>): Promise<void> {
  await context.database
    .updateTable('calls')
    .set({ ...changes, version: sql`version + 1` })
    .where((where) => where.and({ companyId: context.companyId, id: callId }))
    .execute();
}

export async function deleteEndedCalls(context: Context, startedBy: string): Promise<void> {
  await context.database
    .deleteFrom('calls')
    .where((where) => where.and({ companyId: context.companyId, startedBy }))
    .where('endedAt', 'is not', null)
    .execute();
}
