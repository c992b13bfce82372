import type { ReactElement } from 'react';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isAfter } from 'date-fns/isAfter';
import { isSameDay } from 'date-fns/isSameDay';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/display/avatar';
import { IconTile } from '@/components/display/icon-tile';
import { Pill } from '@/components/display/pill';
import { ListRow } from '@/components/lists/list-row';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import type { PriorityItem } from '@/infrastructure/api/generated';
import { formatDuration } from '@/infrastructure/i18n/durations';
import { useFormatters } from '@/infrastructure/i18n/use-formatters.hook';

interface PriorityItemProps {
  item: PriorityItem;
  now: Date;
}

export function isTicketItem({ type }: PriorityItem): boolean {
  return type === 'ticket_first_response' || type === 'ticket_resolution';
}

function UrgencyPill({ item: { type, dueAt }, now }: PriorityItemProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime, formatDay } = useFormatters();

  if (type === 'follow_up') return <Pill icon="alarm-outline" tone="primary" label={t('home.priority.followUp')} />;
  if (!isAfter(dueAt, now)) return <Pill icon="alert-circle-outline" tone="danger" label={t('replyTarget.overdue')} />;
  const label = isSameDay(dueAt, now) ? t('home.priority.dueBy', { time: formatTime(dueAt) }) : formatDay(dueAt);
  return <Pill icon="time-outline" tone="warning" label={label} />;
}

export function PriorityItemRow({ item, now }: PriorityItemProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isTicket = isTicketItem(item);
  const overdueMinutes = Math.max(differenceInMinutes(now, item.dueAt), 1);

  return (
    <ListRow
      title={item.title}
      subtitle={t(`home.priority.types.${item.type}`, { duration: formatDuration(overdueMinutes) })}
      leading={
        isTicket ? (
          <IconTile icon="help-buoy" tone="violet" />
        ) : (
          <Avatar id={item.personId} name={item.title} size={40} />
        )
      }
      trailing={
        <View>
          <UrgencyPill item={item} now={now} />
        </View>
      }
      onPress={() =>
        isTicket
          ? navigation.navigate('Ticket', { ticketId: item.entityId })
          : navigation.navigate('Conversation', { conversationId: item.entityId })
      }
    />
  );
}
