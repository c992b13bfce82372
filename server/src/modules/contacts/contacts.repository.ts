import { type RawBuilder, type SelectQueryBuilder, sql, type Updateable } from 'kysely';
import { type Context, getActorMemberId } from '../../infrastructure/context.ts';
import { precompileColumns } from '../../infrastructure/database/precompile-columns.ts';
import { type Placeholders, PreparedQuery, type QueryContext } from '../../infrastructure/database/prepared-query.ts';
import type { ContactAddressType, Contacts, DB } from '../../infrastructure/database/schema.generated.ts';
import type { Contact, ContactAddress, ContactDetail, ContactValues } from './contacts.schemas.ts';

type ContactColumns = Pick<Contact, 'name' | 'org' | 'phone' | 'email' | 'stage' | 'ownerId'> & {
  secondaryAddresses: string;
  customFields: string;
};

type NewContactRow = ContactColumns & { id: string; createdBy: string | null; createdAt: Date };

const ownerName = sql<string | null>`(select name from members where id = contacts.owner_id)`.as('ownerName');

const contactColumns = precompileColumns([
  'id',
  'name',
  'sortName',
  'org',
  'phone',
  'email',
  'stage',
  'ownerId',
  'lastActivityAt',
  'blockedAt',
  'deletedAt',
  sql<string[]>`array(select tag_id from contact_tags where contact_id = contacts.id)`.as('tagIds'),
]);

/** The caller also writes `values.phones` and `values.emails` to contact_addresses. */
export function buildContactColumns(values: ContactValues): ContactColumns {
  const { name, org, stage, ownerId, phones, emails, customFields } = values;
  return {
    name,
    org,
    stage,
    ownerId,
    phone: phones[0]?.value ?? null,
    email: emails[0]?.value ?? null,
    secondaryAddresses: [...phones.slice(1), ...emails.slice(1)].map(({ value }) => value).join(' '),
    customFields: JSON.stringify(customFields),
  };
}

/** Selects the company's contacts, including deleted ones. */
export function buildContactQuery(context: QueryContext): SelectQueryBuilder<DB, 'contacts', Contact> {
  return context.database
    .selectFrom('contacts')
    .select(contactColumns)
    .where('companyId', '=', context.companyId)
    .where('mergedIntoId', 'is', null);
}

function buildAddressList(type: ContactAddressType): RawBuilder<ContactAddress[]> {
  return sql`(
    select coalesce(json_agg(json_build_object('value', value, 'label', label) order by sort_index), '[]')
    from contact_addresses where contact_id = contacts.id and type = ${sql.lit(type)}
  )`;
}

export function buildContactDetailQuery(context: QueryContext): SelectQueryBuilder<DB, 'contacts', ContactDetail> {
  return buildContactQuery(context).select([
    'version',
    'createdBy',
    'updatedAt',
    buildAddressList('phone').as('phones'),
    buildAddressList('email').as('emails'),
    sql<ContactDetail['customFields']>`custom_fields`.as('customFields'),
    ownerName,
  ]);
}

const detailQuery = new PreparedQuery((context, { contactId }: Placeholders<{ contactId: string }>) =>
  buildContactDetailQuery(context).where('id', '=', contactId),
);

export function findContactDetail(context: Context, contactId: string): Promise<ContactDetail | undefined> {
  return detailQuery.executeTakeFirst(context, { contactId });
}

/** Serializes edits of the contact. Inbound messages and new notes do not wait for this lock. */
export async function lockContactForEdit(context: Context, contactId: string): Promise<void> {
  await context.database
    .selectFrom('contacts')
    .select('id')
    .where('companyId', '=', context.companyId)
    .where('id', '=', contactId)
    .forNoKeyUpdate()
    .execute();
}

const contactInsert = new PreparedQuery(({ database, companyId }, row: Placeholders<NewContactRow>) =>
  database
    .insertInto('contacts')
    .values({ ...row, companyId, updatedAt: row.createdAt, lastActivityAt: row.createdAt })
    .returning(['id', 'sortName', 'phone', 'email', 'version', 'createdBy', ownerName])
    .returning(['updatedAt', 'lastActivityAt', 'blockedAt', 'deletedAt']),
);

export async function insertContact(
  context: Context,
  contactId: string,
  values: ContactValues,
): Promise<ContactDetail> {
  const input = {
    id: contactId,
    createdBy: getActorMemberId(context),
    createdAt: context.clock.now(),
    ...buildContactColumns(values),
  };
  return { tagIds: [], ...(await contactInsert.executeTakeFirstOrThrow(context, input)), ...values };
}

export async function updateContactRow(
  context: Context,
  contactId: string,
  columns: Updateable<Contacts>,
): Promise<void> {
  const now = context.clock.now();
  await context.database
    .updateTable('contacts')
    .set({
      ...columns,
      version: sql`version + 1`,
      updatedAt: now,
      lastActivityAt: sql`greatest(last_activity_at, ${now})`,
    })
    .where('companyId', '=', context.companyId)
    .where('id', '=', contactId)
    .execute();
}

export async function deleteContactRow(context: Context, contactId: string): Promise<void> {
  await context.database
    .deleteFrom('contacts')
    .where('companyId', '=', context.companyId)
    .where('id', '=', contactId)
    .execute();
}
