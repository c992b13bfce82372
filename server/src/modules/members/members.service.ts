import { type Context, type RequestContext, runAfterCommit } from '../../infrastructure/context.ts';
import { acquireAdvisoryLock } from '../../infrastructure/database/advisory-lock.repository.ts';
import { recordDomainEvent } from '../../infrastructure/events/domain-event.ts';
import { ApiError, requireRecord } from '../../infrastructure/http/api-error.ts';
import { emitResourceChanged } from '../../infrastructure/realtime/resource-changed.ts';
import { getCompanyRoom, getMemberRoom } from '../../infrastructure/realtime/rooms.ts';
import { deleteMemberSessions } from '../auth/sessions.repository.ts';
import { setMemberTeams } from '../teams/teams.service.ts';
import { assertHasRole } from './members.policy.ts';
import { findMember, findUnerasedMember, hasActiveAdmin, insertMember, updateMemberRow } from './members.repository.ts';
import type { Member, MemberChanges } from './members.schemas.ts';

export type NewMember = Pick<Member, 'name' | 'email' | 'role'> & { authUserId: string };

export async function getMember(context: Context, memberId: string): Promise<Member> {
  return requireRecord(await findMember(context, memberId), 'Member');
}

export async function getOptionalMember(context: Context, memberId: string | null | undefined): Promise<Member | null> {
  return memberId ? getMember(context, memberId) : null;
}

export async function createMember(context: Context, values: NewMember): Promise<Member> {
  const { id } = await insertMember(context, { ...values, status: 'active' });
  recordDomainEvent(context, { type: 'member.created', entityId: id, data: { role: values.role } });
  emitResourceChanged(context, getCompanyRoom(context.companyId), { resource: 'member', id });
  return getMember(context, id);
}

export async function updateMember(context: Context, memberId: string, changes: MemberChanges): Promise<Member> {
  // Without the lock, two admins could demote each other at once and leave none.
  await acquireAdvisoryLock(context, 'members');
  const member = requireRecord(await findUnerasedMember(context, memberId), 'Member');
  const { name = member.name, role = member.role, status = member.status, teamIds } = changes;

  await updateMemberRow(context, memberId, { name, role, status });
  if (teamIds) await setMemberTeams(context, memberId, teamIds);
  if (!(await hasActiveAdmin(context))) throw new ApiError('last_admin', 'A company needs one active admin.');

  // A disabled member's sessions remain only to answer `member_disabled`. A lost phone must not regain access.
  if (member.status === 'disabled' && status === 'active') await deleteMemberSessions(context, memberId);
  if (role !== member.role || status !== member.status) {
    // The client reconnects, and its handshake is checked against the new role and status.
    runAfterCommit(context, () => context.socketServer.in(getMemberRoom(memberId)).disconnectSockets());
  }
  recordDomainEvent(context, {
    type: 'member.updated',
    entityId: memberId,
    data: { changedFields: Object.keys(changes), role, status },
  });
  emitResourceChanged(context, getCompanyRoom(context.companyId), { resource: 'member', id: memberId });
  return getMember(context, memberId);
}

/** Checks the actor again under the lock, so that a request in flight cannot revert its own sender's removal. */
export async function updateMemberAsAdmin(
  context: RequestContext,
  memberId: string,
  changes: MemberChanges,
): Promise<Member> {
  await acquireAdvisoryLock(context, 'members');
  const actor = await getMember(context, context.actor.id);
  if (actor.status !== 'active') throw new ApiError('member_disabled', 'The member is disabled.');
  assertHasRole(actor, 'admin');

  return updateMember(context, memberId, changes);
}
