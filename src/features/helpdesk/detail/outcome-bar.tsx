import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/button';
import { AppText } from '@/components/display/app-text';
import { IconTile } from '@/components/display/icon-tile';
import { Column, Row } from '@/components/layout/stack';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import { useProfile } from '@/domains/session/session.store';
import type { TicketDetail } from '@/infrastructure/api/generated';
import { useFormatters } from '@/infrastructure/i18n/use-formatters.hook';
import type { TicketControlProps } from '../sheets/ticket-sheets';
import { useStyles } from './ticket-detail.styles';

function ClosedNotice({ ticket: { id, closeReason } }: { ticket: TicketDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <>
      {closeReason && (
        <AppText variant="bodySmall" color="textMuted" isCentered>
          {t(`helpdesk.outcome.closeReasons.${closeReason}`)}
        </AppText>
      )}
      <Button
        variant="secondary"
        icon="add"
        label={t('helpdesk.outcome.continue')}
        onPress={() => navigation.navigate('NewTicket', { previousTicketId: id })}
      />
    </>
  );
}

function ConfirmationPrompt({
  ticket: { reopenWindowEndsAt, transitions },
  onOpenSheet,
}: TicketControlProps): ReactElement {
  const { t } = useTranslation();
  const { formatWeekdayDate } = useFormatters();
  const canReopen = reopenWindowEndsAt !== null && transitions.includes('in_progress');

  return (
    <>
      <Row gap="md">
        <IconTile icon="checkmark-done" tone="success" />
        <Column isFlexible>
          <AppText weight="semibold">{t('helpdesk.outcome.question')}</AppText>
          {canReopen && (
            <AppText variant="caption" color="textMuted">
              {t('helpdesk.outcome.reopenWindow', { date: formatWeekdayDate(reopenWindowEndsAt) })}
            </AppText>
          )}
        </Column>
      </Row>
      <Row>
        {canReopen && (
          <Button
            variant="secondary"
            label={t('helpdesk.reopening.action')}
            isFlexible
            onPress={() => onOpenSheet('reopening')}
          />
        )}
        <Button label={t('helpdesk.outcome.confirm')} isFlexible onPress={() => onOpenSheet('rating')} />
      </Row>
    </>
  );
}

/** Asks the raiser to confirm a resolved ticket, and tells everyone how a closed one ended. */
export function OutcomeBar({ ticket, onOpenSheet }: TicketControlProps): ReactElement | null {
  const styles = useStyles();
  const isRaiser = useProfile().member.id === ticket.raisedBy;
  const needsConfirmation = ticket.status === 'resolved' && isRaiser;
  if (!needsConfirmation && ticket.status !== 'closed') return null;

  return (
    <Column gap="md" style={styles.outcomeBar}>
      {needsConfirmation ? (
        <ConfirmationPrompt ticket={ticket} onOpenSheet={onOpenSheet} />
      ) : (
        <ClosedNotice ticket={ticket} />
      )}
    </Column>
  );
}
