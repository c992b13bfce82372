import { randomUUID } from 'node:crypto';
import { createTestInvitation, createUniqueEmail } from '../factories/invitation.factory.ts';
import { createTestTeam } from '../factories/automation.factory.ts';

async function buildInvitationRequest(owner) {
  return { params: { invitationId: (await createTestInvitation(owner)).id } };
}

async function buildTeamRequest(owner) {
  return { params: { teamId: (await createTestTeam(owner, [])).id } };
}

export const accessCases = {
  logInBrowser: 'public',
  refreshBrowserSession: 'public',
  logOutBrowser: 'public',
  acceptBrowserInvitation: 'public',
  selectBrowserCompany: (owner) => ({ body: { companyId: owner.id } }),
  getSignUpStatus: 'public',
  requestSignUp: 'public',
  previewSignUp: 'public',
  completeSignUp: 'public',
  requestPasswordReset: 'public',
  previewPasswordReset: 'public',
  resetPassword: 'public',
  previewInvitation: 'public',
  acceptInvitation: 'public',
  listInvitations: async (owner) => ({ privateText: (await createTestInvitation(owner)).email }),
  createInvitations: async (owner) => ({
    body: {
      invitees: [{ email: createUniqueEmail() }],
      role: 'agent',
      teamIds: [(await createTestTeam(owner, [])).id],
    },
  }),
  resendInvitation: buildInvitationRequest,
  revokeInvitation: buildInvitationRequest,
  createCompany: 'no_record_id',
  updateCompany: 'no_record_id',
  getCompanyOverview: 'no_record_id',
  createTeam: (owner) => ({ body: { id: randomUUID(), name: 'Sales', memberIds: [owner.agent.id] } }),
  updateTeam: async (owner) => ({ ...(await buildTeamRequest(owner)), body: { name: 'Trade', memberIds: [] } }),
  deleteTeam: buildTeamRequest,
};
