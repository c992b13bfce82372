import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/layout/section';
import { createContactOverviewQuery } from '@/domains/contacts/contact-queries';
import { PinnedNotes } from '@/domains/notes/components/pinned-notes';
import type { ContactDetail } from '@/infrastructure/api/generated';
import { usePaginatedQuery } from '@/infrastructure/cache/use-paginated-query.hook';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { createTimelineQuery } from '../contact-activity-queries';
import { ContactDetailsCard } from './contact-details-card';
import { ContactTabList, type TabScrollProps } from './contact-tab-list';
import { NextFollowUpRow } from './next-follow-up-row';
import { TimelineEntryRow } from './timeline-entry-row';

interface OverviewTabProps extends TabScrollProps {
  contact: ContactDetail;
  onOpenNotes: () => void;
}

export function OverviewTab({ contact, onOpenNotes, ...scrollProps }: OverviewTabProps): ReactElement {
  const { t } = useTranslation();
  const overview = useQuery(createContactOverviewQuery(contact.id)).data;
  const query = usePaginatedQuery(createTimelineQuery(contact.id));
  return (
    <ContactTabList
      {...scrollProps}
      query={query}
      topRow={overview?.nextFollowUp && <NextFollowUpRow followUp={overview.nextFollowUp} />}
      renderRow={(entry) => <TimelineEntryRow entry={entry} onOpenNotes={onOpenNotes} />}
    >
      <ContactDetailsCard contact={contact} overview={overview} />
      <PinnedNotes parent={{ contactId: contact.id, conversationId: null }} onPress={onOpenNotes} />
      {query.data?.items.length !== 0 && <Section title={t('contactRecord.timeline.title')} />}
    </ContactTabList>
  );
}
