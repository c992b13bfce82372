import { type ReactElement, useState, useTransition } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/button';
import { AppText } from '@/components/display/app-text';
import { FieldError } from '@/components/forms/field-error';
import { Card } from '@/components/layout/card';
import { ListRow } from '@/components/lists/list-row';
import { shareAttachment } from '@/domains/attachments/downloads.service';
import { exportTimesheet, type Team } from '@/infrastructure/api/generated';
import { getErrorText } from '@/infrastructure/api/request-error';
import { getPreferredLanguage } from '@/infrastructure/i18n/i18n';
import { addDaysToDate, type DateRange, getMonthRange, getWeekRange } from '../company-dates';
import { useAttendanceFormatters } from '../hooks/use-attendance-formatters.hook';

const EXPORT_TIMEOUT_MS = 60_000;
const PERIODS = ['thisWeek', 'lastWeek', 'thisMonth', 'lastMonth'] as const;

type Period = (typeof PERIODS)[number];

function getPeriodRanges(todayDate: string): Record<Period, DateRange> {
  const thisWeek = getWeekRange(todayDate);
  const thisMonth = getMonthRange(todayDate);
  return {
    thisWeek,
    thisMonth,
    lastWeek: getWeekRange(addDaysToDate(thisWeek.fromDate, -1)),
    lastMonth: getMonthRange(addDaysToDate(thisMonth.fromDate, -1)),
  };
}

interface TimesheetFormProps {
  todayDate: string;
  team: Team | undefined;
  onDone: () => void;
}

export function TimesheetForm({ todayDate, team, onDone }: TimesheetFormProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateRange } = useAttendanceFormatters();
  const [selectedPeriod, setSelectedPeriod] = useState<Period>('thisWeek');
  const [errorText, setErrorText] = useState<string>();
  const [isExporting, startExport] = useTransition();
  const ranges = getPeriodRanges(todayDate);

  async function shareTimesheet(): Promise<void> {
    try {
      const body = { ...ranges[selectedPeriod], teamId: team?.id, language: getPreferredLanguage() };
      await shareAttachment((await exportTimesheet({ body, timeout: EXPORT_TIMEOUT_MS })).data);
      onDone();
    } catch (error) {
      setErrorText(getErrorText(error));
    }
  }

  return (
    <>
      <AppText color="textMuted">
        {team ? t('attendance.timesheet.teamMessage', { team: team.name }) : t('attendance.timesheet.message')}
      </AppText>
      <Card hasDividers>
        {PERIODS.map((period) => (
          <ListRow
            key={period}
            title={t(`attendance.periods.${period}`)}
            subtitle={formatDateRange(ranges[period])}
            isSelected={period === selectedPeriod}
            onPress={() => setSelectedPeriod(period)}
          />
        ))}
      </Card>
      <FieldError message={errorText} />
      <Button
        label={t('attendance.timesheet.action')}
        icon="share-outline"
        isLoading={isExporting}
        onPress={() => startExport(shareTimesheet)}
      />
    </>
  );
}
