import type { ReactElement } from 'react';
import { isFuture } from 'date-fns/isFuture';
import { useTranslation } from 'react-i18next';
import { getFirstName } from '@/domains/members/first-name';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import type { ContactOverview } from '@/infrastructure/api/generated';
import { useFormatters } from '@/infrastructure/i18n/use-formatters.hook';
import { TimelineRow } from './timeline-row';

export function NextFollowUpRow({
  followUp,
}: {
  followUp: NonNullable<ContactOverview['nextFollowUp']>;
}): ReactElement {
  const { conversationId, followUpAt, assigneeName } = followUp;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDay, formatTime } = useFormatters();
  const dueTime = t('contactRecord.timeline.dayAndTime', { day: formatDay(followUpAt), time: formatTime(followUpAt) });
  const isDue = !isFuture(followUpAt);

  return (
    <TimelineRow
      icon="alarm"
      tone={isDue ? 'danger' : 'primary'}
      title={t(isDue ? 'contactRecord.timeline.followUpDue' : 'contactRecord.timeline.nextFollowUp')}
      subtitle={assigneeName ? `${dueTime} · ${getFirstName(assigneeName)}` : dueTime}
      hasChevron
      onPress={() => navigation.push('Conversation', { conversationId })}
    />
  );
}
