import type { RawBuilder } from 'kysely';
import type { Context } from '../../infrastructure/context.ts';
import { acquireAdvisoryLock } from '../../infrastructure/database/advisory-lock.repository.ts';
import type { LocalizedText } from '../automations/automations.schemas.ts';
import {
  type ActionDefinition,
  type ActionOutcome,
  defineAction,
  DONE,
  UNCHANGED,
} from '../automations/definitions/action.ts';
import { createChoiceField } from '../automations/definitions/field.ts';
import type { AutomationRecords, RecordType } from '../automations/definitions/subject.ts';
import { selectCandidateIds, upsertAssignment } from './assignment.repository.ts';

const NO_CANDIDATE: ActionOutcome = {
  status: 'failed',
  explanation: { text: { en: 'Nobody in the team can take it', es: 'Nadie del equipo puede encargarse' } },
};
// Not a failure: it is normal at night, and five failures in a row turn an automation off.
const NOBODY_CHECKED_IN: ActionOutcome = {
  status: 'skipped',
  explanation: { text: { en: 'Nobody in the team is checked in', es: 'Nadie del equipo ha fichado la entrada' } },
};
const ALREADY_ASSIGNED_TEXT = { en: '{{member}} already has it', es: '{{member}} ya se encarga' };

const TEAM_LABELS: Record<string, LocalizedText> = { any: { en: 'any team', es: 'cualquier equipo' } };

const teamFields = {
  teamId: createChoiceField({ en: 'Team', es: 'Equipo' }, { labels: TEAM_LABELS, source: 'teams' }),
  strategy: createChoiceField(
    { en: 'Who gets it', es: 'Quién la recibe' },
    {
      labels: {
        round_robin: { en: 'the next person in turn', es: 'la siguiente persona por turno' },
        least_open: { en: 'the least busy person', es: 'la persona menos ocupada' },
        checked_in_round_robin: { en: 'the next checked-in person', es: 'la siguiente persona presente' },
        checked_in_least_open: { en: 'the least busy checked-in person', es: 'la persona presente menos ocupada' },
      },
      defaultValue: 'round_robin',
    },
  ),
};

interface AssignmentSettings<TType extends RecordType, TRecord = AutomationRecords[TType]> {
  recordType: TType;
  minimumRole: 'member' | 'agent';
  /** Counts the open records of `members.id`. */
  workload: RawBuilder<number>;
  getAssigneeId: (record: TRecord) => string | null;
  assignRecord: (context: Context, record: TRecord, memberId: string | null) => Promise<unknown>;
}

export function reportAssignee(memberId: string): ActionOutcome {
  return { status: 'done', explanation: { text: { en: 'To {{member}}', es: 'A {{member}}' }, memberId } };
}

function defineTeamAction<TType extends RecordType>(settings: AssignmentSettings<TType>): ActionDefinition {
  const { recordType, minimumRole, getAssigneeId, assignRecord } = settings;
  return defineAction({
    type: `${recordType}.assign_in_team`,
    recordType,
    icon: 'shuffle',
    label: { en: 'Assign within a team', es: 'Asignar dentro de un equipo' },
    summary: { en: 'assign it to {{strategy}} in {{teamId}}', es: 'asígnala a {{strategy}} de {{teamId}}' },
    fields: teamFields,
    execute: async (context, { record, params }) => {
      // Without the lock, concurrent runs would all pick the same member.
      await acquireAdvisoryLock(context, 'automatic-assignment');
      const poolKey = `${recordType}:${params.teamId}`;
      const teamId = params.teamId === 'any' ? null : params.teamId;
      const isCheckInRequired = params.strategy.startsWith('checked_in');
      const workload = params.strategy.endsWith('least_open') ? settings.workload : undefined;
      const candidateIds = await selectCandidateIds(context, {
        poolKey,
        minimumRole,
        teamId,
        isCheckInRequired,
        workload,
      });

      const assigneeId = getAssigneeId(record);
      if (assigneeId !== null && candidateIds.includes(assigneeId)) {
        return { status: 'skipped', explanation: { text: ALREADY_ASSIGNED_TEXT, memberId: assigneeId } };
      }
      const [memberId] = candidateIds;
      if (memberId === undefined) return isCheckInRequired ? NOBODY_CHECKED_IN : NO_CANDIDATE;

      await assignRecord(context, record, memberId);
      await upsertAssignment(context, poolKey, memberId);
      return reportAssignee(memberId);
    },
  });
}

/** Defines `<recordType>.assign`, `.assign_in_team` and `.unassign`. */
export function defineAssignmentActions<TType extends RecordType>(
  settings: AssignmentSettings<TType>,
): ActionDefinition[] {
  const { recordType, minimumRole, getAssigneeId, assignRecord } = settings;
  const source = minimumRole === 'agent' ? 'agents' : 'members';

  async function setAssignee(
    context: Context,
    record: AutomationRecords[TType],
    memberId: string | null,
  ): Promise<ActionOutcome> {
    if (getAssigneeId(record) === memberId) return UNCHANGED;
    await assignRecord(context, record, memberId);
    return DONE;
  }

  return [
    defineAction({
      type: `${recordType}.assign`,
      recordType,
      icon: 'person',
      label: { en: 'Assign to someone', es: 'Asignar a alguien' },
      summary: { en: 'assign it to {{memberId}}', es: 'asígnala a {{memberId}}' },
      fields: { memberId: createChoiceField({ en: 'Person', es: 'Persona' }, { source }) },
      execute: (context, { record, params }) => setAssignee(context, record, params.memberId),
    }),
    defineTeamAction(settings),
    defineAction({
      type: `${recordType}.unassign`,
      recordType,
      icon: 'person-remove',
      label: { en: 'Unassign', es: 'Quitar la asignación' },
      summary: { en: 'unassign it', es: 'quita la asignación' },
      fields: {},
      execute: (context, { record }) => setAssignee(context, record, null),
    }),
  ];
}
