import { createTestWhatsappChannel } from '../factories/whatsapp.factory.ts';
import { startCloudApi } from '../support/cloud-api.ts';

export const accessCases = {
  listWhatsappTemplates: async (owner) => {
    await startCloudApi();
    return { params: { channelId: (await createTestWhatsappChannel(owner)).id } };
  },
};
