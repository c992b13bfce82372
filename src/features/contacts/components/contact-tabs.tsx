import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SegmentedControl } from '@/components/controls/segmented-control';
import { createContactOverviewQuery } from '@/domains/contacts/contact-queries';
import { NotesPanel } from '@/domains/notes/components/notes-panel';
import type { ContactDetail } from '@/infrastructure/api/generated';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { ContactActions } from './contact-actions';
import { ContactProfile } from './contact-profile';
import { useStyles } from './contact-profile.styles';
import { ConversationsTab } from './conversations-tab';
import { OverviewTab } from './overview-tab';

const TABS = ['overview', 'conversations', 'notes'] as const;

type ContactTab = (typeof TABS)[number];

interface ContactTabsProps {
  contact: ContactDetail;
  tab: ContactTab;
  onSelectTab: (tab: ContactTab) => void;
}

export function ContactTabs({ contact, tab, onSelectTab }: ContactTabsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const overview = useQuery(createContactOverviewQuery(contact.id)).data;
  const openNotes = (): void => onSelectTab('notes');

  // The profile is the header of each tab's list, so that it scrolls away on a small screen.
  const header = (
    <View style={styles.header}>
      <ContactProfile contact={contact} />
      <ContactActions contact={contact} onAddNote={openNotes} />
      <SegmentedControl
        variant="underline"
        options={TABS.map((value) => ({ value, label: t(`contactRecord.tabs.${value}`) }))}
        selectedValue={tab}
        onSelect={onSelectTab}
      />
    </View>
  );

  if (tab === 'notes') return <NotesPanel parent={{ contactId: contact.id, conversationId: null }} header={header} />;
  if (tab === 'conversations') return <ConversationsTab contact={contact} header={header} />;
  return <OverviewTab contact={contact} overview={overview} header={header} onOpenNotes={openNotes} />;
}
