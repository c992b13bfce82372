import type { RequestContext } from '../../infrastructure/context.ts';
import { ApiError } from '../../infrastructure/http/api-error.ts';
import { findVisibleContactId } from '../contacts/surviving-contact.repository.ts';
import { hasRole } from '../members/members.policy.ts';
import { findNote } from './notes.repository.ts';
import type { Note } from './notes.schemas.ts';

export function assertIsAuthor(context: RequestContext, note: Note): void {
  if (note.authorId !== context.actor.id) throw new ApiError('forbidden', 'Only its author can edit or delete a note.');
}

/** An automation's note has no author, so managers delete it. */
export function assertCanDeleteNote(context: RequestContext, note: Note): void {
  if (note.authorId !== null || !hasRole(context.actor, 'manager')) assertIsAuthor(context, note);
}

export async function canDownloadNoteFiles(context: RequestContext, noteId: string): Promise<boolean> {
  if (!hasRole(context.actor, 'agent')) return false;
  const note = await findNote(context, noteId);
  return note !== undefined && (await findVisibleContactId(context, note.contactId)) !== undefined;
}
