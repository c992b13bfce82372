import type { Context } from '../../infrastructure/context.ts';
import { emitResourceChanged } from '../../infrastructure/realtime/resource-changed.ts';
import { getInboxRoom } from '../../infrastructure/realtime/rooms.ts';

export function emitImportChanged(context: Context, importId: string): void {
  emitResourceChanged(context, getInboxRoom(context.companyId), { resource: 'contact_import', id: importId });
}
