import { addMinutes } from 'date-fns';
import type { DomainEvent, DomainEventType } from '../../../infrastructure/events/domain-event.ts';
import type { Explanation, Params, Step } from '../automations.schemas.ts';
import type { Tone } from '../catalogue.schemas.ts';
import type { EntryDefinition } from './entry.ts';
import { createMinutesField, type Fields, type ParamsOf } from './field.ts';
import { type AutomationRecords, getRecord, type RecordType, type Subject, type SubjectReference } from './subject.ts';

/** `recordType` is the type of the trigger's subject. */
interface TriggerEntry<TType extends RecordType = RecordType> extends EntryDefinition<TType> {
  tone: Tone;
  /** Each event begins a new causal chain. Only for events that a record has a bounded number of. */
  isRootCause?: boolean;
}

interface EventHandlers<TEvent, TParams> {
  matchesEvent?: (event: TEvent, params: TParams) => boolean;
  /** Defaults to the event's `entityId`. */
  getSubjectId?: (event: TEvent) => string;
  describeEvent?: (event: TEvent) => Explanation;
}

interface TriggerBase extends TriggerEntry, EventHandlers<DomainEvent, Params> {
  fields: Fields;
  /** Copied to `automations.event_types` when a rule is saved, so changing it takes a migration. */
  eventTypes: DomainEventType[];
}

export interface TimerTrigger extends TriggerBase {
  kind: 'timer';
  getStartTime: (subject: Subject) => Date | null;
}

interface ScheduleTrigger extends TriggerBase {
  kind: 'schedule';
  getNextTime: (params: Params, timeZone: string, after: Date) => Date;
}

export type TriggerDefinition = (TriggerBase & { kind: 'event' }) | TimerTrigger | ScheduleTrigger;

// The casts below hold because params are validated against `fields` on save, and events are selected by `eventTypes`.

/** Fires once for each matching domain event. */
export function defineEventTrigger<TEventType extends DomainEventType, TFields extends Fields>(
  definition: TriggerEntry & { eventTypes: TEventType[]; fields?: TFields } & NoInfer<
      EventHandlers<DomainEvent<TEventType>, ParamsOf<TFields>>
    >,
): TriggerDefinition {
  return { fields: {}, ...definition, kind: 'event' } as unknown as TriggerDefinition;
}

/**
 * Fires once when a state has lasted for the rule's duration. `getStartTime` returns when the state began, or null
 * outside it, and `eventTypes` lists the events that can begin it.
 */
export function defineTimerTrigger<TType extends RecordType>({
  defaultMinutes,
  getStartTime,
  ...definition
}: TriggerEntry<TType> & {
  eventTypes: DomainEventType[];
  defaultMinutes: number;
  getStartTime: (record: AutomationRecords[TType]) => Date | null;
}): TriggerDefinition {
  return {
    ...definition,
    kind: 'timer',
    fields: { minutes: createMinutesField('duration', defaultMinutes) },
    getStartTime: (subject) => getStartTime(getRecord(subject, definition.recordType)),
  };
}

/** Fires at the times that `getNextTime` returns. Its subject is the company. */
export function defineScheduleTrigger<TFields extends Fields>(
  definition: Omit<TriggerEntry, 'recordType'> & {
    fields: TFields;
    getNextTime: (params: ParamsOf<TFields>, timeZone: string, after: Date) => Date;
  },
): TriggerDefinition {
  return {
    ...definition,
    kind: 'schedule',
    recordType: 'company',
    eventTypes: [],
    getNextTime: (params, timeZone, after) => definition.getNextTime(params as ParamsOf<TFields>, timeZone, after),
  };
}

/** Returns undefined when the trigger, with `params`, does not react to the event. */
export function findEventSubject(
  trigger: TriggerDefinition,
  params: Params,
  event: DomainEvent,
): SubjectReference | undefined {
  if (!trigger.eventTypes.includes(event.type) || trigger.matchesEvent?.(event, params) === false) return undefined;
  const id = trigger.getSubjectId?.(event) ?? event.entityId;
  return { type: trigger.recordType, id, event: trigger.kind === 'event' ? event : undefined };
}

export function getTimerMinutes(timerStep: Step): number {
  return Number(timerStep.params.minutes);
}

export function getTimerDueTime(timerStep: Step, startTime: Date): Date {
  return addMinutes(startTime, getTimerMinutes(timerStep));
}
