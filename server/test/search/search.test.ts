import { sql } from 'kysely';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { createTestCompany } from '../factories/company.factory.ts';
import { createTestConversation, sendTestReply } from '../factories/conversation.factory.ts';
import { createTestNote } from '../factories/note.factory.ts';
import { clock, server } from '../support/test-server.ts';

let company;

beforeEach(async () => {
  company = await createTestCompany();
});

// Other test files scan every table of the database.
afterEach(() => server.runtime.database.deleteFrom('customerMessages').where('companyId', '=', company.id).execute());

function requestSearch(resource, query) {
  return company.agent.client.get(`/search/${resource}?${new URLSearchParams(query)}`);
}

async function listExcerptTexts(resource, query) {
  return (await requestSearch(resource, query)).body.items.map(({ excerpt }) => excerpt.text);
}

/** Each message is an hour newer than the one before, and its body ends in its sequence. */
function insertNewerMessages(conversation, messageCount, { bodyPrefix = 'ok', paddingBytes = 0 } = {}) {
  return sql`
    insert into customer_messages (id, company_id, conversation_id, channel_id, sequence, direction, body,
      delivery_state, details, sent_at)
    select gen_random_uuid(), company_id, id, channel_id, sequence, 'in', ${bodyPrefix} || ' ' || sequence, 'sent',
      jsonb_build_object('padding', repeat('x', ${paddingBytes})), created_at + sequence * interval '1 hour'
    from conversations,
      lateral (select max(sequence) as max_sequence from customer_messages where conversation_id = conversations.id) stored,
      generate_series(max_sequence + 1, max_sequence + ${messageCount}) sequence
    where id = ${conversation.id}
  `.execute(server.runtime.database);
}

/** Ends with "Walnut 4100". The padding spreads the rows over enough blocks for a table sample to include some. */
function insertCommonTerm(conversation) {
  return insertNewerMessages(conversation, 4099, { bodyPrefix: 'Walnut', paddingBytes: 1700 });
}

describe('GET /search/messages', () => {
  it.each([
    ['Quería información', 'QUERIA INFORMACION'],
    ['Cafe on the corner', 'café'],
    ['Order 4821 is late', '482'],
    ['Сколько стоит', 'СТОИТ'],
    ['我的订单到了吗', '订单'],
    ['A 10% discount', '10%'],
    ['See C:\\plans', 'c:\\p'],
  ])('finds "%s" by the term "%s"', async (body, term) => {
    await createTestConversation(company, { body });

    expect(await listExcerptTexts('messages', { term })).toEqual([body]);
  });

  it.each(['%', 'o_der', 'the％ready', '\\'])('treats the wildcard in "%s" as text', async (term) => {
    await createTestConversation(company, { body: 'Is the order ready?' });

    expect(await listExcerptTexts('messages', { term })).toEqual([]);
  });

  it('does not match a long phrase whose words are apart', async () => {
    await createTestConversation(company, { body: 'A scratch on the small walnut table' });

    expect(await listExcerptTexts('messages', { term: 'scratch on the walnut table' })).toEqual([]);
  });

  it('locates a reply in a closed conversation', async () => {
    const conversation = await createTestConversation(company);
    await sendTestReply(company.agent, conversation, { body: 'Walnut ships today.' });
    await company.agent.client.patch(conversation.path, { status: 'closed' });

    const response = await requestSearch('messages', { term: 'waln' });

    expect(response.body.items).toMatchObject([
      {
        conversationId: conversation.id,
        sequence: 2,
        contactName: 'Tom Becker',
        authorName: 'Priya Nair',
        excerpt: { highlights: [{ start: 0, end: 4 }] },
      },
    ]);
  });

  it.each([
    ['Walnut, please', 'walnut'],
    // A vowel sign separates each letter of the term from the next.
    ['मेरी किताब कहाँ है', 'किताब'],
    ['A rug of 2 x 3 metres', '2 x 3'],
  ])('finds "%s" when it is older than the scanned rows', async (body, term) => {
    await insertNewerMessages(await createTestConversation(company, { body }), 20_000);

    expect(await listExcerptTexts('messages', { term })).toEqual([body]);
  });

  it('starts with the newest match of a common term that the newest rows lack', async () => {
    const conversation = await createTestConversation(company);
    await insertCommonTerm(conversation);
    await insertNewerMessages(conversation, 4000);

    expect(await listExcerptTexts('messages', { term: 'walnut', limit: 2 })).toEqual(['Walnut 4100', 'Walnut 4099']);
  });

  it('lists a recent match ahead of the many from when the term was common', async () => {
    const conversation = await createTestConversation(company);
    await insertCommonTerm(conversation);
    await insertNewerMessages(conversation, 2500);
    await insertNewerMessages(conversation, 1, { bodyPrefix: 'Walnut' });

    expect(await listExcerptTexts('messages', { term: 'walnut', limit: 2 })).toEqual(['Walnut 6601', 'Walnut 4100']);
  });

  it.each([
    ['every thread', () => ({})],
    ['one thread', ({ id }) => ({ conversationId: id })],
  ])('continues with older matches from a cursor in %s', async (_name, buildScope) => {
    const conversation = await createTestConversation(company, { body: 'Older oak' });
    clock.advanceTime({ minutes: 1 });
    await conversation.visitor.sendMessage('Newer oak');
    const query = { term: 'oak', limit: 1, ...buildScope(conversation) };
    const { nextCursor } = (await requestSearch('messages', query)).body;

    expect(await listExcerptTexts('messages', { ...query, cursor: nextCursor })).toEqual(['Older oak']);
  });

  it('searches one thread when given conversationId', async () => {
    const { id: conversationId } = await createTestConversation(company, { body: 'Oak table' });
    await createTestConversation(company, { body: 'Oak chair' });

    expect(await listExcerptTexts('messages', { term: 'oak', conversationId })).toEqual(['Oak table']);
  });

  it("returns 404 for another company's conversationId", async () => {
    const { id: conversationId } = await createTestConversation(await createTestCompany());

    expect((await requestSearch('messages', { term: 'order', conversationId })).status).toBe(404);
  });

  it.each([' ', 'x'.repeat(101), 'oak\u0000'])('returns 400 for the term %j', async (term) => {
    expect((await requestSearch('messages', { term })).status).toBe(400);
  });
});

describe('GET /search/notes', () => {
  it("names the contact of a conversation's note", async () => {
    const { id: conversationId, contactId } = await createTestConversation(company);
    await createTestNote(company.agent, { conversationId, body: 'Prefiere el envío rápido' });

    const response = await requestSearch('notes', { term: 'ENVIO' });

    expect(response.body.items).toMatchObject([{ conversationId, contactId, contactName: 'Tom Becker' }]);
  });

  it("finds a contact's note by its edited text", async () => {
    const { contactId } = await createTestConversation(company);
    const note = await createTestNote(company.agent, { contactId, body: 'Rear door' });

    await company.agent.client.patch(note.path, { body: 'Side gate' });

    expect(await listExcerptTexts('notes', { term: 'gate' })).toEqual(['Side gate']);
  });
});

it.each(['messages', 'notes'])('omits the %s of a deleted contact', async (resource) => {
  const { id: conversationId, contactId } = await createTestConversation(company, { body: 'Oak table' });
  await createTestNote(company.agent, { contactId, body: 'Likes oak' });
  await createTestNote(company.agent, { conversationId, body: 'Oak is in stock' });

  await server.runtime.database
    .updateTable('contacts')
    .set({ deletedAt: clock.now() })
    .where('id', '=', contactId)
    .execute();

  expect(await listExcerptTexts(resource, { term: 'oak' })).toEqual([]);
});
