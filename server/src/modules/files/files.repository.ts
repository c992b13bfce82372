import { type Insertable, type Selectable, sql, type Updateable } from 'kysely';
import type { Context } from '../../infrastructure/context.ts';
import { type Placeholders, PreparedQuery } from '../../infrastructure/database/prepared-query.ts';
import type { Files } from '../../infrastructure/database/schema.generated.ts';
import type { Attachment } from './files.schemas.ts';

export type FileRow = Selectable<Files>;
type NewFileRow = Omit<Insertable<Files>, 'companyId' | 'createdAt'>;

export interface FileHolder {
  holderType: string;
  holderId: string;
}

/** Selects a holder's `attachments` column with its type. */
export const attachmentsColumn = sql<Attachment[]>`attachments`.as('attachments');

const fileQuery = new PreparedQuery((context, { storageKey }: Placeholders<{ storageKey: string }>) =>
  context.database
    .selectFrom('files')
    .selectAll()
    .where('companyId', '=', context.companyId)
    .where('storageKey', '=', storageKey),
);

export function findFile(context: Context, storageKey: string): Promise<FileRow | undefined> {
  return fileQuery.executeTakeFirst(context, { storageKey });
}

const fileInsert = new PreparedQuery((context, values: Placeholders<NewFileRow>) =>
  context.database
    .insertInto('files')
    .values({ ...values, companyId: context.companyId, createdAt: context.clock.now() })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll(),
);

/** Returns undefined when the storage key is taken. */
export function insertFile(context: Context, values: NewFileRow): Promise<FileRow | undefined> {
  return fileInsert.executeTakeFirst(context, values);
}

/** Returns undefined when the file already has content or has been deleted. */
export function updatePendingFile(
  context: Context,
  storageKey: string,
  values: Updateable<Files>,
): Promise<FileRow | undefined> {
  return context.database
    .updateTable('files')
    .set(values)
    .where('companyId', '=', context.companyId)
    .where('storageKey', '=', storageKey)
    .where('objectKey', 'is', null)
    .returningAll()
    .executeTakeFirst();
}

/** Matches the uploader's complete, unattached files, and those that the holder already has. */
export function updateFileHolders(
  context: Context,
  holder: FileHolder,
  storageKeys: string[],
  uploaderId: string | null,
): Promise<FileRow[]> {
  return context.database
    .updateTable('files')
    .set(holder)
    .where('companyId', '=', context.companyId)
    .where('storageKey', '=', sql<string>`any(${storageKeys}::uuid[])`)
    .where('objectKey', 'is not', null)
    .where((where) =>
      where.or([
        where('holderId', 'is', null).and('uploaderId', 'is not distinct from', uploaderId),
        where.and(holder),
      ]),
    )
    .returningAll()
    .execute();
}

export async function deleteUnattachedFile(context: Context, storageKey: string): Promise<void> {
  await context.database
    .deleteFrom('files')
    .where('companyId', '=', context.companyId)
    .where('storageKey', '=', storageKey)
    .where('holderId', 'is', null)
    .execute();
}
