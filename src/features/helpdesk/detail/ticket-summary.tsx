import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/controls/chip';
import { ChipRow } from '@/components/controls/chip-row';
import { AppText } from '@/components/display/app-text';
import { Pill } from '@/components/display/pill';
import { Column, Row } from '@/components/layout/stack';
import { getFirstName } from '@/domains/members/first-name';
import { useHasRole } from '@/domains/session/session.store';
import { PRIORITY_APPEARANCE } from '@/domains/tickets/ticket-appearance';
import type { Ticket } from '@/infrastructure/api/generated';
import type { TicketControlProps } from '../sheets/ticket-sheets';
import { StatusProgress } from './status-progress';
import { useStyles } from './ticket-detail.styles';

const MAX_SHORT_TITLE_LENGTH = 70;

export function hasLongTitle({ title }: Ticket): boolean {
  return title.length > MAX_SHORT_TITLE_LENGTH;
}

function FieldChips({ ticket, onOpenSheet }: TicketControlProps): ReactElement {
  const { assigneeName, category } = ticket;
  const { t } = useTranslation();
  const isManager = useHasRole('manager');
  const status = t(`tickets.statuses.${ticket.status}`);
  const priority = t(`tickets.priorities.${ticket.priority}`);

  return (
    <ChipRow>
      {ticket.transitions.length > 0 && (
        <Chip
          label={status}
          accessibilityLabel={`${t('helpdesk.fields.status')}: ${status}`}
          hasCaret
          onPress={() => onOpenSheet('status')}
        />
      )}
      {isManager && (
        <Chip
          icon="person-outline"
          label={assigneeName ? getFirstName(assigneeName) : t('helpdesk.actions.assign')}
          accessibilityLabel={assigneeName ? t('helpdesk.assignedTo', { name: assigneeName }) : undefined}
          hasCaret
          onPress={() => onOpenSheet('assignee')}
        />
      )}
      <Chip
        icon={PRIORITY_APPEARANCE[ticket.priority].icon}
        iconColor={PRIORITY_APPEARANCE[ticket.priority].tone}
        label={priority}
        accessibilityLabel={`${t('helpdesk.fields.priority')}: ${priority}`}
        hasCaret
        onPress={() => onOpenSheet('priority')}
      />
      <Chip
        label={category}
        accessibilityLabel={`${t('helpdesk.fields.category')}: ${category}`}
        hasCaret
        onPress={() => onOpenSheet('category')}
      />
    </ChipRow>
  );
}

function FieldPills({ ticket: { assigneeName, priority, category } }: { ticket: Ticket }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row gap="xs" style={styles.pills}>
      <Pill
        icon="person-outline"
        label={assigneeName ? t('helpdesk.assignedTo', { name: assigneeName }) : t('helpdesk.unassigned')}
      />
      <Pill {...PRIORITY_APPEARANCE[priority]} label={t(`tickets.priorities.${priority}`)} />
      <Pill label={category} />
    </Row>
  );
}

export function TicketSummary({ ticket, onOpenSheet }: TicketControlProps): ReactElement {
  const styles = useStyles();
  const isEditable = ticket.canManage && ticket.status !== 'closed';
  return (
    <Column style={styles.summary}>
      <Column gap="md" style={styles.gutters}>
        <AppText variant={hasLongTitle(ticket) ? 'heading' : 'title'} selectable>
          {ticket.title}
        </AppText>
        <StatusProgress ticket={ticket} />
      </Column>
      {isEditable ? <FieldChips ticket={ticket} onOpenSheet={onOpenSheet} /> : <FieldPills ticket={ticket} />}
    </Column>
  );
}
