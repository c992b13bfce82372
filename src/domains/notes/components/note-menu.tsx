import type { ReactElement } from 'react';
import { ActionSheet, type SheetAction } from '@/components/overlays/action-sheet';
import { copyText } from '../../messaging/clipboard.service';
import { useTranslation } from 'react-i18next';
import { requestConfirmation } from '@/components/overlays/confirmation.store';
import type { SheetControlProps } from '@/components/overlays/sheet';
import { showErrorToast } from '@/components/overlays/toast.store';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import type { Note } from '@/infrastructure/api/generated';
import { useHasRole, useProfile } from '../../session/session.store';
import { changeNote, removeNote } from '../notes.service';

interface NoteMenuProps extends SheetControlProps {
  note: Note;
  /** The conversation on screen, which the menu does not offer to open. */
  currentConversationId: string | null;
  onEdit: (note: Note) => void;
  onDeleted: (note: Note) => void;
}

export function NoteMenu({
  note,
  currentConversationId,
  onEdit,
  onDeleted,
  ...sheetProps
}: NoteMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isAuthor = useProfile().member.id === note.authorId;
  const isManager = useHasRole('manager');
  const { conversationId, isPinned } = note;
  const isAutomationNote = note.authorId === null;

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('notes.deletion.title'),
      message: t('notes.deletion.message'),
      confirmLabel: t('notes.deletion.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await removeNote(note);
    onDeleted(note);
  }

  const actions: SheetAction[] = [
    {
      icon: 'pin-outline',
      label: isPinned ? t('notes.actions.unpin') : t('notes.actions.pin'),
      description: isPinned ? undefined : t('notes.actions.pinDescription'),
      onPress: () => void changeNote(note, { isPinned: !isPinned }).catch(showErrorToast),
    },
    {
      icon: 'copy-outline',
      label: t('messaging.menu.copy'),
      isHidden: note.body === '',
      onPress: () => void copyText(note.body).catch(showErrorToast),
    },
    {
      icon: 'chatbubble-outline',
      label: t('notes.actions.openConversation'),
      isHidden: conversationId === null || conversationId === currentConversationId,
      onPress: () => {
        if (conversationId) navigation.push('Conversation', { conversationId });
      },
    },
    { icon: 'create-outline', label: t('common.edit'), isHidden: !isAuthor, onPress: () => onEdit(note) },
    {
      icon: 'trash-outline',
      label: t('common.delete'),
      isDestructive: true,
      isHidden: isAutomationNote ? !isManager : !isAuthor,
      onPress: () => void confirmDeletion().catch(showErrorToast),
    },
  ];

  return <ActionSheet {...sheetProps} actions={actions} />;
}
