import { emailSchema, nameSchema } from '../../../infrastructure/http/common.schemas.ts';
import type { ContactField } from '../../contact-fields/contact-fields.schemas.ts';
import type { ContactAddress, ContactValues } from '../../contacts/contacts.schemas.ts';
import { normalizePhone } from '../../contacts/phone-number.ts';
import type { ImportMapping } from '../contact-imports.schemas.ts';
import {
  type OwnerCandidate,
  parseAddressLabel,
  parseCustomFieldValue,
  parseOwnerId,
  parseStage,
  parseTagNames,
  splitCell,
} from './cell-values.ts';
import { RowRejectionError } from './row-rejection.ts';

const PHONE_TARGETS = new Set(['phone', 'mobilePhone', 'workPhone', 'homePhone']);
// A spreadsheet that takes a phone for a number writes 4.47701E+11 or 7700900123.0.
const NUMERIC_CELL_PATTERN = /\de[+-]?\d+$|^\+?\d{6,}[.,]0+$/i;
const REPLACEMENT_CHARACTER = '\ufffd';

export interface RowParsingOptions {
  mapping: ImportMapping;
  country: string;
  fields: ContactField[];
  owners: OwnerCandidate[];
}

export interface RowAddress extends ContactAddress {
  type: 'phone' | 'email';
  isValid: boolean;
}

/** An undefined value is an empty cell, which keeps what an existing contact has. */
export interface RowValues extends Pick<ContactValues, 'customFields'> {
  name?: string;
  org?: string;
  stage?: ContactValues['stage'];
  ownerId?: string;
  addresses: RowAddress[];
  tagNames: string[];
  /** The choice fields whose value is not among their choices. */
  unlistedChoiceFieldIds: string[];
}

function listTargetCells(cells: string[], { targets }: ImportMapping, target: string): string[] {
  return cells.filter((cell, index) => cell !== '' && targets[index] === target);
}

export function getRowName(cells: string[], mapping: ImportMapping): string | undefined {
  const nameParts = ['firstName', 'middleName', 'lastName'].flatMap((target) =>
    listTargetCells(cells, mapping, target),
  );
  return listTargetCells(cells, mapping, 'name')[0] ?? (nameParts.length > 0 ? nameParts.join(' ') : undefined);
}

function normalizeAddress(type: RowAddress['type'], text: string, country: string): string | undefined {
  if (type === 'email') return emailSchema.safeParse(text.replace(/^mailto:|^[^<]*<|>$/gi, '')).data;
  return NUMERIC_CELL_PATTERN.test(text) ? undefined : normalizePhone(text, country);
}

function parseAddresses(cells: string[], { mapping: { targets }, country }: RowParsingOptions): RowAddress[] {
  return targets.flatMap((target, index) => {
    if (target !== 'email' && !PHONE_TARGETS.has(target)) return [];
    const type = target === 'email' ? 'email' : 'phone';
    const label = parseAddressLabel(targets[index - 1] === 'addressLabel' ? (cells[index - 1] ?? '') : target);

    return splitCell(cells[index] ?? '', /[,|\n]|;(?!ext=)| \/ /).map((text): RowAddress => {
      const value = normalizeAddress(type, text, country);
      return { type, label, value: value ?? text, isValid: value !== undefined };
    });
  });
}

function isUnlistedChoice({ type, choices }: ContactField, value: string | number | undefined): boolean {
  return type === 'choice' && typeof value === 'string' && !choices.includes(value);
}

function validateName(name: string | undefined): string | undefined {
  if (name === undefined || nameSchema.safeParse(name).success) return name;
  throw new RowRejectionError('text_too_long', name);
}

/** Throws `RowRejectionError` for the first invalid cell. Addresses and choices are checked after matching. */
export function parseRowValues(cells: string[], options: RowParsingOptions): RowValues {
  const { mapping, fields, owners } = options;
  if (cells.length > mapping.targets.length) throw new RowRejectionError('too_many_cells');
  const corruptCell = cells.find(
    (cell, index) => mapping.targets[index] !== 'ignore' && cell.includes(REPLACEMENT_CHARACTER),
  );
  if (corruptCell !== undefined) throw new RowRejectionError('invalid_characters', corruptCell);

  const listCells = (target: string): string[] => listTargetCells(cells, mapping, target);
  const customFieldEntries = fields.flatMap((field) =>
    listCells(field.id).map((cell) => [field.id, parseCustomFieldValue(cell, field, mapping)] as const),
  );
  const customFields = Object.fromEntries(customFieldEntries);
  return {
    name: validateName(getRowName(cells, mapping)),
    org: validateName(listCells('org')[0]),
    stage: listCells('stage').map(parseStage)[0],
    ownerId: listCells('owner').map((cell) => parseOwnerId(cell, owners))[0],
    addresses: parseAddresses(cells, options),
    tagNames: listCells('tags').flatMap(parseTagNames),
    customFields,
    unlistedChoiceFieldIds: fields
      .filter((field) => isUnlistedChoice(field, customFields[field.id]))
      .map(({ id }) => id),
  };
}
