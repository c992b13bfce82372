import type { Insertable, Selectable } from 'kysely';
import type { UnscopedContext } from '../../infrastructure/context.ts';
import type { EmailTokenPurpose, EmailTokens } from '../../infrastructure/database/schema.generated.ts';

export type EmailTokenRow = Selectable<EmailTokens>;

export async function insertEmailToken(context: UnscopedContext, values: Insertable<EmailTokens>): Promise<void> {
  await context.database.insertInto('emailTokens').values(values).execute();
}

export function findUnexpiredEmailToken(
  context: UnscopedContext,
  purpose: EmailTokenPurpose,
  tokenHash: string,
): Promise<EmailTokenRow | undefined> {
  return context.database
    .selectFrom('emailTokens')
    .selectAll()
    .where('tokenHash', '=', tokenHash)
    .where('purpose', '=', purpose)
    .where('expiresAt', '>', context.clock.now())
    .executeTakeFirst();
}

/** Returns the hashes of the deleted tokens. */
export async function deleteEmailTokens(context: UnscopedContext, email: string): Promise<string[]> {
  const rows = await context.database
    .deleteFrom('emailTokens')
    .where('email', '=', email)
    .returning('tokenHash')
    .execute();
  return rows.map(({ tokenHash }) => tokenHash);
}
