import { buildCannedResponseInput, createTestCannedResponse } from '../factories/canned-response.factory.ts';

function createCannedResponseCase(body?) {
  return async (owner) => ({ params: { cannedResponseId: (await createTestCannedResponse(owner.admin)).id }, body });
}

export const accessCases = {
  listCannedResponses: async (owner) => ({ privateText: (await createTestCannedResponse(owner.admin)).id }),
  createCannedResponse: 'no_record_id',
  updateCannedResponse: createCannedResponseCase(buildCannedResponseInput()),
  deleteCannedResponse: createCannedResponseCase(),
};
