import type { Context } from '../../infrastructure/context.ts';
import { emitResourceChanged } from '../../infrastructure/realtime/resource-changed.ts';
import { getCompanyRoom } from '../../infrastructure/realtime/rooms.ts';
import type { ContactDataSource } from '../contacts/contact-data-source.ts';
import { incrementErasureCount, selectErasureCount, selectExistingIds } from './contact-erasures.repository.ts';

/** The copies on members' phones. Every role is told, because a former agent's phone has them too. */
export const deviceCopyDataSource: ContactDataSource = {
  name: 'deviceCopies',

  eraseRecords: async (context) => {
    await incrementErasureCount(context);
    emitResourceChanged(context, getCompanyRoom(context.companyId), { resource: 'contact_erasure' });
  },
};

export async function getErasureCount(context: Context): Promise<{ count: number }> {
  return { count: await selectErasureCount(context) };
}

export async function findExistingRecords(context: Context, ids: string[]): Promise<{ existingIds: string[] }> {
  return { existingIds: await selectExistingIds(context, ids) };
}
