import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import type { AttendanceReviewItem } from '@/infrastructure/api/generated';
import { useFormatters } from '@/infrastructure/i18n/use-formatters.hook';
import { MemberStatusRow } from './member-status-row';

export function ReviewItemRow({ item }: { item: AttendanceReviewItem }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDay, formatTime } = useFormatters();

  return (
    <MemberStatusRow
      memberId={item.memberId}
      name={item.memberName}
      detail={`${formatDay(item.checkInAt)}, ${formatTime(item.checkInAt)}`}
      status={{ label: t(`attendance.statuses.${item.kind}`), tone: item.kind === 'correction' ? 'violet' : 'warning' }}
      onPress={() => navigation.navigate('AttendanceRecord', { recordId: item.id })}
    />
  );
}
