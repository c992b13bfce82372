import type { Context } from '../../infrastructure/context.ts';
import { emitResourceChanged } from '../../infrastructure/realtime/resource-changed.ts';
import { getInboxRoom } from '../../infrastructure/realtime/rooms.ts';
import type { NoteParent } from './notes.schemas.ts';

declare module '../../infrastructure/events/domain-event.ts' {
  interface DomainEventData {
    'note.created': NoteParent;
    'note.members_mentioned': NoteParent & { memberIds: string[] };
  }
}

/** The id is the contact's, because a pinned note shows in every conversation with that contact. */
export function emitNotesChanged(context: Context, { contactId }: NoteParent): void {
  emitResourceChanged(context, getInboxRoom(context.companyId), { resource: 'contact_notes', id: contactId });
}
