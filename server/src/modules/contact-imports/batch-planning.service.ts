import type { Context } from '../../infrastructure/context.ts';
import { selectCurrentCompany } from '../companies/companies.repository.ts';
import { selectContactFields } from '../contact-fields/contact-fields.repository.ts';
import { type ContactChange, getDisplayName } from './contact-changes.ts';
import type { ImportRecord } from './contact-imports.repository.ts';
import type { ImportMapping } from './contact-imports.schemas.ts';
import {
  lockContactsForEdit,
  selectAllTags,
  selectContactDetails,
  selectContactIdsByAddress,
  selectContactIdsByName,
  selectEligibleOwners,
} from './contact-lookup.repository.ts';
import type { RowResult } from './import-rows.repository.ts';
import { foldText, truncateText } from './parsing/cell-text.ts';
import { catchRejection, RowRejectionError } from './parsing/row-rejection.ts';
import { getRowName, parseRowValues, type RowParsingOptions, type RowValues } from './parsing/row-values.ts';
import type { TableRow } from './parsing/table.ts';
import { type ContactIndex, getNameKey, type MatchHistory, matchRow } from './row-matching.ts';

export interface PlannedRow extends RowResult {
  /** Undefined for a rejected row. */
  change?: ContactChange;
}

async function loadParsingOptions(context: Context, mapping: ImportMapping): Promise<RowParsingOptions> {
  const { country } = await selectCurrentCompany(context);
  const members = await selectEligibleOwners(context);
  const owners = members.map(({ id, name, email }) => ({ id, aliases: [name, email].map(foldText) }));
  return { mapping, country, owners, fields: await selectContactFields(context) };
}

export async function loadTagIdsByName(context: Context): Promise<Map<string, string>> {
  return new Map((await selectAllTags(context)).map(({ id, name }) => [name.toLowerCase(), id]));
}

async function loadContactIndex(context: Context, { status }: ImportRecord, rows: RowValues[]): Promise<ContactIndex> {
  const addresses = rows.flatMap((row) => row.addresses.map(({ value }) => value));
  const nameLookups = rows
    .filter((row) => row.addresses.length === 0)
    .map((row) => ({ key: getNameKey(getDisplayName(row), row.org), name: getDisplayName(row), org: row.org ?? '' }));
  const nameMatches = await selectContactIdsByName(context, nameLookups);
  const matchedIds = [
    ...(await selectContactIdsByAddress(context, addresses)),
    ...nameMatches.flatMap(({ contactIds }) => contactIds),
  ];

  if (status === 'importing') await lockContactsForEdit(context, matchedIds);
  const contacts = await selectContactDetails(context, matchedIds);
  const contactsById = new Map(contacts.map((contact) => [contact.id, contact]));
  return {
    contactsByAddress: new Map(
      contacts.flatMap((contact) =>
        [...contact.phones, ...contact.emails].map(({ value }) => [value, contact] as const),
      ),
    ),
    contactsByNameKey: new Map(
      nameMatches.map(({ key, contactIds }) => [key, contactIds.flatMap((id) => contactsById.get(id) ?? [])]),
    ),
    tagIdsByName: await loadTagIdsByName(context),
  };
}

function buildAcceptedRow({ rowNumber }: TableRow, change: ContactChange): PlannedRow {
  const { outcome, contact, values } = change;
  const address = (values.emails[0] ?? values.phones[0])?.value ?? null;
  return { rowNumber, outcome, name: values.name, address, rejection: null, contactId: contact?.id ?? null, change };
}

function buildRejectedRow(
  { rowNumber, cells }: TableRow,
  mapping: ImportMapping,
  { rejection }: RowRejectionError,
): PlannedRow {
  const name = getRowName(cells, mapping);
  return {
    rowNumber,
    outcome: 'rejected',
    name: name ? truncateText(name) : null,
    address: null,
    rejection,
    contactId: null,
  };
}

/** Decides what each row does to the current contacts. The preview and the import both use it. */
export async function planRows(
  context: Context,
  contactImport: ImportRecord,
  rows: TableRow[],
  history: MatchHistory,
): Promise<PlannedRow[]> {
  const options = await loadParsingOptions(context, contactImport.mapping);
  const parsedRows = rows.map((row) => ({ row, values: catchRejection(() => parseRowValues(row.cells, options)) }));
  const validValues = parsedRows.flatMap(({ values }) => (values instanceof RowRejectionError ? [] : values));
  const index = await loadContactIndex(context, contactImport, validValues);

  return parsedRows.map(({ row, values }) => {
    const result =
      values instanceof RowRejectionError
        ? values
        : catchRejection(() => matchRow(row.rowNumber, values, index, history));
    return result instanceof RowRejectionError
      ? buildRejectedRow(row, options.mapping, result)
      : buildAcceptedRow(row, result);
  });
}
