import { defineSubscriber } from '../../infrastructure/events/subscriber.ts';
import { notifyAttendees } from './event-notifications.service.ts';
import { findEvent } from './event-view.repository.ts';
import { lockEventRow } from './event-writes.repository.ts';

export const eventChangeSubscriber = defineSubscriber({
  name: 'notifications.calendar_event_changed',
  eventTypes: ['calendar_event.created', 'calendar_event.updated'],
  isBatchable: true,
  handler: async (context, change) => {
    // The lock keeps a concurrent removal from leaving an invitation to an event that its member cannot open.
    await lockEventRow(context, change.entityId);
    const event = await findEvent(context, change.entityId);
    if (!event) return;

    const idempotencyKey = change.id;
    const addedIds = event.attendeeIds.filter((memberId) => change.data.addedAttendeeIds.includes(memberId));
    await notifyAttendees(context, event, { type: 'event_invited', memberIds: addedIds, idempotencyKey });

    if (change.type === 'calendar_event.updated' && (change.data.hasNewTime || change.data.hasNewDetails)) {
      const type = change.data.hasNewTime ? 'event_rescheduled' : 'event_updated';
      const memberIds = event.attendeeIds.filter((memberId) => !addedIds.includes(memberId));
      await notifyAttendees(context, event, { type, memberIds, idempotencyKey });
    }
  },
});
