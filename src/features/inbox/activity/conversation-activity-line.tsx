import { memo, type ReactElement } from 'react';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { ActivityLine } from '@/components/display/activity-line';
import type { IconName } from '@/components/display/icon';
import { getFirstName } from '@/domains/members/first-name';
import type { ConversationActivity } from '@/infrastructure/api/generated';
import { useFormatters } from '@/infrastructure/i18n/use-formatters.hook';

const ACTIVITY_ICONS: Record<ConversationActivity['type'], IconName> = {
  assigned: 'person',
  unassigned: 'person-remove',
  reopened: 'arrow-undo',
  snoozed: 'moon',
  closed: 'checkmark-done',
  tag_added: 'pricetag',
  tag_removed: 'pricetag-outline',
  follow_up_set: 'alarm-outline',
  follow_up_due: 'alarm',
  follow_up_cancelled: 'close-circle',
  follow_up_completed: 'checkmark-circle',
};

/** "by Maya", "by “Share out new conversations”", "when Lucía wrote" or "automatically" */
function describeActor({ actorType, actorName }: ConversationActivity, t: TFunction): string {
  if (actorType === 'system') return t('triage.actors.system');
  if (actorName === null) return t(`triage.deletedActors.${actorType}`);
  return t(`triage.actors.${actorType}`, { name: actorType === 'automation' ? actorName : getFirstName(actorName) });
}

export const ConversationActivityLine = memo(function ConversationActivityLine({
  activity,
}: {
  activity: ConversationActivity;
}): ReactElement {
  const { type, actorType, actorId, assigneeId, assigneeName, tagName, followUpAt, occurredAt } = activity;
  const { t } = useTranslation();
  const { formatWeekdayDate, formatTime } = useFormatters();
  const isSelfAssignment = type === 'assigned' && assigneeId === actorId;

  const text = t(`triage.activity.${isSelfAssignment ? 'self_assigned' : type}`, {
    actor: describeActor(activity, t),
    assignee: assigneeName ? getFirstName(assigneeName) : t('triage.deletedMember'),
    tag: tagName ?? t('triage.deletedTag'),
    time: followUpAt ? `${formatWeekdayDate(followUpAt)}, ${formatTime(followUpAt)}` : '',
  });
  const icon = actorType === 'automation' ? 'flash' : ACTIVITY_ICONS[type];
  return <ActivityLine icon={icon} text={text} occurredAt={occurredAt} />;
});
