import type { ReactElement } from 'react';
import { max } from 'date-fns/max';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { DateTimeSheet } from '@/components/date-time/date-time-sheet';
import type { SheetControlProps } from '@/components/overlays/sheet';
import { formatIsoDate } from '@/infrastructure/i18n/iso-date';
import { useCurrentTime } from '@/infrastructure/use-current-time.hook';

interface DueDateSheetProps extends SheetControlProps {
  dueDate: string | null;
  onSelect: (dueDate: string) => void;
}

export function DueDateSheet({ dueDate, onSelect, ...controlProps }: DueDateSheetProps): ReactElement {
  const { t } = useTranslation();
  const now = useCurrentTime();
  return (
    <DateTimeSheet
      {...controlProps}
      mode="date"
      title={t('learning.assignment.dueDate')}
      initialValue={dueDate ? max([parseISO(dueDate), now]) : now}
      minDate={now}
      onSelect={(day) => onSelect(formatIsoDate(day))}
    />
  );
}
