import type { LocalizedText } from '../automations.schemas.ts';
import type { RecordScope, RecordType } from './subject.ts';

/** What triggers, conditions and actions have in common. */
export interface EntryDefinition<TType extends RecordType = RecordType> extends RecordScope<TType> {
  /** Stored in rules, so it never changes. */
  type: string;
  /** An Ionicons name. */
  icon: string;
  label: LocalizedText;
  /** The entry's words in a rule's one-sentence summary. `{{name}}` stands for the value of the field `name`. */
  summary: LocalizedText;
}
