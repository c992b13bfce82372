import type { Context } from '../../infrastructure/context.ts';

export async function hasUnverifiedEmail(context: Context, contactId: string, email: string): Promise<boolean> {
  const identity = await context.database
    .selectFrom('contactIdentities')
    .select('id')
    .where('companyId', '=', context.companyId)
    .where('contactId', '=', contactId)
    .where('unverifiedEmail', '=', email)
    .executeTakeFirst();
  return identity !== undefined;
}
