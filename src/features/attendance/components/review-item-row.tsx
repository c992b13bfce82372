import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import type { AttendanceReviewItem } from '@/infrastructure/api/generated';
import { useAttendanceFormatters } from '../hooks/use-attendance-formatters.hook';
import { MemberStatusRow } from './member-status-row';

export function ReviewItemRow({ item }: { item: AttendanceReviewItem }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatCheckIn } = useAttendanceFormatters();

  return (
    <MemberStatusRow
      memberId={item.memberId}
      name={item.memberName}
      detail={formatCheckIn(item.checkInAt)}
      status={{ label: t(`attendance.statuses.${item.kind}`), tone: item.kind === 'correction' ? 'violet' : 'warning' }}
      onPress={() => navigation.navigate('AttendanceRecord', { recordId: item.id })}
    />
  );
}
