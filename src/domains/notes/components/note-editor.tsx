import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/states/banner';
import type { Note } from '@/infrastructure/api/generated';
import { changeNote, getNoteEditDraftKey } from '../notes.service';
import { NoteComposer } from './note-composer';

/** Replaces the composer. The edit has its own draft, so a half-written new note is kept. */
export function NoteEditor({ note, onClose }: { note: Note; onClose: () => void }): ReactElement {
  const { t } = useTranslation();

  async function saveEdit(body: string): Promise<void> {
    await changeNote(note, { body });
    onClose();
  }

  return (
    <NoteComposer
      autoFocus
      draftKey={getNoteEditDraftKey(note)}
      placeholder={t('notes.editPlaceholder')}
      onSend={saveEdit}
      banner={
        <Banner
          icon="create-outline"
          tone="primary"
          message={t('notes.editing')}
          action={{ label: t('common.cancel'), onPress: onClose }}
        />
      }
    />
  );
}
