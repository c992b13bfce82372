import type { CourseAssignment, Member } from '@/infrastructure/api/generated';

type AssigneeSelection = Pick<CourseAssignment, 'memberIds' | 'teamIds'>;

/** The active members who are selected directly or through a team. */
export function listAssigneeIds(members: Member[], { memberIds, teamIds }: AssigneeSelection): string[] {
  return members
    .filter(({ status }) => status === 'active')
    .filter((member) => memberIds.includes(member.id) || member.teamIds.some((id) => teamIds.includes(id)))
    .map(({ id }) => id);
}

/** Selects exactly `assigneeIds`. A team of `selectedTeamIds` stays selected while all its members are among them. */
export function selectAssignees(
  members: Member[],
  selectedTeamIds: string[],
  assigneeIds: string[],
): AssigneeSelection {
  const teamIds = selectedTeamIds.filter((teamId) =>
    listAssigneeIds(members, { memberIds: [], teamIds: [teamId] }).every((id) => assigneeIds.includes(id)),
  );
  const teamMemberIds = listAssigneeIds(members, { memberIds: [], teamIds });
  return { teamIds, memberIds: assigneeIds.filter((id) => !teamMemberIds.includes(id)) };
}
