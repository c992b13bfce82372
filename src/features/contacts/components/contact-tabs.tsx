import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollViewProps, View } from 'react-native';
import { SegmentedControl } from '@/components/controls/segmented-control';
import { HiddenWhileTyping } from '@/domains/messaging/components/hidden-while-typing';
import { NotesPanel } from '@/domains/notes/components/notes-panel';
import type { ContactDetail } from '@/infrastructure/api/generated';
import { ContactActions } from './contact-actions';
import { ContactProfile } from './contact-profile';
import { useStyles } from './contact-profile.styles';
import { ConversationsTab } from './conversations-tab';
import { OverviewTab } from './overview-tab';

const TABS = ['overview', 'conversations', 'notes'] as const;

type ContactTab = (typeof TABS)[number];

interface ContactTabsProps extends Pick<ScrollViewProps, 'onScroll'> {
  contact: ContactDetail;
  tab: ContactTab;
  noteId?: string;
  onSelectTab: (tab: ContactTab) => void;
}

export function ContactTabs({ contact, tab, noteId, onSelectTab, onScroll }: ContactTabsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  // The key of the notes panel: each press of the Note action mounts it again, which focuses its input.
  const [noteActionCount, setNoteActionCount] = useState(0);

  function selectTab(selectedTab: ContactTab): void {
    setNoteActionCount(0);
    onSelectTab(selectedTab);
  }

  function startNote(): void {
    setNoteActionCount(noteActionCount + 1);
    onSelectTab('notes');
  }

  // The profile is the header of each tab's list, so that it scrolls away on a small screen.
  const header = (
    <View style={styles.header}>
      <ContactProfile contact={contact} />
      <ContactActions contact={contact} onAddNote={startNote} />
      <SegmentedControl
        variant="underline"
        options={TABS.map((value) => ({ value, label: t(`contactRecord.tabs.${value}`) }))}
        selectedValue={tab}
        onSelect={selectTab}
      />
    </View>
  );

  switch (tab) {
    case 'overview':
      return (
        <OverviewTab contact={contact} header={header} onScroll={onScroll} onOpenNotes={() => selectTab('notes')} />
      );
    case 'conversations':
      return <ConversationsTab contact={contact} header={header} onScroll={onScroll} />;
    case 'notes':
      return (
        <NotesPanel
          key={noteActionCount}
          parent={{ contactId: contact.id, conversationId: null }}
          noteId={noteId}
          header={<HiddenWhileTyping>{header}</HiddenWhileTyping>}
          autoFocus={noteActionCount > 0}
          onScroll={onScroll}
        />
      );
  }
}
