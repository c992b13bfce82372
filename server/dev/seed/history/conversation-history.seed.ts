import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { sql } from 'kysely';
import { runAsSystemAt, type Seed } from '../seed-context.ts';
import { planExchanges } from './exchange-plan.ts';
import { RETURNING_CUSTOMER_NAMES } from './history.data.ts';

const CHANNEL_ROTATION = ['webchat', 'whatsapp', 'webchat', 'email', 'webchat', 'whatsapp'];

/** Gives each returning customer one closed conversation, in bulk: the services would take many seconds. */
export async function seedConversationHistory(seed: Seed): Promise<void> {
  const exchanges = RETURNING_CUSTOMER_NAMES.flatMap((name, customerIndex) => {
    const customer = {
      name,
      email: `${name.toLowerCase().replace(' ', '.')}@example.com`,
      phone: `+441914960${500 + customerIndex}`,
      channel: CHANNEL_ROTATION[customerIndex % CHANNEL_ROTATION.length],
      contactId: randomUUID(),
      identityId: randomUUID(),
      conversationId: randomUUID(),
    };
    return planExchanges(seed, name).map((exchange, index) => ({ ...customer, ...exchange, sequence: 2 * index + 1 }));
  });
  const insertStatements = await readFile(new URL('conversation-history.sql', import.meta.url), 'utf8');

  await runAsSystemAt(seed, seed.company.id, seed.runtime.clock.now(), async ({ database, companyId }) => {
    await sql`
      create temporary table exchanges on commit drop as
      select channels.company_id, channels.id as channel_id, plan.*,
        min("receivedAt") over customer as created_at, sequence = max(sequence) over customer as is_latest
      from json_to_recordset(${JSON.stringify(exchanges)}) as plan (
        name text, email text, phone text, channel channel_type, "contactId" uuid, "identityId" uuid,
        "conversationId" uuid, sequence integer, question text, answer text, "agentId" uuid, score integer,
        "receivedAt" timestamptz, "repliedAt" timestamptz, "closedAt" timestamptz
      )
      join (
        select distinct on (type) id, company_id, type from channels where company_id = ${companyId}
        order by type, created_at
      ) channels on channels.type = plan.channel
      window customer as (partition by "contactId")
    `.execute(database);
    await sql`do $$ begin ${sql.raw(insertStatements)} end $$`.execute(database);
  });
}
