import type { ReactElement } from 'react';
import { addWeeks } from 'date-fns/addWeeks';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/controls/chip';
import { ChipGroup } from '@/components/controls/chip-group';
import { Card } from '@/components/layout/card';
import { Section } from '@/components/layout/section';
import { ListRow } from '@/components/lists/list-row';
import { useSheet } from '@/components/overlays/use-sheet.hook';
import { formatIsoDate } from '@/infrastructure/i18n/iso-date';
import { useFormatters } from '@/infrastructure/i18n/use-formatters.hook';
import { useCurrentTime } from '@/infrastructure/use-current-time.hook';
import { DueDateSheet } from './due-date-sheet';

interface DueDateFieldProps {
  dueDate: string | null;
  onChange: (dueDate: string | null) => void;
}

export function DueDateField({ dueDate, onChange }: DueDateFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatWeekdayDate } = useFormatters();
  const now = useCurrentTime();
  const sheet = useSheet();
  const presets = [
    { label: t('learning.assignment.inOneWeek'), value: formatIsoDate(addWeeks(now, 1)) },
    { label: t('learning.assignment.inTwoWeeks'), value: formatIsoDate(addWeeks(now, 2)) },
    { label: t('learning.assignment.noDueDate'), value: null },
  ];

  return (
    <Section title={t('learning.assignment.dueDate')}>
      <Card hasDividers>
        <ListRow
          hasChevron
          icon="calendar-outline"
          title={dueDate ? formatWeekdayDate(parseISO(dueDate)) : t('learning.assignment.noDueDateValue')}
          onPress={sheet.openSheet}
        />
      </Card>
      <ChipGroup>
        {presets.map(({ label, value }) => (
          <Chip key={label} label={label} isSelected={value === dueDate} onPress={() => onChange(value)} />
        ))}
      </ChipGroup>
      <DueDateSheet {...sheet.controlProps} dueDate={dueDate} onSelect={onChange} />
    </Section>
  );
}
