import { sql } from 'kysely';
import type { Context } from '../../infrastructure/context.ts';
import type { Template } from './whatsapp.schemas.ts';

export function findTemplateList(
  context: Context,
  channelId: string,
): Promise<{ templates: Template[]; fetchedAt: Date } | undefined> {
  return context.database
    .selectFrom('whatsappTemplateLists')
    .select([sql<Template[]>`templates`.as('templates'), 'fetchedAt'])
    .where('companyId', '=', context.companyId)
    .where('channelId', '=', channelId)
    .executeTakeFirst();
}

export async function upsertTemplateList(context: Context, channelId: string, templates: Template[]): Promise<void> {
  const values = { templates: JSON.stringify(templates), fetchedAt: context.clock.now() };
  await context.database
    .insertInto('whatsappTemplateLists')
    .values({ ...values, channelId, companyId: context.companyId })
    .onConflict((conflict) => conflict.column('channelId').doUpdateSet(values))
    .execute();
}
