import type { ContactField } from '../../contact-fields/contact-fields.schemas.ts';
import { type ContactAddress, type ContactValues, customFieldValueSchema } from '../../contacts/contacts.schemas.ts';
import { newTagSchema } from '../../tags/tags.schemas.ts';
import type { ImportMapping } from '../contact-imports.schemas.ts';
import { findLabel, foldText } from './cell-text.ts';
import { listDateCandidates, listNumberCandidates } from './localized-values.ts';
import { RowRejectionError } from './row-rejection.ts';
import { VALUE_SEPARATOR } from './table.ts';

const MAX_VALUE_COUNT_PER_CELL = 100;
const GOOGLE_SYSTEM_GROUP_PATTERN = /^(\* )?my ?contacts$|^\* starred$/i;

const ADDRESS_LABEL_PATTERNS = [
  ['mobile', /mobile|cell|iphone|movil|celular/],
  ['work', /work|business|office|trabajo|oficina/],
  ['home', /home|personal|casa|particular/],
] as const;

export interface OwnerCandidate {
  id: string;
  /** The member's name and email, after `foldText`. */
  aliases: string[];
}

/** A cell that contains `VALUE_SEPARATOR` is split only there. */
export function splitCell(cell: string, separatorPattern: RegExp): string[] {
  const values = cell.split(
    cell.includes(VALUE_SEPARATOR) ? VALUE_SEPARATOR : separatorPattern,
    MAX_VALUE_COUNT_PER_CELL + 1,
  );
  if (values.length > MAX_VALUE_COUNT_PER_CELL) throw new RowRejectionError('too_many_values');
  return values.map((value) => value.trim()).filter(Boolean);
}

export function parseAddressLabel(cell: string): ContactAddress['label'] {
  const text = foldText(cell);
  return ADDRESS_LABEL_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? null;
}

export function parseTagNames(cell: string): string[] {
  const tagNames = splitCell(cell, /[,;|\n]/).filter((name) => !GOOGLE_SYSTEM_GROUP_PATTERN.test(name));
  const invalidName = tagNames.find((name) => !newTagSchema.shape.name.safeParse(name).success);
  if (invalidName !== undefined) throw new RowRejectionError('text_too_long', invalidName);
  return tagNames;
}

export function parseStage(cell: string): ContactValues['stage'] {
  if (/^(customer|client|cliente)$/i.test(cell)) return 'customer';
  if (/^(lead|prospect|prospecto|potencial|cliente potencial)$/i.test(cell)) return 'lead';
  throw new RowRejectionError('invalid_stage', cell);
}

export function parseOwnerId(cell: string, candidates: OwnerCandidate[]): string {
  const alias = foldText(cell);
  const [owner, otherOwner] = candidates.filter(({ aliases }) => aliases.includes(alias));
  if (!owner || otherOwner) throw new RowRejectionError('unknown_owner', cell);
  return owner.id;
}

function requireSingleCandidate<TValue>(candidates: TValue[], type: 'number' | 'date', cell: string): TValue {
  if (candidates[0] === undefined) throw new RowRejectionError(`invalid_${type}`, cell);
  if (candidates.length > 1) throw new RowRejectionError(`ambiguous_${type}`, cell);
  return candidates[0];
}

export function parseCustomFieldValue(cell: string, field: ContactField, mapping: ImportMapping): string | number {
  if (!customFieldValueSchema.safeParse(cell).success) throw new RowRejectionError('text_too_long', cell);
  switch (field.type) {
    case 'text':
      return cell;
    case 'number':
      return requireSingleCandidate(listNumberCandidates(cell, mapping.decimalSeparator), 'number', cell);
    case 'date':
      return requireSingleCandidate(listDateCandidates(cell, mapping.dateOrder), 'date', cell);
    case 'choice':
      return findLabel(field.choices, cell) ?? cell;
  }
}
