import type { ReactElement } from 'react';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isPast } from 'date-fns/isPast';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/display/avatar';
import { IconTile } from '@/components/display/icon-tile';
import { ListRow, type ListRowProps } from '@/components/lists/list-row';
import { ChannelAvatar } from '@/domains/conversations/components/channel-avatar';
import { useDocument } from '@/domains/documents/use-document.hook';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import { getCurrentProfile } from '@/domains/session/session.store';
import type { AssistantCard } from '@/infrastructure/api/generated';
import { formatDuration, formatHoursAndMinutes } from '@/infrastructure/i18n/durations';
import { useFormatters } from '@/infrastructure/i18n/use-formatters.hook';
import { formatDueTime, formatTimeRange } from './card-format';
import { LEADING_SIZE } from './card-heading';

type RecordCard = Exclude<AssistantCard, { type: 'draft' }>;
type StoredRecordCard = Exclude<RecordCard, { type: 'document' }>;

function useRowProps(record: StoredRecordCard): ListRowProps {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const navigation = useAppNavigation();

  function formatFollowUp(dueAt: string): string {
    if (!isPast(dueAt)) return formatDueTime(dueAt, formatters);
    const overdueMinutes = Math.max(differenceInMinutes(new Date(), dueAt), 1);
    return t('assistant.cards.overdue', { duration: formatDuration(overdueMinutes) });
  }

  switch (record.type) {
    case 'event':
      return {
        leading: <IconTile icon="calendar" tone="danger" size={LEADING_SIZE} />,
        title: record.title,
        subtitle: formatTimeRange(record, formatters),
        onPress: () => navigation.navigate('Event', { eventId: record.id }),
      };
    case 'shift':
      return {
        leading: <IconTile icon="time" tone="success" size={LEADING_SIZE} />,
        title: t('assistant.cards.shift'),
        subtitle: formatTimeRange(record, formatters),
        onPress: () => navigation.navigate('Attendance', { tab: 'me' }),
      };
    case 'hours':
      return {
        leading: <IconTile icon="time" tone="success" size={LEADING_SIZE} />,
        title: t('assistant.cards.hours', { duration: formatHoursAndMinutes(record.workedMinutes) }),
        subtitle: t('assistant.cards.week', { date: formatters.formatWeekdayDate(parseISO(record.fromDate)) }),
        onPress: () =>
          navigation.navigate('AttendanceHistory', { memberId: getCurrentProfile().member.id, date: record.fromDate }),
      };
    case 'ticket':
      return {
        leading: <IconTile icon="help-buoy" tone="warning" size={LEADING_SIZE} />,
        title: record.title,
        subtitle: `#${record.number} · ${t(`tickets.statuses.${record.status}`)}`,
        onPress: () => navigation.navigate('Ticket', { ticketId: record.id }),
      };
    case 'course':
      return {
        leading: <IconTile icon="school" tone="success" size={LEADING_SIZE} />,
        title: record.title,
        subtitle: t('assistant.cards.progress', { percent: record.progressPct }),
        onPress: () => navigation.navigate('Course', { courseId: record.id }),
      };
    case 'contact':
      return {
        leading: <Avatar id={record.id} name={record.name} size={LEADING_SIZE} />,
        title: record.name,
        subtitle: record.detail ?? undefined,
        onPress: () => navigation.navigate('Contact', { contactId: record.id }),
      };
    case 'follow_up':
    case 'waiting_customer':
      return {
        leading: <ChannelAvatar {...record} size={LEADING_SIZE} />,
        title: record.contactName,
        subtitle: record.type === 'follow_up' ? formatFollowUp(record.dueAt) : t('assistant.cards.waiting'),
        onPress: () => navigation.navigate('Conversation', { conversationId: record.conversationId }),
      };
  }
}

function StoredRecordRow({ record }: { record: StoredRecordCard }): ReactElement {
  return <ListRow {...useRowProps(record)} hasChevron />;
}

/** Loads the document, so that its name shows only while the member has access. */
function DocumentRow({ documentId }: { documentId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: document, isUnavailable } = useDocument(documentId);

  return (
    <ListRow
      leading={<IconTile icon={isUnavailable ? 'lock-closed' : 'document-text'} tone="warning" size={LEADING_SIZE} />}
      title={isUnavailable ? t('documents.card.unavailableTitle') : (document?.name ?? t('documents.document'))}
      onPress={() => navigation.navigate('Document', { documentId })}
      hasChevron
    />
  );
}

export function RecordRow({ record }: { record: RecordCard }): ReactElement {
  return record.type === 'document' ? <DocumentRow documentId={record.id} /> : <StoredRecordRow record={record} />;
}
