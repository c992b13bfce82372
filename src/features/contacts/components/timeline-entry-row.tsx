import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { collapseWhitespace } from '@/components/display/collapse-whitespace';
import { getFirstName } from '@/domains/members/first-name';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import type { ContactTimelineEntry } from '@/infrastructure/api/generated';
import { useFormatters } from '@/infrastructure/i18n/use-formatters.hook';
import { ContactChangeRow } from './contact-change-row';
import { ContactConversationRow } from './contact-conversation-row';
import { TimelineRow } from './timeline-row';

interface TimelineEntryRowProps {
  entry: ContactTimelineEntry;
  onOpenNotes: () => void;
}

export function TimelineEntryRow({ entry, onOpenNotes }: TimelineEntryRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDay, formatTime } = useFormatters();

  switch (entry.kind) {
    case 'conversation':
      return <ContactConversationRow {...entry} />;
    case 'change':
      return <ContactChangeRow change={entry} />;
    case 'note':
      return (
        <TimelineRow
          icon="create"
          tone="warning"
          title={
            entry.authorName
              ? t('contactRecord.timeline.noteBy', { name: getFirstName(entry.authorName) })
              : t('contactRecord.actions.note')
          }
          subtitle={collapseWhitespace(entry.preview) || undefined}
          occurredAt={entry.occurredAt}
          onPress={onOpenNotes}
        />
      );
    case 'ticket':
      return (
        <TimelineRow
          icon="help-buoy"
          tone="violet"
          title={`${t('tickets.numbered', { number: entry.number })} · ${t(`tickets.statuses.${entry.status}`)}`}
          subtitle={entry.title}
          occurredAt={entry.occurredAt}
          onPress={() => navigation.push('Ticket', { ticketId: entry.id })}
        />
      );
    case 'follow_up':
      return (
        <TimelineRow
          icon="alarm"
          tone="teal"
          title={t(`contactRecord.timeline.followUps.${entry.action}`)}
          subtitle={t('contactRecord.timeline.dayAndTime', {
            day: formatDay(entry.followUpAt),
            time: formatTime(entry.followUpAt),
          })}
          occurredAt={entry.occurredAt}
          onPress={() => navigation.push('Conversation', { conversationId: entry.conversationId })}
        />
      );
  }
}
