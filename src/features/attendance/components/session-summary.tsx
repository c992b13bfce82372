import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/display/app-text';
import { Pill } from '@/components/display/pill';
import { Card } from '@/components/layout/card';
import { Row } from '@/components/layout/stack';
import { useCompanyTimeFormatter } from '@/domains/attendance/hooks/use-company-time-formatter.hook';
import { getWorkedMinutes, TOTAL_REFRESH_INTERVAL_MS } from '@/domains/attendance/session-minutes';
import type { AttendanceSession } from '@/infrastructure/api/generated';
import { formatHoursAndMinutes } from '@/infrastructure/i18n/durations';
import { useCurrentTime } from '@/infrastructure/use-current-time.hook';
import { useAttendanceFormatters } from '../hooks/use-attendance-formatters.hook';
import { getSessionAppearance } from '../session-appearance';

export function SessionSummary({ session }: { session: AttendanceSession }): ReactElement {
  const { t } = useTranslation();
  const { formatCompanyDate, formatSessionTimes } = useAttendanceFormatters();
  const formatCompanyTime = useCompanyTimeFormatter();
  const companyTime = formatCompanyTime(session.checkInAt, session.checkOutAt);
  const minutes = getWorkedMinutes([session], useCurrentTime(TOTAL_REFRESH_INTERVAL_MS));

  return (
    <Card>
      <Row>
        <AppText weight="semibold" color="textMuted" isFlexible>
          {formatCompanyDate(session.date)}
        </AppText>
        {/* A pending correction shows its status on its own card. */}
        <Pill {...getSessionAppearance(t, { ...session, hasPendingCorrection: false })} />
      </Row>
      <AppText variant="metricValue">{formatSessionTimes(session)}</AppText>
      {companyTime && <AppText color="textMuted">{companyTime}</AppText>}
      <AppText color="textMuted">
        {session.flag === 'missing_check_out'
          ? t('attendance.record.notCounted')
          : t('attendance.record.worked', { duration: formatHoursAndMinutes(minutes), count: minutes })}
      </AppText>
    </Card>
  );
}
