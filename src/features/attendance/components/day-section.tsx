import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/display/icon-tile';
import { Card } from '@/components/layout/card';
import { Section } from '@/components/layout/section';
import { ListRow } from '@/components/lists/list-row';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import type { AttendanceCorrection, AttendanceDay } from '@/infrastructure/api/generated';
import { useAttendanceFormatters } from '../hooks/use-attendance-formatters.hook';
import { getCorrectionAppearance } from '../session-appearance';
import { SessionRow } from './session-row';

export function DaySection({ day }: { day: AttendanceDay }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatCompanyDate, formatTimeRange } = useAttendanceFormatters();

  function renderRequestedSession({ id, checkInAt, checkOutAt, status }: AttendanceCorrection): ReactElement {
    const { label, icon, tone } = getCorrectionAppearance(t, status);
    return (
      <ListRow
        key={id}
        leading={<IconTile icon={icon} tone={tone} size={36} />}
        title={formatTimeRange(checkInAt, checkOutAt)}
        subtitle={label}
        hasChevron
        onPress={() => navigation.navigate('AttendanceRecord', { recordId: id })}
      />
    );
  }

  return (
    <Section title={formatCompanyDate(day.date)}>
      <Card hasDividers>
        {day.sessions.map((session) => (
          <SessionRow key={session.id} session={session} />
        ))}
        {day.requestedSessions.map(renderRequestedSession)}
        {day.missedShifts.map(({ id, start, end }) => (
          <ListRow
            key={id}
            leading={<IconTile icon="close" tone="danger" size={36} />}
            title={t('attendance.statuses.absent')}
            subtitle={t('attendance.history.missedShift', { times: formatTimeRange(start, end) })}
          />
        ))}
      </Card>
    </Section>
  );
}
