import { defineSubscriber } from '../../infrastructure/events/subscriber.ts';
import { notifyMembers } from '../notifications/notifications.service.ts';
import { findNoteForUpdate } from './notes.repository.ts';

export const mentionSubscriber = defineSubscriber({
  name: 'notifications.note_mention',
  eventTypes: ['note.members_mentioned'],
  handler: async (context, event) => {
    // The row lock keeps a concurrent delete from leaving the note's text in a notification.
    const note = await findNoteForUpdate(context, event.entityId);
    if (!note) return;
    await notifyMembers(context, {
      type: note.conversationId ? 'conversation_mention' : 'contact_mention',
      entityId: note.conversationId ?? note.contactId,
      memberIds: event.data.memberIds,
      idempotencyKey: event.id,
      actorId: event.actorId,
      preview: note.body,
      sourceId: note.id,
    });
  },
});
