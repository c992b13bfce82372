import type { Context } from '../../infrastructure/context.ts';
import { acquireAdvisoryLock } from '../../infrastructure/database/advisory-lock.repository.ts';
import { recordDomainEvent } from '../../infrastructure/events/domain-event.ts';
import { ApiError, requireRecord } from '../../infrastructure/http/api-error.ts';
import { emitResourceChanged } from '../../infrastructure/realtime/resource-changed.ts';
import { getCompanyRoom } from '../../infrastructure/realtime/rooms.ts';
import {
  deleteTeamRow,
  findTeam,
  isTeamNameTaken,
  replaceTeamMembers,
  selectMemberStates,
  updateTeamName,
} from './team-editing.repository.ts';
import { insertTeam } from './teams.repository.ts';
import type { Team, TeamInput } from './teams.schemas.ts';

// updateMember takes the same lock, and also writes team memberships.
function lockMemberships(context: Context): Promise<void> {
  return acquireAdvisoryLock(context, 'members');
}

async function assertNameAvailable(context: Context, team: Team): Promise<void> {
  if (await isTeamNameTaken(context, team)) throw new ApiError('team_name_conflict', 'name belongs to another team.');
}

async function setTeamMembers(context: Context, teamId: string, memberIds: string[]): Promise<void> {
  const members = await selectMemberStates(context, memberIds);
  if (members.length !== new Set(memberIds).size) throw new ApiError('not_found', 'Member not found.');

  const changedMemberIds = await replaceTeamMembers(context, teamId, memberIds);
  for (const { id, role, status } of await selectMemberStates(context, changedMemberIds)) {
    recordDomainEvent(context, {
      type: 'member.updated',
      entityId: id,
      data: { changedFields: ['teamIds'], role, status },
    });
  }
  emitResourceChanged(context, getCompanyRoom(context.companyId), { resource: 'member' });
}

export async function createTeam(context: Context, { id, name, memberIds }: TeamInput & { id: string }): Promise<Team> {
  await lockMemberships(context);
  const existingTeam = await findTeam(context, id);
  if (existingTeam) return existingTeam;

  await assertNameAvailable(context, { id, name });
  const team = await insertTeam(context, name, id);
  await setTeamMembers(context, id, memberIds);
  return team;
}

export async function updateTeam(context: Context, teamId: string, { name, memberIds }: TeamInput): Promise<Team> {
  await lockMemberships(context);
  const { id } = requireRecord(await findTeam(context, teamId), 'Team');
  await assertNameAvailable(context, { id, name });

  await updateTeamName(context, { id, name });
  await setTeamMembers(context, id, memberIds);
  return { id, name };
}

export async function deleteTeam(context: Context, teamId: string): Promise<void> {
  await lockMemberships(context);
  const { id } = requireRecord(await findTeam(context, teamId), 'Team');
  await setTeamMembers(context, id, []);
  await deleteTeamRow(context, id);
}
