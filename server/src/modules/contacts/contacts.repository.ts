import type { Insertable } from 'kysely';
import type { Context } from '../../infrastructure/context.ts';
import type { Contacts } from '../../infrastructure/database/schema.generated.ts';

export function insertContact(
  context: Context,
  values: Omit<Insertable<Contacts>, 'companyId' | 'createdAt' | 'updatedAt'>,
): Promise<{ id: string }> {
  const now = context.clock.now();
  return context.database
    .insertInto('contacts')
    .values({ ...values, companyId: context.companyId, createdAt: now, updatedAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
}
