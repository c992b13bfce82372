import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/controls/chip';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import type { TicketReference } from '@/infrastructure/api/generated';

export function LinkedTicketChip({ ticket: { id, number, status } }: { ticket: TicketReference }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Chip
      icon={status === 'resolved' ? 'checkmark-circle' : 'help-buoy'}
      iconColor={status === 'resolved' ? 'success' : 'violet'}
      label={`#${number}`}
      accessibilityLabel={`${t('tickets.numbered', { number })}, ${t(`tickets.statuses.${status}`)}`}
      onPress={() => navigation.push('Ticket', { ticketId: id })}
    />
  );
}
