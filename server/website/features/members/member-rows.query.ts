import { queryOptions } from '@tanstack/react-query';
import { fetchMembers, fetchTeams } from '../../api/directory.queries.ts';
import { fetchAllPages } from '../../api/pagination.ts';
import { type Invitation, listInvitations, type Member } from '../../generated/index.ts';

type MemberOrInvitation = (Member & { kind: 'member' }) | (Invitation & { kind: 'invitation' });

export type MemberRow = MemberOrInvitation & { name: string; teamNames: string[] };

async function fetchMemberRows(): Promise<MemberRow[]> {
  const [members, teams, invitations] = await Promise.all([
    fetchMembers(),
    fetchTeams(),
    fetchAllPages((query) => listInvitations({ query })),
  ]);
  const memberRecords = members.map((member) => ({ ...member, kind: 'member' as const }));
  const records: MemberOrInvitation[] = [
    ...invitations.map((invitation) => ({ ...invitation, kind: 'invitation' as const })),
    ...memberRecords.filter(({ status }) => status === 'active'),
    ...memberRecords.filter(({ status }) => status !== 'active'),
  ];

  return records.map((record) => ({
    ...record,
    name: record.name ?? record.email,
    teamNames: teams.filter(({ id }) => record.teamIds.includes(id)).map(({ name }) => name),
  }));
}

/** Pending invitations, then active members, then disabled ones. */
export const memberRowsQuery = queryOptions({ queryKey: ['member-rows'], queryFn: fetchMemberRows });
