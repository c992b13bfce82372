import { memo, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Touchable } from '@/components/controls/touchable';
import { AppText } from '@/components/display/app-text';
import { Avatar } from '@/components/display/avatar';
import { CountBadge } from '@/components/display/count-badge';
import { HighlightedText } from '@/components/display/highlighted-text';
import { Icon } from '@/components/display/icon';
import { Pill } from '@/components/display/pill';
import { Row } from '@/components/layout/stack';
import { createAccessibilityActionProps } from '@/components/lists/row-action';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import { PRIORITY_APPEARANCE, STATUS_APPEARANCE } from '@/domains/tickets/ticket-appearance';
import type { Ticket } from '@/infrastructure/api/generated';
import { useFormatters } from '@/infrastructure/i18n/use-formatters.hook';
import { useOutboxEntries } from '@/infrastructure/outbox/outbox.store';
import { useCurrentTime } from '@/infrastructure/use-current-time.hook';
import { getNextDeadlineStatus } from '../deadline-status';
import { ticketCommentOutboxKind } from '../thread/comments.service';
import { useStyles } from './ticket-list.styles';

interface TicketCardProps extends PropsWithChildren {
  ticket: Ticket;
  searchTerm?: string;
  /** Set only while the list is in selection mode. */
  isSelected?: boolean;
  onToggleSelection?: (ticket: Ticket) => void;
}

export const TicketCard = memo(function TicketCard(props: TicketCardProps): ReactElement {
  const { ticket, searchTerm, isSelected, onToggleSelection, children } = props;
  const { id, title, status, priority, assigneeId, assigneeName, isUnread, unreadCount } = ticket;
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const time = useFormatters().formatTimeOrDay(ticket.lastActivityAt);
  const deadline = getNextDeadlineStatus(t, ticket, useCurrentTime());
  const hasFailedComment = useOutboxEntries(ticketCommentOutboxKind, id).some(({ state }) => state === 'failed');
  const toggleSelection = onToggleSelection && (() => onToggleSelection(ticket));
  const isSelecting = isSelected !== undefined;

  const overline = `#${ticket.number} · ${ticket.category}`;
  const statusLabel = t(`tickets.statuses.${status}`);
  const priorityLabel = t(`tickets.priorities.${priority}`);
  const assigneeLabel = assigneeName ? t('helpdesk.assignedTo', { name: assigneeName }) : t('helpdesk.unassigned');
  const labels = [title, isUnread && t('helpdesk.unread'), statusLabel, priorityLabel, deadline?.label, assigneeLabel];

  return (
    <Touchable
      {...(toggleSelection &&
        createAccessibilityActionProps([{ label: t('helpdesk.bulk.select'), onPress: toggleSelection }]))}
      feedback="highlight"
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      aria-label={[...labels, hasFailedComment && t('messaging.status.failed'), overline, time]
        .filter(Boolean)
        .join(', ')}
      onPress={isSelecting ? toggleSelection : () => navigation.navigate('Ticket', { ticketId: id })}
      onLongPress={toggleSelection}
      style={[styles.card, isSelected && styles.selected]}
    >
      <Row style={styles.header}>
        {isSelecting && <Icon name={isSelected ? 'checkmark-circle' : 'ellipse-outline'} size={18} color="primary" />}
        <AppText variant="caption" color="textMuted" numberOfLines={1} isFlexible>
          {overline}
        </AppText>
        <AppText variant="caption" weight={isUnread ? 'semibold' : 'medium'} color={isUnread ? 'primary' : 'textMuted'}>
          {time}
        </AppText>
        <CountBadge count={unreadCount} />
        {isUnread && unreadCount === 0 && <View style={styles.unreadDot} />}
      </Row>
      <HighlightedText variant="heading" numberOfLines={2} text={title} searchTerm={searchTerm} />
      {children}
      <Row style={styles.footer}>
        <Row gap="xs" isFlexible style={styles.pills}>
          <Pill tone={STATUS_APPEARANCE[status].tone} label={statusLabel} />
          {priority !== 'normal' && <Pill {...PRIORITY_APPEARANCE[priority]} label={priorityLabel} />}
          {deadline && <Pill {...deadline} />}
          {hasFailedComment && <Pill icon="alert-circle-outline" tone="danger" label={t('messaging.status.failed')} />}
        </Row>
        {assigneeId && assigneeName ? (
          <Avatar id={assigneeId} name={assigneeName} size={24} />
        ) : (
          <AppText variant="caption" color="textMuted">
            {assigneeLabel}
          </AppText>
        )}
      </Row>
    </Touchable>
  );
});
