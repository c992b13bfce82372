import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollViewProps } from 'react-native';
import { Column } from '@/components/layout/stack';
import { useSheet } from '@/components/overlays/use-sheet.hook';
import { getDraft, saveDraft } from '@/domains/messaging/drafts.store';
import type { Note } from '@/infrastructure/api/generated';
import type { LocalFile } from '@/infrastructure/outbox/local-file';
import { enqueueOutboxEntry } from '@/infrastructure/outbox/outbox.service';
import type { NoteParent } from '../note-queries';
import { getNoteDraftKey, getNoteEditDraftKey, noteOutboxKind } from '../notes.service';
import { NoteComposer } from './note-composer';
import { NoteEditor } from './note-editor';
import { NoteList, type NoteListHandle } from './note-list';
import { NoteMenu } from './note-menu';

interface NotesPanelProps extends Pick<ScrollViewProps, 'onScroll'> {
  parent: NoteParent;
  /** Opens the list at this note and highlights it. */
  noteId?: string;
  /** Scrolls with the list, above the notes. */
  header?: ReactNode;
  /** Focuses the composer when it mounts. */
  autoFocus?: boolean;
}

/** The notes of a conversation or a contact, with their composer. It fills its parent. */
export function NotesPanel({ parent, noteId, header, autoFocus, onScroll }: NotesPanelProps): ReactElement {
  const { t } = useTranslation();
  const listRef = useRef<NoteListHandle>(null);
  const menuSheet = useSheet();
  const [menuNote, setMenuNote] = useState<Note | null>(null);
  const [editedNote, setEditedNote] = useState<Note | null>(null);
  const { contactId, conversationId } = parent;

  async function queueNote(body: string, files: LocalFile[]): Promise<void> {
    await enqueueOutboxEntry(noteOutboxKind, conversationId ?? contactId, { contactId, conversationId, body }, files);
    listRef.current?.scrollToNewest();
  }

  function openMenu(note: Note): void {
    setMenuNote(note);
    menuSheet.openSheet();
  }

  function startEditing(note: Note): void {
    const draftKey = getNoteEditDraftKey(note);
    saveDraft(draftKey, getDraft(draftKey) || note.body);
    setEditedNote(note);
  }

  function discardEdit(note: Note): void {
    saveDraft(getNoteEditDraftKey(note), '');
    if (note.id === editedNote?.id) setEditedNote(null);
  }

  return (
    <Column isFlexible>
      <Column isFlexible>
        <NoteList
          ref={listRef}
          parent={parent}
          noteId={noteId}
          header={header}
          onOpenMenu={openMenu}
          onScroll={onScroll}
        />
      </Column>
      {editedNote ? (
        <NoteEditor key={editedNote.id} note={editedNote} onClose={() => discardEdit(editedNote)} />
      ) : (
        <NoteComposer
          canAttach
          autoFocus={autoFocus}
          draftKey={getNoteDraftKey(parent)}
          placeholder={t('notes.placeholder')}
          onSend={queueNote}
        />
      )}
      {menuNote && (
        <NoteMenu
          {...menuSheet.controlProps}
          note={menuNote}
          currentConversationId={conversationId}
          onEdit={startEditing}
          onDeleted={discardEdit}
        />
      )}
    </Column>
  );
}
