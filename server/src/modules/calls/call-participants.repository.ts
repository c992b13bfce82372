import { type RawBuilder, sql } from 'kysely';
import type { Context, RequestContext } from '../../infrastructure/context.ts';
import type { CallParticipantState } from '../../infrastructure/database/schema.generated.ts';
import type { CallSignalEnvelope } from './call-signals.schemas.ts';
import type { Call, CallPeer } from './calls.schemas.ts';

type CallReference = Pick<Call, 'id' | 'threadId'>;

interface Callee {
  memberId: string;
  state: CallParticipantState;
}

const IS_PENDING = sql<boolean>`state in ('ringing', 'silenced')`;

/** Adds the thread's other active members. One who is in another call has missed this one from the start. */
export async function insertCallees(context: RequestContext, call: CallReference): Promise<Callee[]> {
  const { rows } = await sql<Callee>`
    insert into call_participants (company_id, call_id, member_id, state)
    select members.company_id, ${call.id}, members.id, case
      when exists (select from call_participants where member_id = members.id and session_id is not null) then 'missed'
      when exists (select from notification_prefs where member_id = members.id and not calls) then 'silenced'
      else 'ringing'
    end::call_participant_state
    from chat_thread_members membership join members on members.id = membership.member_id
    where membership.company_id = ${context.companyId} and membership.thread_id = ${call.threadId}
      and members.status = 'active' and members.id <> ${context.actor.id}
    returning member_id, state
  `.execute(context.database);
  return rows;
}

/** Returns the session with which the actor is in a call. */
export async function findJoinedSessionId(context: RequestContext): Promise<string | undefined> {
  const row = await context.database
    .selectFrom('callParticipants')
    .select('sessionId')
    .where((where) => where.and({ companyId: context.companyId, memberId: context.actor.id }))
    .where('sessionId', 'is not', null)
    .executeTakeFirst();
  return row?.sessionId ?? undefined;
}

export async function clearJoinedSession({ database, companyId, sessionId }: RequestContext): Promise<void> {
  await database
    .updateTable('callParticipants')
    .set({ sessionId: null })
    .where((where) => where.and({ companyId, sessionId }))
    .execute();
}

export async function upsertJoinedParticipant(
  { database, companyId, actor, sessionId, clock }: RequestContext,
  callId: string,
  { peerId, isMuted, isCameraOn }: CallPeer,
): Promise<void> {
  const values = { peerId, isMuted, isCameraOn, sessionId, missedPingCount: 0, joinedAt: clock.now() };
  await database
    .insertInto('callParticipants')
    .values({ ...values, state: 'joined', companyId, callId, memberId: actor.id })
    .onConflict((conflict) => conflict.columns(['callId', 'memberId']).doUpdateSet({ ...values, state: 'joined' }))
    .execute();
}

export async function recordHeartbeat(
  { database, companyId, sessionId }: RequestContext,
  callId: string,
  { peerId, isMuted, isCameraOn }: CallPeer,
): Promise<void> {
  await database
    .updateTable('callParticipants')
    .set({ isMuted, isCameraOn, missedPingCount: 0 })
    .where((where) => where.and({ companyId, callId, sessionId, peerId }))
    .execute();
}

/** Returns the sessions of those in the call. */
export async function incrementMissedPingCounts(context: Context, callId: string): Promise<string[]> {
  const { rows } = await sql<{ sessionId: string }>`
    update call_participants set missed_ping_count = missed_ping_count + 1
    where company_id = ${context.companyId} and call_id = ${callId} and session_id is not null
    returning session_id
  `.execute(context.database);
  return rows.map(({ sessionId }) => sessionId);
}

/** Gives the matching participants a state outside the call, and returns their member ids. */
async function removeParticipants(
  context: Context,
  callId: string,
  state: 'left' | 'declined' | 'missed',
  condition: RawBuilder<unknown>,
): Promise<string[]> {
  const { rows } = await sql<{ memberId: string }>`
    update call_participants set state = ${state}, session_id = null
    where company_id = ${context.companyId} and call_id = ${callId} and (${condition})
    returning member_id
  `.execute(context.database);
  return rows.map(({ memberId }) => memberId);
}

export function markPeerLeft(context: RequestContext, callId: string, peerId: string): Promise<string[]> {
  return removeParticipants(context, callId, 'left', sql`session_id = ${context.sessionId} and peer_id = ${peerId}`);
}

export function markJoinedLeft(context: Context, callId: string): Promise<string[]> {
  return removeParticipants(context, callId, 'left', sql`state = 'joined'`);
}

export function markActorDeclined(context: RequestContext, callId: string): Promise<string[]> {
  return removeParticipants(context, callId, 'declined', sql`member_id = ${context.actor.id} and ${IS_PENDING}`);
}

export function markPendingMissed(context: Context, callId: string): Promise<string[]> {
  return removeParticipants(context, callId, 'missed', IS_PENDING);
}

/** Matches whoever has signed out, stopped sending heartbeats, been disabled or left the thread. */
export function markUnavailableLeft(
  context: Context,
  call: CallReference,
  maxMissedPingCount: number,
): Promise<string[]> {
  const isUnreachable = sql`state = 'joined' and (session_id is null or missed_ping_count >= ${maxMissedPingCount})`;
  const hasLostAccess = sql`(state = 'joined' or ${IS_PENDING}) and not exists (
    select from chat_thread_members membership join members on members.id = membership.member_id
    where membership.thread_id = ${call.threadId} and members.id = call_participants.member_id and members.status = 'active'
  )`;
  return removeParticipants(context, call.id, 'left', sql`(${isUnreachable}) or (${hasLostAccess})`);
}

export function countParticipants(
  context: Context,
  callId: string,
): Promise<{ joinedCount: number; pendingCount: number }> {
  return context.database
    .selectFrom('callParticipants')
    .select([
      sql<number>`count(*) filter (where state = 'joined')::integer`.as('joinedCount'),
      sql<number>`count(*) filter (where ${IS_PENDING})::integer`.as('pendingCount'),
    ])
    .where((where) => where.and({ companyId: context.companyId, callId }))
    .executeTakeFirstOrThrow();
}

/** Returns undefined unless the context's session is the sending peer, and both peers are in the call. */
export async function findRecipientSessionId(
  context: RequestContext,
  { roomName, fromPeerId, toPeerId }: CallSignalEnvelope,
): Promise<string | undefined> {
  const { rows } = await sql<{ sessionId: string }>`
    select recipient.session_id
    from call_participants sender
    join calls on calls.id = sender.call_id and calls.room_name = ${roomName}
    join call_participants recipient on recipient.call_id = calls.id and recipient.peer_id = ${toPeerId}
    where sender.company_id = ${context.companyId} and sender.session_id = ${context.sessionId}
      and sender.peer_id = ${fromPeerId} and recipient.session_id is not null
  `.execute(context.database);
  return rows[0]?.sessionId;
}

/** Marks the call's entry read for those who answered or declined and had nothing else unread. Returns their ids. */
export async function advanceReadSequences(context: Context, call: CallReference, sequence: number): Promise<string[]> {
  const { rows } = await sql<{ memberId: string }>`
    update chat_thread_members set last_read_sequence = ${sequence}
    where company_id = ${context.companyId} and thread_id = ${call.threadId} and last_read_sequence = ${sequence - 1}
      and member_id in (select member_id from call_participants where call_id = ${call.id} and state in ('left', 'declined'))
    returning member_id
  `.execute(context.database);
  return rows.map(({ memberId }) => memberId);
}
