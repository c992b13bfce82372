import type { Context } from '../../../infrastructure/context.ts';
import type { DomainEvent } from '../../../infrastructure/events/domain-event.ts';
import type { BusinessHours } from '../../business-hours/business-hours.schemas.ts';
import type { SubjectDescriptor } from '../catalogue.schemas.ts';
import type { SubjectSummary } from '../runs.schemas.ts';

/** Maps each record type to the state that conditions and actions read. A module adds its own by declaration merging. */
export interface AutomationRecords {
  /** Every subject has this record. */
  company: { name: string; businessHours: BusinessHours; now: Date };
}

export type RecordType = keyof AutomationRecords;

/** What a run is about. `event` selects the message or comment that the subject's record describes. */
export interface SubjectReference {
  type: string;
  id: string;
  event?: DomainEvent;
}

interface SubjectState {
  records: Partial<AutomationRecords>;
  /** The customer records whose erasure must delete the subject's runs. */
  contactId?: string | null;
  conversationId?: string | null;
}

export type Subject = SubjectReference & SubjectState;

export interface SubjectDefinition extends SubjectDescriptor {
  type: RecordType;
  /** The records that `findState` returns besides the one of `type`. */
  relatedRecordTypes: RecordType[];
  lockRecords: (context: Context, id: string) => Promise<unknown>;
  /** Returns undefined when the subject is gone. */
  findState: (context: Context, reference: SubjectReference) => Promise<SubjectState | undefined>;
  listSummaries: (context: Context, ids: string[]) => Promise<Omit<SubjectSummary, 'type'>[]>;
  searchIds?: (context: Context, term: string, limit: number) => Promise<string[]>;
}

/** Which subjects a condition, an action or a variable fits. */
export interface RecordScope<TType extends RecordType = RecordType> {
  recordType: TType;
  /** Excludes the subjects that have the record only as a related one. */
  isSubjectOnly?: boolean;
}

export function fitsSubject({ recordType, isSubjectOnly }: RecordScope, subject: SubjectDefinition): boolean {
  if (recordType === subject.type) return true;
  return !isSubjectOnly && (recordType === 'company' || subject.relatedRecordTypes.includes(recordType));
}

export function getRecord<TType extends RecordType>(subject: Subject, recordType: TType): AutomationRecords[TType] {
  const record: AutomationRecords[TType] | undefined = subject.records[recordType];
  if (!record) throw new Error(`A subject of type "${subject.type}" has no record of type "${recordType}".`);
  return record;
}
