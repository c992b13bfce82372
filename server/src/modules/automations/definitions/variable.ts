import type { LocalizedText } from '../automations.schemas.ts';
import { type AutomationRecords, getRecord, type RecordScope, type RecordType, type Subject } from './subject.ts';

// The syntax of canned responses. The separator before a variable is dropped with a missing value.
const VARIABLE_PATTERN = /(,? ?)\{\{([^{}]*)\}\}/g;

interface VariableEntry<TType extends RecordType = RecordType> extends RecordScope<TType> {
  name: string;
  label: LocalizedText;
}

export interface VariableDefinition extends VariableEntry {
  getValue: (subject: Subject) => string;
}

export function defineVariable<TType extends RecordType>(
  definition: VariableEntry<TType> & { getValue: (record: AutomationRecords[TType]) => string | null },
): VariableDefinition {
  return { ...definition, getValue: (subject) => definition.getValue(getRecord(subject, definition.recordType)) ?? '' };
}

export function listVariableNames(text: string): string[] {
  return Array.from(text.matchAll(VARIABLE_PATTERN), ([, , name = '']) => name);
}

export function replaceVariables(text: string, values: Record<string, string>): string {
  return text.replace(VARIABLE_PATTERN, (_match, separator: string, name: string) =>
    values[name] ? separator + values[name] : '',
  );
}

export function getFirstName(fullName: string | null): string | null {
  return fullName?.replace(/\s.*/s, '') ?? null;
}
