import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '@/components/overlays/option-sheet';
import type { SheetControlProps } from '@/components/overlays/sheet';
import { STATUS_APPEARANCE } from '@/domains/tickets/ticket-appearance';
import type { TicketStatus } from '@/infrastructure/api/generated';

interface StatusSheetProps extends SheetControlProps {
  statuses: TicketStatus[];
  onSelect: (status: TicketStatus) => void;
}

export function StatusSheet({ statuses, ...sheetProps }: StatusSheetProps): ReactElement {
  const { t } = useTranslation();
  const options = statuses
    .filter((status) => status !== 'new')
    .map((status) => ({
      value: status,
      icon: STATUS_APPEARANCE[status].icon,
      label: t(`tickets.statuses.${status}`),
      description: t(`helpdesk.transitions.${status}`),
    }));
  return <OptionSheet {...sheetProps} title={t('helpdesk.fields.status')} options={options} />;
}
