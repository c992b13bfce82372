import { Badge } from '@mantine/core';
import { millisecondsInDay } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MemberRow } from './member-rows.query.ts';

export function StatusBadge({ row }: { row: MemberRow }): ReactElement {
  const { t } = useTranslation();

  if (row.kind === 'member') {
    const isActive = row.status === 'active';
    return (
      <Badge color={isActive ? 'success' : 'neutral'}>{t(isActive ? 'members.active' : 'members.disabled')}</Badge>
    );
  }
  if (row.isExpired) return <Badge color="danger">{t('members.expired')}</Badge>;

  const remainingDayCount = Math.max(1, Math.round((Date.parse(row.expiresAt) - Date.now()) / millisecondsInDay));
  return <Badge color="warning">{t('members.invited', { count: remainingDayCount })}</Badge>;
}
