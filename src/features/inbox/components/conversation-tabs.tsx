import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '@/components/controls/segmented-control';
import { formatBadgeCount } from '@/components/display/count-badge';
import { HiddenWhileTyping } from '@/domains/messaging/components/hidden-while-typing';
import { NotesPanel } from '@/domains/notes/components/notes-panel';
import { PinnedNotes } from '@/domains/notes/components/pinned-notes';
import { createNoteSummaryQuery } from '@/domains/notes/note-queries';
import type { StackParams } from '@/domains/routes/route-params';
import type { Conversation } from '@/infrastructure/api/generated';
import { useQuery } from '@/infrastructure/cache/use-query.hook';

type ConversationTab = NonNullable<StackParams['Conversation']['tab']>;

interface ConversationTabsProps extends PropsWithChildren {
  conversation: Conversation;
  selectedTab: ConversationTab;
  noteId?: string;
  onSelectTab: (tab: ConversationTab) => void;
}

/** `children` is the Messages tab. It unmounts under Notes, so that no unseen message is marked as read. */
export function ConversationTabs({
  conversation,
  selectedTab,
  noteId,
  onSelectTab,
  children,
}: ConversationTabsProps): ReactElement {
  const { t } = useTranslation();
  const parent = { contactId: conversation.contactId, conversationId: conversation.id };
  const noteCount = useQuery(createNoteSummaryQuery(parent)).data?.noteCount ?? 0;
  const notesLabel =
    noteCount > 0 ? t('notes.tabs.notesWithCount', { noteCount: formatBadgeCount(noteCount) }) : t('notes.tabs.notes');
  const messagesLabel =
    selectedTab === 'notes' && conversation.unreadCount > 0
      ? t('notes.tabs.messagesWithUnread', { unreadCount: formatBadgeCount(conversation.unreadCount) })
      : t('notes.tabs.messages');

  return (
    <>
      <HiddenWhileTyping>
        <SegmentedControl
          variant="underline"
          options={[
            { value: 'messages', label: messagesLabel },
            { value: 'notes', label: notesLabel },
          ]}
          selectedValue={selectedTab}
          onSelect={onSelectTab}
        />
        {selectedTab === 'messages' && (
          <PinnedNotes parent={parent} variant="banner" onPress={() => onSelectTab('notes')} />
        )}
      </HiddenWhileTyping>
      {selectedTab === 'notes' ? <NotesPanel key={conversation.id} parent={parent} noteId={noteId} /> : children}
    </>
  );
}
