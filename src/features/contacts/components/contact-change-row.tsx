import type { ReactElement } from 'react';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components/display/icon';
import { useContactFieldDisplay } from '@/domains/contacts/use-contact-field-display.hook';
import { getFirstName } from '@/domains/members/first-name';
import type { ContactTimelineEntry } from '@/infrastructure/api/generated';
import { TimelineRow } from './timeline-row';

type ContactChange = Extract<ContactTimelineEntry, { kind: 'change' }>;

const CHANGE_ICONS: Record<ContactChange['action'], IconName> = {
  created: 'person-add',
  updated: 'pencil',
  stage_changed: 'flag',
  owner_changed: 'person',
  tag_added: 'pricetag',
  tag_removed: 'pricetag-outline',
  blocked: 'ban',
  unblocked: 'checkmark-circle',
  deleted: 'trash',
  restored: 'arrow-undo',
  merged: 'git-merge',
  merge_undone: 'git-branch',
};

function describeActor(t: TFunction, { actorType, actorName }: ContactChange): string | undefined {
  if (actorName === null) return undefined;
  return actorType === 'automation'
    ? t('contactRecord.timeline.automationActor', { name: actorName })
    : t('contactRecord.timeline.actor', { name: getFirstName(actorName) });
}

export function ContactChangeRow({ change }: { change: ContactChange }): ReactElement {
  const { action, changedFields, stage, subjectName, occurredAt } = change;
  const { t } = useTranslation();
  const { getLabel } = useContactFieldDisplay();
  const details = [
    changedFields.map(getLabel).filter(Boolean).join(', '),
    stage && t(`contacts.stages.${stage}`),
    action === 'owner_changed' && subjectName === null ? t('contactRecord.noOwner') : subjectName,
    describeActor(t, change),
  ];
  return (
    <TimelineRow
      icon={CHANGE_ICONS[action]}
      tone="neutral"
      title={t(`contactRecord.timeline.changes.${action}`)}
      subtitle={details.filter(Boolean).join(' · ') || undefined}
      occurredAt={occurredAt}
      // The row opens nothing, so text that it truncates cannot be read elsewhere.
      isCompact={false}
    />
  );
}
