import type { Context } from '../../infrastructure/context.ts';
import { emitResourceChanged } from '../../infrastructure/realtime/resource-changed.ts';
import { getInboxRoom } from '../../infrastructure/realtime/rooms.ts';

/** Also stands for the automation's runs. */
export function emitAutomationChanged(context: Context, automationId: string): void {
  emitResourceChanged(context, getInboxRoom(context.companyId), { resource: 'automation', id: automationId });
}
