import { createTestConversation, sendTestReply } from '../factories/conversation.factory.ts';
import { uploadTestFile } from '../factories/file.factory.ts';

export const accessCases = {
  createUpload: 'no_record_id',
  createVisitorUpload: 'no_record_id',
  getFileDownload: async (owner) => ({ params: { key: await uploadTestFile(owner.admin) } }),
  getVisitorFileDownload: async (owner) => {
    const conversation = await createTestConversation(owner);
    const key = await uploadTestFile(owner.agent);
    await sendTestReply(owner.agent, conversation, { storageKeys: [key] });
    return { params: { key }, ownerClient: conversation.visitor.client };
  },
};
