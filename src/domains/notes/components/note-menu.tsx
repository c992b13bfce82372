import type { ReactElement } from 'react';
import { copyText } from '../../messaging/clipboard.service';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/layout/card';
import { ListRow } from '@/components/lists/list-row';
import { requestConfirmation } from '@/components/overlays/confirmation.store';
import { Sheet, type SheetControlProps } from '@/components/overlays/sheet';
import { showErrorToast } from '@/components/overlays/toast.store';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import { useProfile } from '@/domains/session/session.store';
import type { Note } from '@/infrastructure/api/generated';
import { playSelectionHaptic } from '@/infrastructure/haptics';
import { changeNote, removeNote } from '../notes.service';

interface NoteMenuProps extends SheetControlProps {
  note: Note;
  /** The conversation on screen, which the menu does not offer to open. */
  currentConversationId: string | null;
  onEdit: (note: Note) => void;
}

export function NoteMenu({ note, currentConversationId, onEdit, ...sheetProps }: NoteMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isAuthor = useProfile().member.id === note.authorId;
  const { conversationId, isPinned } = note;

  function createPressHandler(runAction: () => Promise<void> | void): () => void {
    return () => {
      playSelectionHaptic();
      sheetProps.onClose();
      Promise.resolve(runAction()).catch(showErrorToast);
    };
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('notes.deletion.title'),
      message: t('notes.deletion.message'),
      confirmLabel: t('notes.deletion.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await removeNote(note);
  }

  return (
    <Sheet {...sheetProps}>
      <Card hasDividers>
        <ListRow
          icon="pin-outline"
          title={isPinned ? t('notes.actions.unpin') : t('notes.actions.pin')}
          subtitle={isPinned ? undefined : t('notes.actions.pinDescription')}
          onPress={createPressHandler(() => changeNote(note, { isPinned: !isPinned }))}
        />
        {note.body !== '' && (
          <ListRow
            icon="copy-outline"
            title={t('notes.actions.copy')}
            onPress={createPressHandler(() => copyText(note.body))}
          />
        )}
        {conversationId !== null && conversationId !== currentConversationId && (
          <ListRow
            icon="chatbubble-outline"
            title={t('notes.actions.openConversation')}
            onPress={createPressHandler(() => navigation.push('Conversation', { conversationId }))}
          />
        )}
        {isAuthor && (
          <ListRow icon="create-outline" title={t('common.edit')} onPress={createPressHandler(() => onEdit(note))} />
        )}
        {isAuthor && (
          <ListRow
            icon="trash-outline"
            title={t('common.delete')}
            isDestructive
            onPress={createPressHandler(confirmDeletion)}
          />
        )}
      </Card>
    </Sheet>
  );
}
