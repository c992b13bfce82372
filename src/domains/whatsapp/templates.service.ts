import { listWhatsappTemplates, type WhatsappTemplate } from '@/infrastructure/api/generated';
import type { Query } from '@/infrastructure/cache/query';
import { zWhatsappTemplate } from '@/infrastructure/api/generated/zod.gen';
import { z } from 'zod';

export function createTemplatesQuery(channelId: string): Query<{ items: WhatsappTemplate[] }> {
  return {
    key: `whatsapp-templates:${channelId}`,
    dependsOn: [{ resource: 'channel', id: channelId }],
    fetchData: () => listWhatsappTemplates({ path: { channelId } }),
    persistSchema: z.object({ items: z.array(zWhatsappTemplate) }),
  };
}
