import { sql } from 'kysely';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { openTestDirectThread } from '../factories/chat.factory.ts';
import { createTestCompany } from '../factories/company.factory.ts';
import { server } from '../support/test-server.ts';

let reader, ownThread, otherThread;

beforeEach(async () => {
  const { admin, agent, member } = await createTestCompany();
  reader = member;
  ownThread = await openTestDirectThread(agent, member);
  otherThread = await openTestDirectThread(agent, admin);
});

// Other test files scan every table of the database.
afterEach(() =>
  server.runtime.database.deleteFrom('chatMessages').where('threadId', 'in', [ownThread.id, otherThread.id]).execute(),
);

/** A message's sequence is its hour, and ends its body. The padding spreads the rows over enough blocks for a sample. */
function insertMessages(thread, bodyPrefix, firstSequence, lastSequence) {
  return sql`
    insert into chat_messages (id, company_id, thread_id, sequence, type, body, details, created_at)
    select gen_random_uuid(), company_id, id, sequence, 'text', ${bodyPrefix} || ' ' || sequence,
      jsonb_build_object('padding', repeat('x', 1700)), created_at + sequence * interval '1 hour'
    from chat_threads, generate_series(${firstSequence}::integer, ${lastSequence}::integer) sequence
    where id = ${thread.id}
  `.execute(server.runtime.database);
}

async function listNewestTwoMatches(term) {
  const { body } = await reader.client.get(`/chat/search?term=${term}&limit=2`);
  return body.items.map(({ excerpt }) => excerpt.text);
}

it("finds the member's only match behind thousands in another thread", async () => {
  await insertMessages(ownThread, 'Walnut', 1, 1);
  await insertMessages(otherThread, 'Walnut', 2, 4000);

  expect(await listNewestTwoMatches('walnut')).toEqual(['Walnut 1']);
});

it("starts with the newest of the member's many matches, behind thousands in another thread", async () => {
  await insertMessages(ownThread, 'Walnut', 1, 4000);
  await insertMessages(otherThread, 'Walnut', 4001, 6500);

  expect(await listNewestTwoMatches('walnut')).toEqual(['Walnut 4000', 'Walnut 3999']);
});

it('finds an old match when the sample wrongly predicts a page of newer ones', async () => {
  await insertMessages(ownThread, 'Walnut', 1, 1);
  await insertMessages(ownThread, 'Oak', 2, 4000);
  await insertMessages(otherThread, 'Walnut', 4001, 8000);
  await insertMessages(ownThread, 'Walnut', 8001, 8001);

  expect(await listNewestTwoMatches('walnut')).toEqual(['Walnut 8001', 'Walnut 1']);
});
