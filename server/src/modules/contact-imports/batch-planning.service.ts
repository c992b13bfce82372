import { setImmediate } from 'node:timers/promises';
import type { Context } from '../../infrastructure/context.ts';
import { selectCurrentCompany } from '../companies/companies.repository.ts';
import { selectContactFields } from '../contact-fields/contact-fields.repository.ts';
import type { ContactDetail } from '../contacts/contacts.schemas.ts';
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

// These bound how long matching and parsing occupy the event loop.
const CHUNK_SIZE = 500;
const ROW_COUNT_PER_YIELD = 25;

interface ParsedRow {
  row: TableRow;
  values: RowValues | RowRejectionError;
}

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

async function loadMatchedContacts(
  context: Context,
  { status }: ImportRecord,
  contactIds: string[],
): Promise<ContactDetail[]> {
  if (contactIds.length === 0) return [];
  if (status === 'importing') await lockContactsForEdit(context, contactIds);
  return selectContactDetails(context, contactIds);
}

async function loadContactIndex(
  context: Context,
  contactImport: ImportRecord,
  rows: RowValues[],
): Promise<ContactIndex> {
  const addresses = rows.flatMap((row) => row.addresses.map(({ value }) => value));
  const nameLookups = rows
    .filter((row) => row.addresses.length === 0)
    .map((row) => ({ key: getNameKey(getDisplayName(row), row.org), name: getDisplayName(row), org: row.org ?? '' }));
  const [addressMatchIds, nameMatches, tagIdsByName] = await Promise.all([
    selectContactIdsByAddress(context, addresses),
    selectContactIdsByName(context, nameLookups),
    loadTagIdsByName(context),
  ]);
  const matchedIds = [...addressMatchIds, ...nameMatches.flatMap(({ contactIds }) => contactIds)];
  const contacts = await loadMatchedContacts(context, contactImport, matchedIds);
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
    tagIdsByName,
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

async function parseRows(rows: TableRow[], options: RowParsingOptions): Promise<ParsedRow[]> {
  const parsedRows: ParsedRow[] = [];
  for (const row of rows) {
    if (parsedRows.length % ROW_COUNT_PER_YIELD === 0) await setImmediate();
    parsedRows.push({ row, values: catchRejection(() => parseRowValues(row.cells, options)) });
  }
  return parsedRows;
}

async function matchRows(
  context: Context,
  contactImport: ImportRecord,
  parsedRows: ParsedRow[],
  history: MatchHistory,
): Promise<PlannedRow[]> {
  const validValues = parsedRows.flatMap(({ values }) => (values instanceof RowRejectionError ? [] : values));
  const index = await loadContactIndex(context, contactImport, validValues);

  return parsedRows.map(({ row, values }) => {
    const result =
      values instanceof RowRejectionError
        ? values
        : catchRejection(() => matchRow(row.rowNumber, values, index, history));
    return result instanceof RowRejectionError
      ? buildRejectedRow(row, contactImport.mapping, result)
      : buildAcceptedRow(row, result);
  });
}

/** For the preview and the import: decides what each row does to the current contacts, and saves chunks in order. */
export async function planAndSaveRows(
  context: Context,
  contactImport: ImportRecord,
  { rows, history }: { rows: TableRow[]; history: MatchHistory },
  saveRows: (plannedRows: PlannedRow[]) => Promise<void>,
): Promise<void> {
  const options = await loadParsingOptions(context, contactImport.mapping);
  let chunk = await parseRows(rows.slice(0, CHUNK_SIZE), options);
  for (let offset = CHUNK_SIZE; chunk.length > 0; offset += CHUNK_SIZE) {
    // Node parses the next chunk while PostgreSQL works on this one.
    const [nextChunk] = await Promise.all([
      parseRows(rows.slice(offset, offset + CHUNK_SIZE), options),
      matchRows(context, contactImport, chunk, history).then(saveRows),
    ]);
    chunk = nextChunk;
  }
}
