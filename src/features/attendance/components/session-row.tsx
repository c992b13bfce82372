import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/display/app-text';
import { IconTile } from '@/components/display/icon-tile';
import { ListRow } from '@/components/lists/list-row';
import { getWorkedMinutes, TOTAL_REFRESH_INTERVAL_MS } from '@/domains/attendance/session-minutes';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import type { AttendanceSession } from '@/infrastructure/api/generated';
import { formatHoursAndMinutes } from '@/infrastructure/i18n/durations';
import { useCurrentTime } from '@/infrastructure/use-current-time.hook';
import { useAttendanceFormatters } from '../hooks/use-attendance-formatters.hook';
import { getSessionAppearance } from '../session-appearance';

interface SessionRowProps {
  session: AttendanceSession;
  /** For a session that is listed under a later day than its own. */
  isDateShown?: boolean;
}

export function SessionRow({ session, isDateShown }: SessionRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatCompanyDate, formatSessionTimes } = useAttendanceFormatters();
  const workedMinutes = getWorkedMinutes([session], useCurrentTime(TOTAL_REFRESH_INTERVAL_MS));
  const { label, icon, tone } = getSessionAppearance(t, session);

  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} size={36} />}
      title={formatSessionTimes(session)}
      subtitle={isDateShown ? `${formatCompanyDate(session.date)} · ${label}` : label}
      trailing={
        session.flag !== 'missing_check_out' && (
          <AppText weight="semibold">{formatHoursAndMinutes(workedMinutes)}</AppText>
        )
      }
      hasChevron
      onPress={() => navigation.navigate('AttendanceRecord', { recordId: session.id })}
    />
  );
}
