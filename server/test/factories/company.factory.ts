import { randomUUID } from 'node:crypto';
import { hash } from '@node-rs/argon2';
import { SYSTEM_ACTOR } from '../../src/infrastructure/context.ts';
import { runInTransaction } from '../../src/infrastructure/database/transaction.ts';
import { signAccessToken, verifyAccessToken } from '../../src/modules/auth/access-token.ts';
import { createSession } from '../../src/modules/auth/sessions.service.ts';
import { insertUser } from '../../src/modules/auth/users.repository.ts';
import { createWebchatChannel } from '../../src/modules/channels/channels.service.ts';
import { createCompany } from '../../src/modules/companies/companies.service.ts';
import { createMember } from '../../src/modules/members/members.service.ts';
import { createClient } from '../support/http-client.ts';
import { connectSocket } from '../support/sockets.ts';
import { clock, server } from '../support/test-server.ts';

// Every test user has this password, so that it is hashed once.
const password = randomUUID();
const passwordHash = await hash(password);

export async function createTestUser() {
  const email = `${randomUUID()}@example.com`;
  const { id } = await insertUser(server.runtime, { email, passwordHash, createdAt: clock.now() });
  return { id, email, password };
}

// The client signs a token for each request, so that it stays signed in when a test advances the clock.
async function signInMember(member, user) {
  const { accessToken, refreshToken } = await createSession(server.runtime, user.id, member.id);
  const sessionId = await verifyAccessToken(server.runtime, accessToken);
  const getAccessToken = () => signAccessToken(server.runtime, sessionId);
  return {
    ...member,
    user,
    refreshToken,
    getAccessToken,
    client: createClient(getAccessToken),
    connectSocket: async () => connectSocket(await getAccessToken()),
  };
}

/** Calls services in a transaction of the company, as the system. */
export function runAsSystem(company, operation) {
  return runInTransaction(server.runtime, { companyId: company.id, actor: SYSTEM_ACTOR }, operation);
}

export async function addTestMember(company, { role = 'agent', name = 'Daniel Kim', user = undefined } = {}) {
  const account = user ?? (await createTestUser());
  const values = { authUserId: account.id, email: account.email, name, role };
  return signInMember(await runAsSystem(company, (context) => createMember(context, values)), account);
}

/** Creates a company with a web chat channel and one signed-in member per role. */
export async function createTestCompany(overrides = {}) {
  const user = await createTestUser();
  const { company, admin } = await createCompany(
    server.runtime,
    { name: 'Alder & Oak', country: 'GB', timeZone: 'Europe/London', ...overrides },
    { authUserId: user.id, email: user.email, name: 'Elena Alder' },
  );
  return {
    ...company,
    webchatChannel: await runAsSystem(company, (context) => createWebchatChannel(context, 'Website')),
    admin: await signInMember(admin, user),
    manager: await addTestMember(company, { role: 'manager', name: 'Maya Ortiz' }),
    agent: await addTestMember(company, { role: 'agent', name: 'Priya Nair' }),
    member: await addTestMember(company, { role: 'member', name: 'Jonas Meyer' }),
  };
}
