import type { ReactElement } from 'react';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { IconButton } from '@/components/controls/icon-button';
import { AppText } from '@/components/display/app-text';
import { IconTile } from '@/components/display/icon-tile';
import { Card } from '@/components/layout/card';
import { Section } from '@/components/layout/section';
import { ListRow } from '@/components/lists/list-row';
import { Sheet } from '@/components/overlays/sheet';
import { useSheet } from '@/components/overlays/use-sheet.hook';
import type { Holiday } from '@/infrastructure/api/generated';
import { useFormatters } from '@/infrastructure/i18n/use-formatters.hook';
import { HolidayForm } from './holiday-form';

const MAX_HOLIDAY_COUNT = 200;

interface HolidaysSectionProps {
  holidays: Holiday[];
  onChange: (holidays: Holiday[]) => void;
}

export function HolidaysSection({ holidays, onChange }: HolidaysSectionProps): ReactElement {
  const { t } = useTranslation();
  const { formatWeekdayDate } = useFormatters();
  const { openSheet, closeSheet, controlProps } = useSheet();
  const canAddHoliday = holidays.length < MAX_HOLIDAY_COUNT;

  function addHoliday(holiday: Holiday): void {
    Keyboard.dismiss();
    closeSheet();
    onChange([...holidays, holiday].sort((first, second) => first.date.localeCompare(second.date)));
  }

  return (
    <Section title={t('businessHours.holidays')}>
      <Card hasDividers>
        {holidays.map(({ date, name }) => (
          <ListRow
            key={date}
            title={name}
            subtitle={`${formatWeekdayDate(parseISO(date))} ${parseISO(date).getFullYear()}`}
            leading={<IconTile icon="calendar" tone="danger" size={30} />}
            trailing={
              <IconButton
                variant="muted"
                icon="trash-outline"
                label={t('businessHours.removeHoliday', { name })}
                onPress={() => onChange(holidays.filter((holiday) => holiday.date !== date))}
              />
            }
          />
        ))}
        {canAddHoliday && (
          <ListRow
            title={t('businessHours.addHoliday')}
            leading={<IconTile icon="add" size={30} />}
            onPress={openSheet}
          />
        )}
      </Card>
      <AppText variant="caption" color="textMuted">
        {canAddHoliday
          ? t('businessHours.holidaysHint')
          : t('businessHours.holidayLimit', { limit: MAX_HOLIDAY_COUNT })}
      </AppText>
      <Sheet {...controlProps} title={t('businessHours.addHoliday')}>
        <HolidayForm holidays={holidays} onSubmit={addHoliday} />
      </Sheet>
    </Section>
  );
}
