import type { Context } from '../../infrastructure/context.ts';
import type { ChannelFault, ChannelType } from '../../infrastructure/database/schema.generated.ts';
import { emitResourceChanged } from '../../infrastructure/realtime/resource-changed.ts';
import { getInboxRoom } from '../../infrastructure/realtime/rooms.ts';

declare module '../../infrastructure/events/domain-event.ts' {
  interface DomainEventData {
    'channel.saved': { type: ChannelType };
    'channel.disconnected': { type: ChannelType };
    'channel.broken': { fault: ChannelFault };
  }
}

export function emitChannelChanged(context: Context, channelId: string): void {
  emitResourceChanged(context, getInboxRoom(context.companyId), { resource: 'channel', id: channelId });
}
