import type { ReactElement } from 'react';
import { isThisYear } from 'date-fns/isThisYear';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/controls/icon-button';
import { Touchable } from '@/components/controls/touchable';
import { MonthGrid } from '@/components/date-time/month-grid';
import { AppText } from '@/components/display/app-text';
import { Icon } from '@/components/display/icon';
import { DetailHeader, TabHeader } from '@/components/layout/screen-header';
import { Sheet } from '@/components/overlays/sheet';
import { useSheet } from '@/components/overlays/use-sheet.hook';
import { capitalizeText } from '@/infrastructure/i18n/capitalize-text';
import { useFormatters } from '@/infrastructure/i18n/use-formatters.hook';
import { useStyles } from './calendar-header.styles';

/** "January", or "Jan 2028" in another year. Spanish month names are lowercase. */
function formatMonthTitle(day: Date, locale: string): string {
  const text = day.toLocaleDateString(
    locale,
    isThisYear(day) ? { month: 'long' } : { month: 'short', year: 'numeric' },
  );
  return capitalizeText(text);
}

interface CalendarHeaderProps {
  selectedDay: Date;
  isTab: boolean;
  onSelectDay: (day: Date) => void;
  onCreateEvent: () => void;
}

export function CalendarHeader({ selectedDay, isTab, onSelectDay, onCreateEvent }: CalendarHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { locale, formatMonth } = useFormatters();
  const { openSheet, closeSheet, controlProps } = useSheet();
  const Header = isTab ? TabHeader : DetailHeader;

  const monthButton = (
    <Touchable
      aria-label={`${formatMonth(selectedDay)}, ${t('calendar.goToDate')}`}
      onPress={openSheet}
      style={styles.monthButton}
    >
      <AppText
        variant={isTab ? 'screenTitle' : 'title'}
        color={isTab ? 'primary' : 'text'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {formatMonthTitle(selectedDay, locale)}
      </AppText>
      <Icon name="chevron-down" size={18} />
    </Touchable>
  );
  const actions = (
    <>
      <Touchable onPress={() => onSelectDay(new Date())} style={styles.todayButton}>
        <AppText weight="semibold" color="primary">
          {t('common.today')}
        </AppText>
      </Touchable>
      <IconButton variant="filled" icon="add" label={t('calendar.form.newTitle')} onPress={onCreateEvent} />
    </>
  );

  return (
    <>
      <Header title={monthButton} actions={actions} />
      <Sheet {...controlProps} title={t('calendar.goToDate')}>
        <MonthGrid
          value={selectedDay}
          onChange={(day) => {
            closeSheet();
            onSelectDay(day);
          }}
        />
      </Sheet>
    </>
  );
}
