import { getFirstName } from '@/domains/members/first-name';
import type { Profile } from '@/infrastructure/api/generated';

export const VARIABLE_NAMES = [
  'contact.firstName',
  'contact.name',
  'contact.company',
  'agent.firstName',
  'agent.name',
  'company.name',
] as const;

// The first group is the separator before a variable, which is dropped with a missing value: "Hi, {{…}}." gives "Hi.".
const VARIABLE_PATTERN = /(,? ?)\{\{([^{}]*)\}\}/g;

type VariableName = (typeof VARIABLE_NAMES)[number];

/** Whom a response addresses: a contact, or the member who raised a ticket. */
export interface Recipient {
  name: string;
  org?: string | null;
}

function isVariableName(name: string): name is VariableName {
  return VARIABLE_NAMES.some((variableName) => variableName === name);
}

export function findUnknownVariable(
  template: string,
  knownNames: readonly string[] = VARIABLE_NAMES,
): string | undefined {
  return Array.from(template.matchAll(VARIABLE_PATTERN), ([, , name = '']) => name).find(
    (name) => !knownNames.includes(name),
  );
}

export function replaceVariables(template: string, getValue: (name: VariableName) => string): string {
  return template.replace(VARIABLE_PATTERN, (match, separator: string, name: string) => {
    if (!isVariableName(name)) return match;
    const value = getValue(name);
    return value === '' ? '' : separator + value;
  });
}

export function renderTemplate(template: string, recipient: Recipient, { member, company }: Profile): string {
  // A contact who gave no name is named after their email address or phone number.
  const contactName = /@|^\+?[\d\s]+$/.test(recipient.name) ? '' : recipient.name;
  const values: Record<VariableName, string> = {
    'contact.firstName': getFirstName(contactName),
    'contact.name': contactName,
    'contact.company': recipient.org ?? '',
    'agent.firstName': getFirstName(member.name),
    'agent.name': member.name,
    'company.name': company.name,
  };
  return replaceVariables(template, (name) => values[name]);
}
