import { type MemberSummary, selectMemberSummaries } from '../automations/automation-members.repository.ts';
import type { LocalizedText, NewAutomation } from '../automations/automations.schemas.ts';
import { type ActionDefinition, defineAction, DONE, skipAction } from '../automations/definitions/action.ts';
import { createMessageField, createMultipleChoiceField, makeOptional } from '../automations/definitions/field.ts';
import type { AutomationRecords, RecordType } from '../automations/definitions/subject.ts';
import { hasRole } from '../members/members.policy.ts';
import { getNotificationDefinition, type NotificationType } from '../notifications/notification-types.ts';
import { notifyMembers } from '../notifications/notifications.service.ts';

const MAX_MESSAGE_LENGTH = 200;
const NO_RECIPIENT = skipAction({ en: 'There was nobody to notify', es: 'No había nadie a quien avisar' });

interface NotifySettings<TType extends RecordType, TRecord = AutomationRecords[TType]> {
  recordType: TType;
  notificationType: NotificationType;
  /** Recipients by their relation to the record, such as its assignee. */
  roles: Record<string, { label: LocalizedText; getMemberId: (record: TRecord) => string | null }>;
  /** Defaults to the subject's id. `sourceId` is the record whose erasure deletes the notification. */
  getTarget?: (record: TRecord, automation: NewAutomation) => { entityId: string; subject: string; sourceId?: string };
  /** Needed when the notification type's minimum role does not decide who sees the record. */
  canViewRecord?: (member: MemberSummary, record: TRecord) => boolean;
}

/** Defines `<recordType>.notify`. Each subject type has its own, because the notification opens the subject. */
export function defineNotifyAction<TType extends RecordType>(settings: NotifySettings<TType>): ActionDefinition {
  const { recordType, notificationType, roles, getTarget, canViewRecord } = settings;
  const { minimumRole } = getNotificationDefinition(notificationType);
  const labels: Record<string, LocalizedText> = {
    ...Object.fromEntries(Object.entries(roles).map(([role, { label }]) => [role, label])),
    managers: { en: 'managers', es: 'los responsables' },
  };

  return defineAction({
    type: `${recordType}.notify`,
    recordType,
    isSubjectOnly: true,
    icon: 'notifications',
    label: { en: 'Notify', es: 'Avisar' },
    summary: { en: 'notify {{recipients}}', es: 'avisa a {{recipients}}' },
    fields: {
      recipients: createMultipleChoiceField({ en: 'Who', es: 'A quién' }, { labels, source: 'members' }),
      message: makeOptional(createMessageField({ en: 'Message', es: 'Mensaje' }, MAX_MESSAGE_LENGTH)),
    },
    execute: async (context, { record, subject, automation, idempotencyKey, params: { recipients, message } }) => {
      const selectedIds = recipients.map((recipient) => roles[recipient]?.getMemberId(record) ?? recipient);
      const memberIds = (await selectMemberSummaries(context))
        .filter(
          (member) =>
            selectedIds.includes(member.id) || (recipients.includes('managers') && hasRole(member, 'manager')),
        )
        .filter((member) => member.status === 'active' && hasRole(member, minimumRole))
        .filter((member) => canViewRecord?.(member, record) ?? true)
        .map(({ id }) => id);
      if (memberIds.length === 0) return NO_RECIPIENT;

      await notifyMembers(context, {
        type: notificationType,
        entityId: subject.id,
        ...getTarget?.(record, automation),
        memberIds,
        idempotencyKey,
        actorId: null,
        preview: message || automation.name,
      });
      return DONE;
    },
  });
}
