import { insertTeam } from '../../src/modules/teams/teams.repository.ts';
import { runAsSystem } from '../factories/company.factory.ts';

export const accessCases = {
  getHealth: 'public',
  getLiveness: 'public',
  logIn: 'public',
  logOut: 'public',
  refreshSession: 'public',
  selectCompany: (owner) => ({ body: { companyId: owner.id } }),
  getProfile: (owner) => ({ privateText: owner.id }),
  listMembers: (owner) => ({ privateText: owner.agent.id }),
  updateMember: (owner) => ({ params: { memberId: owner.agent.id }, body: { role: 'member' } }),
  listTeams: async (owner) => ({
    privateText: (await runAsSystem(owner, (context) => insertTeam(context, 'Sales'))).id,
  }),
};
