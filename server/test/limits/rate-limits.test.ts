import { randomUUID } from 'node:crypto';
import { hash } from '@node-rs/argon2';
import { beforeEach, describe, expect, it } from 'vitest';
import { createTestCompany, createTestUser } from '../factories/company.factory.ts';
import { createTestVisitor } from '../factories/conversation.factory.ts';
import { createUniqueEmail } from '../factories/invitation.factory.ts';
import { createClient } from '../support/http-client.ts';
import { clock, server, startSecondInstance } from '../support/test-server.ts';

function postAnonymously(url, path, body) {
  return createClient(undefined, url).post(path, body);
}

function postVisitorMessage(url, { token }) {
  return createClient(token, url).post('/webchat/messages', { id: randomUUID(), body: 'Hello' });
}

/** A case of a limit per address uses another account or visitor for each request. */
const RATE_LIMITS = [
  {
    setting: 'LOGIN_ATTEMPTS_PER_ACCOUNT',
    operation: 'failed sign-ins',
    admittedStatus: 401,
    sendRequest: (url, { email }) => postAnonymously(url, '/auth/login', { email, password: randomUUID() }),
  },
  {
    setting: 'LOGIN_ATTEMPTS_PER_ADDRESS',
    operation: 'sign-ins',
    admittedStatus: 200,
    sendRequest: async (url) => postAnonymously(url, '/auth/login', await createTestUser()),
  },
  ...['/auth/sign-up', '/auth/password-reset'].flatMap((path) => [
    {
      setting: 'EMAIL_LINKS_PER_ACCOUNT',
      operation: path,
      admittedStatus: 204,
      sendRequest: (url, { email }) => postAnonymously(url, path, { email }),
    },
    {
      setting: 'EMAIL_LINKS_PER_ADDRESS',
      operation: path,
      admittedStatus: 204,
      sendRequest: (url) => postAnonymously(url, path, { email: createUniqueEmail() }),
    },
  ]),
  {
    setting: 'COMPANIES_PER_ACCOUNT',
    operation: 'new companies',
    admittedStatus: 204,
    sendRequest: (url, { company }) => {
      const settings = { name: 'Casa Olmo', country: 'ES', timeZone: 'Europe/Madrid' };
      const client = createClient(company.admin.getAccessToken, url);
      return client.post('/companies', { id: randomUUID(), settings, adminName: 'Ana Olmo' });
    },
  },
  {
    setting: 'WEBCHAT_SESSIONS_PER_ADDRESS',
    operation: 'web chat sessions',
    admittedStatus: 200,
    sendRequest: (url, { company }) =>
      postAnonymously(url, '/webchat/sessions', { widgetKey: company.webchatChannel.widgetKey, name: 'Tom Becker' }),
  },
  {
    setting: 'WEBCHAT_MESSAGES_PER_VISITOR',
    operation: 'web chat messages',
    admittedStatus: 200,
    sendRequest: (url, { visitor }) => postVisitorMessage(url, visitor),
  },
  {
    setting: 'WEBCHAT_MESSAGES_PER_ADDRESS',
    operation: 'web chat messages',
    admittedStatus: 200,
    sendRequest: async (url, { company }) => postVisitorMessage(url, await createTestVisitor(company)),
  },
];

describe('rate limits', () => {
  let scenario;

  beforeEach(async () => {
    const company = await createTestCompany();
    scenario = { company, email: company.agent.email, visitor: await createTestVisitor(company) };
    await server.runtime.database.deleteFrom('rateLimits').execute();
  });

  it.each(RATE_LIMITS)(
    'admit two $operation across instances when $setting is 2',
    async ({ setting, admittedStatus, sendRequest }) => {
      const limitedInstance = await startSecondInstance({ [setting]: '2' });
      await sendRequest(server.url, scenario);

      const secondResponse = await sendRequest(limitedInstance.url, scenario);
      const thirdResponse = await sendRequest(limitedInstance.url, scenario);

      expect([secondResponse, thirdResponse]).toMatchObject([
        { status: admittedStatus },
        { status: 429, body: { message: expect.stringContaining('Limit of 2 per') } },
      ]);
    },
  );

  it('let an office of 200 sign in from one address by default', async () => {
    const password = randomUUID();
    // A hash records its own parameters, so the lowest cost applies to its verification too.
    const passwordHash = await hash(password, { memoryCost: 8, timeCost: 1 });
    const users = Array.from({ length: 200 }, () => ({
      email: createUniqueEmail(),
      passwordHash,
      createdAt: clock.now(),
    }));
    await server.runtime.database.insertInto('users').values(users).execute();

    const statuses = new Set();
    for (const { email } of users) statuses.add((await createClient().post('/auth/login', { email, password })).status);

    expect(statuses).toEqual(new Set([200]));
  }, 120_000);
});
