import type { Context } from '../../infrastructure/context.ts';
import type { DownloadPolicy } from '../../infrastructure/storage/download-policy.ts';
import { attachFiles } from '../files/attachments.service.ts';
import type { Attachment } from '../files/files.schemas.ts';
import { hasRole } from '../members/members.policy.ts';

export const MESSAGE_HOLDER_TYPE = 'customer_message';

export const messageDownloadPolicy: DownloadPolicy = {
  holderType: MESSAGE_HOLDER_TYPE,
  canDownload: ({ actor }) => hasRole(actor, 'agent'),
};

export function attachMessageFiles(
  context: Context,
  message: { id: string; storageKeys?: string[] },
  uploaderId: string | null,
): Promise<Attachment[]> {
  const holder = { holderType: MESSAGE_HOLDER_TYPE, holderId: message.id };
  return attachFiles(context, holder, message.storageKeys, uploaderId);
}
