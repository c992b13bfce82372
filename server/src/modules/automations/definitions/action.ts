import type { Context } from '../../../infrastructure/context.ts';
import type { Explanation, LocalizedText, NewAutomation, Params } from '../automations.schemas.ts';
import type { EntryDefinition } from './entry.ts';
import type { Fields, ParamsOf } from './field.ts';
import { type AutomationRecords, getRecord, type RecordType, type Subject } from './subject.ts';

export interface ActionOutcome {
  /** An external action returns `pending` after a temporary failure, and is then attempted again. */
  status: 'done' | 'skipped' | 'pending' | 'failed';
  explanation?: Explanation;
}

export interface ActionInput<TParams = Params> {
  params: TParams;
  subject: Subject;
  automation: NewAutomation;
  /** Equal for every attempt at one action of one run. */
  idempotencyKey: string;
}

interface ActionSettings {
  /** Set for a call to another system. It runs as a job after the run has committed, outside a transaction. */
  isExternal?: boolean;
  /** Runs as the member who saves or tests a rule, after `params` are validated. Throwing refuses the request. */
  assertCanConfigure?: (context: Context, params: Params) => Promise<void>;
}

export interface ActionDefinition extends EntryDefinition, ActionSettings {
  fields: Fields;
  execute: (context: Context, input: ActionInput) => Promise<ActionOutcome>;
}

export const DONE: ActionOutcome = { status: 'done' };

export function skipAction(text: LocalizedText): ActionOutcome {
  return { status: 'skipped', explanation: { text } };
}

export const UNCHANGED = skipAction({ en: 'There was nothing to change', es: 'No había nada que cambiar' });

/** `execute` runs as the automation, with the subject locked. Throwing fails the run and rolls it back. */
export function defineAction<TType extends RecordType, TFields extends Fields>(
  definition: EntryDefinition<TType> &
    ActionSettings & {
      fields: TFields;
      execute: (
        context: Context,
        input: ActionInput<ParamsOf<TFields>> & { record: AutomationRecords[TType] },
      ) => Promise<ActionOutcome>;
    },
): ActionDefinition {
  return {
    ...definition,
    execute: (context, input) =>
      definition.execute(context, {
        ...input,
        // The params were validated against `fields` when the rule was saved.
        params: input.params as ParamsOf<TFields>,
        record: getRecord(input.subject, definition.recordType),
      }),
  };
}
