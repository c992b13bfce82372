import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/controls/icon-button';
import { Touchable } from '@/components/controls/touchable';
import { AppText } from '@/components/display/app-text';
import { Icon } from '@/components/display/icon';
import { DetailHeader } from '@/components/layout/screen-header';
import { Row } from '@/components/layout/stack';
import { showErrorToast } from '@/components/overlays/toast.store';
import { useProfile } from '@/domains/session/session.store';
import type { TicketDetail } from '@/infrastructure/api/generated';
import { listMenuActions } from '../sheets/menu-actions';
import { resolveTicket } from '../ticket-actions.service';
import { useStyles } from './ticket-detail.styles';

function ResolveButton({ ticketId }: { ticketId: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable onPress={() => void resolveTicket(ticketId).catch(showErrorToast)} style={styles.resolveButton}>
      <Row gap="xs" style={styles.resolvePill}>
        <Icon name="checkmark" size={16} color="onFill" />
        <AppText variant="bodySmall" weight="semibold" color="onFill">
          {t('helpdesk.actions.resolve')}
        </AppText>
      </Row>
    </Touchable>
  );
}

export function TicketHeader({ ticket, onOpenMenu }: { ticket: TicketDetail; onOpenMenu: () => void }): ReactElement {
  const { t } = useTranslation();
  const hasMenu = listMenuActions(ticket, useProfile().member).length > 0;
  // The status changes optimistically, before the server sends the transitions that follow from it.
  const canResolve = ticket.status !== 'resolved' && ticket.transitions.includes('resolved');

  return (
    <DetailHeader
      title={
        <AppText variant="heading" role="heading" numberOfLines={1}>
          {t('tickets.numbered', { number: ticket.number })}
        </AppText>
      }
      actions={
        <>
          {canResolve && <ResolveButton ticketId={ticket.id} />}
          {hasMenu && <IconButton icon="ellipsis-horizontal" label={t('common.moreActions')} onPress={onOpenMenu} />}
        </>
      }
    />
  );
}
