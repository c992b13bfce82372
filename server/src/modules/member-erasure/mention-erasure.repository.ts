import { sql } from 'kysely';
import type { Context } from '../../infrastructure/context.ts';
import type { Mention } from '../mentions/mentions.schemas.ts';

/** Clients replace a cached row of a versioned table only when its version has increased. */
export const MENTION_TABLES = [
  { name: 'notes', isVersioned: false },
  { name: 'ticketComments', isVersioned: true },
] as const;

type MentionTable = (typeof MENTION_TABLES)[number];

export interface MentioningText {
  id: string;
  body: string;
  mentions: Mention[];
}

export async function selectMentioningTextsForUpdate(
  context: Context,
  table: MentionTable,
  memberId: string,
): Promise<MentioningText[]> {
  const { rows } = await sql<MentioningText>`
    select id, body, mentions from ${sql.table(table.name)}
    where company_id = ${context.companyId} and mentions @> ${JSON.stringify([{ memberId }])}
    for no key update`.execute(context.database);
  return rows;
}

export async function updateMentioningText(context: Context, table: MentionTable, text: MentioningText): Promise<void> {
  await sql`
    update ${sql.table(table.name)}
    set body = ${text.body}, mentions = ${JSON.stringify(text.mentions)}
      ${table.isVersioned ? sql`, version = version + 1` : sql``}
    where company_id = ${context.companyId} and id = ${text.id}`.execute(context.database);
}
