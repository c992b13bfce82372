import type { ReactElement } from 'react';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/display/avatar';
import { IconTile } from '@/components/display/icon-tile';
import { Pill } from '@/components/display/pill';
import { ListRow } from '@/components/lists/list-row';
import { ChannelAvatar } from '@/domains/conversations/components/channel-avatar';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import type { MetricKey, MetricRecord } from '@/infrastructure/api/generated';
import { useFormatters } from '@/infrastructure/i18n/use-formatters.hook';
import { METRIC_TRAITS } from '../metric-traits';
import { RowValue } from './row-value';

interface RecordRowProps {
  metricKey: MetricKey;
  record: MetricRecord;
  /** For a list of one member's records. */
  isMemberOmitted?: boolean;
}

function RecordAvatar({ record: { title, contact, member } }: Pick<RecordRowProps, 'record'>): ReactElement {
  if (contact) return <ChannelAvatar contactId={contact.id} contactName={title} channel={contact.channel} size={40} />;
  return member ? <Avatar {...member} size={40} /> : <IconTile icon="person" tone="neutral" />;
}

function RecordOutcome({ metricKey, record: { value } }: RecordRowProps): ReactElement | null {
  const { t } = useTranslation();
  if (metricKey === 'deadlines_met') {
    return value > 0 ? (
      <Pill tone="success" label={t('analytics.outcomes.met')} />
    ) : (
      <Pill tone="danger" label={t('analytics.outcomes.missed')} />
    );
  }
  if (metricKey === 'course_completion') {
    return value > 0 ? (
      <Pill tone="success" label={t('analytics.outcomes.completed')} />
    ) : (
      <Pill label={t('analytics.outcomes.unfinished')} />
    );
  }
  return METRIC_TRAITS[metricKey].unit === 'count' ? null : <RowValue metricKey={metricKey} value={value} />;
}

export function RecordRow({ metricKey, record, isMemberOmitted = false }: RecordRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDayAndMonth } = useFormatters();
  const navigation = useAppNavigation();
  const { recordType } = METRIC_TRAITS[metricKey];
  const day = formatDayAndMonth(parseISO(record.date));

  function openRecord(): void {
    if (recordType === 'ticket') navigation.navigate('Ticket', { ticketId: record.targetId });
    else if (recordType === 'session') navigation.navigate('AttendanceRecord', { recordId: record.targetId });
    else if (recordType === 'enrollment') navigation.navigate('CourseProgress', { courseId: record.targetId });
    else navigation.navigate('Conversation', { conversationId: record.targetId });
  }

  return (
    <ListRow
      leading={<RecordAvatar record={record} />}
      title={record.title}
      subtitle={
        isMemberOmitted || recordType === 'session'
          ? day
          : `${day} · ${record.member?.name ?? t('analytics.unassigned')}`
      }
      trailing={<RecordOutcome metricKey={metricKey} record={record} />}
      hasChevron
      onPress={openRecord}
    />
  );
}
