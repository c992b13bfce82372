import { defineSubscriber } from '../../infrastructure/events/subscriber.ts';
import { notifyMembers } from '../notifications/notifications.service.ts';
import { selectAdminIds } from './channels.repository.ts';
import { getChannel } from './channels.service.ts';

export const notifyChannelBrokenSubscriber = defineSubscriber({
  name: 'notify_channel_broken',
  eventTypes: ['channel.broken'],
  handler: async (context, event) => {
    const channel = await getChannel(context, event.entityId);
    if (channel.status !== 'broken') return;

    await notifyMembers(context, {
      type: 'channel_broken',
      entityId: channel.id,
      memberIds: await selectAdminIds(context),
      idempotencyKey: event.id,
      actorId: event.actorId,
      subject: channel.name,
    });
  },
});
