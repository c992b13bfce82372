import { createTestDeletionRequest, createTestDevice } from '../factories/account.factory.ts';

export const accessCases = {
  updateProfile: 'no_record_id',
  verifyPassword: 'no_record_id',
  changePassword: 'no_record_id',
  describeDevice: 'no_record_id',
  listSignedInDevices: async (owner) => ({ privateText: (await createTestDevice(owner.admin)).id }),
  signOutDevice: async (owner) => ({ params: { sessionId: (await createTestDevice(owner.admin)).id } }),
  getDigestSettings: 'no_record_id',
  updateDigestSettings: 'no_record_id',
  getOwnDeletionState: 'no_record_id',
  requestOwnDeletion: 'no_record_id',
  recordDeletionRequest: async ({ admin, agent }) => {
    await admin.client.patch(`/members/${agent.id}`, { status: 'disabled' });
    return { body: { memberId: agent.id } };
  },
  listDeletionRequests: async (owner) => ({ privateText: (await createTestDeletionRequest(owner, owner.agent)).id }),
  completeDeletionRequest: async (owner) => ({
    params: { requestId: (await createTestDeletionRequest(owner, owner.agent)).id },
  }),
};
