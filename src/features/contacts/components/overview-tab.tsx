import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/layout/section';
import { PinnedNotes } from '@/domains/notes/components/pinned-notes';
import type { ContactDetail, ContactOverview } from '@/infrastructure/api/generated';
import { usePaginatedQuery } from '@/infrastructure/cache/use-paginated-query.hook';
import { createTimelineQuery } from '../contact-record-queries';
import { ContactDetailsCard } from './contact-details-card';
import { ContactTabList } from './contact-tab-list';
import { NextFollowUpCard } from './next-follow-up-card';
import { TimelineEntryRow } from './timeline-entry-row';

interface OverviewTabProps {
  contact: ContactDetail;
  overview: ContactOverview | undefined;
  header: ReactNode;
  onOpenNotes: () => void;
}

export function OverviewTab({ contact, overview, header, onOpenNotes }: OverviewTabProps): ReactElement {
  const { t } = useTranslation();
  const query = usePaginatedQuery(createTimelineQuery(contact.id));
  return (
    <ContactTabList
      query={query}
      header={header}
      renderRow={(entry) => <TimelineEntryRow entry={entry} onOpenNotes={onOpenNotes} />}
    >
      <ContactDetailsCard contact={contact} overview={overview} />
      <PinnedNotes parent={{ contactId: contact.id, conversationId: null }} onPress={onOpenNotes} />
      {query.data?.items.length !== 0 && (
        <Section title={t('contactRecord.timeline.title')}>
          {overview?.nextFollowUp && <NextFollowUpCard followUp={overview.nextFollowUp} />}
        </Section>
      )}
    </ContactTabList>
  );
}
