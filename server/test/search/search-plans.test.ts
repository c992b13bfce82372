import { sql } from 'kysely';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  scanNewestRows,
  scanScope,
  searchTrigramIndex,
  searchWordPairIndex,
} from '../../src/infrastructure/search/search-plans.repository.ts';
import { openTestDirectThread, sendTestChatMessage } from '../factories/chat.factory.ts';
import { createTestCompany, runAsSystem } from '../factories/company.factory.ts';
import { clock } from '../support/test-server.ts';

// A table sample chooses a request's plan, so only direct calls are certain to reach each one.

let company, thread;

beforeEach(async () => {
  company = await createTestCompany();
  thread = await openTestDirectThread(company.agent, company.member);
});

async function sendMessage(body) {
  clock.advanceTime({ seconds: 1 });
  return (await sendTestChatMessage(company.agent, thread, { body })).id;
}

async function listMatchIds(runPlan, overrides) {
  const scope = { column: 'threadId', ids: sql`select ${thread.id}::uuid` };
  const search = { table: 'chatMessages', timeColumn: 'createdAt', term: 'walnut', limit: 30, scope, ...overrides };
  return (await runAsSystem(company, (context) => runPlan(context, search))).map(({ id }) => id);
}

describe.each([
  ['scanNewestRows', (context, search) => scanNewestRows(context, search, 100)],
  ['scanScope', (context, search) => scanScope(context, search, search.scope)],
  ['searchTrigramIndex', (context, search) => searchTrigramIndex(context, search)],
  ['searchWordPairIndex', (context, search) => searchWordPairIndex(context, search)],
])('%s', (_name, runPlan) => {
  it('returns the newest matches, one more than the limit', async () => {
    await sendMessage('Walnut 1');
    const secondId = await sendMessage('Walnut 2');
    const thirdId = await sendMessage('Walnut 3');

    expect(await listMatchIds(runPlan, { limit: 1 })).toEqual([thirdId, secondId]);
  });

  it.each([
    ['A scratch on the walnut table', 'scratch on the walnut table'],
    ['Quería información sobre el envío', 'QUERIA INFORMACION SOBRE EL ENVIO'],
    ['Die große Straße ist gesperrt', 'große Straße ist gesperrt'],
    ['ΤΟ ΚΟΣΤΟΣ ΑΠΟΣΤΟΛΗΣ', 'ΚΟΣΤΟΣ ΑΠΟΣΤΟΛΗΣ'],
    ['A scratch on the walnut table', 'ch on the walnut t'],
    ['The  walnut table', 'the  walnut ta'],
    ['We give 10 % off_peak', '10 % off_'],
  ])('finds "%s" by the phrase "%s"', async (body, term) => {
    const messageId = await sendMessage(body);

    expect(await listMatchIds(runPlan, { term })).toEqual([messageId]);
  });

  it.each([
    ['The wal nut', 'walnut'],
    ['The walnut', 'wal nut'],
    ['The sofa is here', 'faq'],
  ])('does not find "%s" by "%s", whose spaces differ', async (body, term) => {
    await sendMessage(body);

    expect(await listMatchIds(runPlan, { term })).toEqual([]);
  });

  it('omits a match outside the scope', async () => {
    const otherThread = await openTestDirectThread(company.agent, company.admin);
    await sendTestChatMessage(company.agent, otherThread, { body: 'Walnut' });

    expect(await listMatchIds(runPlan)).toEqual([]);
  });

  it('omits a match that fails the filter', async () => {
    await sendMessage('Walnut');

    expect(await listMatchIds(runPlan, { filter: sql`type = 'file' or type = 'image'` })).toEqual([]);
  });

  it("omits another company's match, even within the scope", async () => {
    await sendMessage('Walnut');
    company = await createTestCompany();

    expect(await listMatchIds(runPlan)).toEqual([]);
  });
});

it('searches the trigram index from midnight UTC of the start date', async () => {
  const [earlierId, laterId] = [await sendMessage('Walnut'), await sendMessage('Walnut')];
  await runAsSystem(company, ({ database }) =>
    sql`
      update chat_messages
      set created_at = case when id = ${earlierId} then '2026-05-31T23:59:59.999Z' else '2026-06-01T00:00:00Z' end::timestamptz
      where thread_id = ${thread.id}
    `.execute(database),
  );

  expect(await listMatchIds((context, search) => searchTrigramIndex(context, search, '2026-06-01'))).toEqual([laterId]);
});
