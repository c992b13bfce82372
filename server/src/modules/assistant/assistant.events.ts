import type { Context } from '../../infrastructure/context.ts';
import { emitResourceChanged } from '../../infrastructure/realtime/resource-changed.ts';
import { getMemberRoom } from '../../infrastructure/realtime/rooms.ts';

export function emitHistoryChanged(context: Context, memberId: string): void {
  emitResourceChanged(context, getMemberRoom(memberId), { resource: 'assistant' });
}
