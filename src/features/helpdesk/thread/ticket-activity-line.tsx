import { memo, type ReactElement } from 'react';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { ActivityLine } from '@/components/display/activity-line';
import type { IconName } from '@/components/display/icon';
import { getFirstName } from '@/domains/members/first-name';
import { useProfile } from '@/domains/session/session.store';
import type { TicketActivity } from '@/infrastructure/api/generated';

const ACTIVITY_ICONS: Record<TicketActivity['type'], IconName> = {
  assigned: 'person',
  status_changed: 'swap-horizontal',
  priority_changed: 'flag',
  category_changed: 'folder',
  deadline_missed: 'alert-circle',
  rated: 'star',
};

function describeStatusChange(
  t: TFunction,
  { status = 'new', previousStatus, closeReason }: TicketActivity['data'],
): string {
  if (closeReason === 'withdrawn' || closeReason === 'duplicate') return t(`helpdesk.activity.${closeReason}`);
  if (previousStatus === 'resolved' && status === 'in_progress') return t('helpdesk.activity.reopened');
  return t(`helpdesk.activity.statuses.${status}`);
}

function describeChange(t: TFunction, { type, data, subjectName }: TicketActivity): string {
  switch (type) {
    case 'assigned':
      return subjectName
        ? t('helpdesk.assignedTo', { name: getFirstName(subjectName) })
        : t('helpdesk.activity.unassigned');
    case 'status_changed':
      return describeStatusChange(t, data);
    case 'priority_changed':
      return t('helpdesk.activity.priority', { priority: t(`tickets.priorities.${data.priority ?? 'normal'}`) });
    case 'category_changed':
      return t('helpdesk.activity.category', { category: subjectName ?? '' });
    case 'deadline_missed':
      return t(`helpdesk.activity.missed.${data.deadline ?? 'resolution'}`);
    case 'rated':
      return t('helpdesk.activity.rated', { score: data.score ?? 0 });
  }
}

function describeActivity(t: TFunction, activity: TicketActivity, currentMemberId: string): string {
  const { type, actorType, actorId, actorName } = activity;
  const change = describeChange(t, activity);
  if (type === 'deadline_missed') return change;
  if (actorId === currentMemberId) return t('helpdesk.activity.byCurrentMember', { change });
  if (actorName === null) return actorType === 'member' ? change : t('helpdesk.activity.bySystem', { change });
  if (actorType === 'automation') return t('helpdesk.activity.byAutomation', { change, name: actorName });
  return t('helpdesk.activity.byMember', { change, name: getFirstName(actorName) });
}

export const TicketActivityLine = memo(function TicketActivityLine({
  activity,
}: {
  activity: TicketActivity;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <ActivityLine
      icon={activity.actorType === 'automation' ? 'flash' : ACTIVITY_ICONS[activity.type]}
      text={describeActivity(t, activity, useProfile().member.id)}
      occurredAt={activity.occurredAt}
    />
  );
});
