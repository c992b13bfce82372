import { randomUUID } from 'node:crypto';
import { hash } from '@node-rs/argon2';
import { decodeJwt } from 'jose';
import { SYSTEM_ACTOR } from '../../src/infrastructure/context.ts';
import { runInTransaction } from '../../src/infrastructure/database/transaction.ts';
import { signAccessToken } from '../../src/modules/auth/access-token.ts';
import { createSession } from '../../src/modules/auth/sessions.service.ts';
import { insertUser } from '../../src/modules/auth/users.repository.ts';
import { createWebchatChannel } from '../../src/modules/channels/channels.service.ts';
import { initializeCompany } from '../../src/modules/companies/companies.service.ts';
import { createMember } from '../../src/modules/members/members.service.ts';
import { createClient } from '../support/http-client.ts';
import { connectSocket } from '../support/sockets.ts';
import { clock, server } from '../support/test-server.ts';

// Every test user has this password, so that it is hashed once.
const password = randomUUID();
const passwordHash = await hash(password);

export async function createTestUser(context = server.runtime) {
  const email = `${randomUUID()}@example.com`;
  const { id } = await insertUser(context, { email, passwordHash, createdAt: clock.now() });
  return { id, email, password };
}

/** Signs a new token whenever the clock has moved, so that a client stays signed in. */
function createAccessTokenGetter(firstToken) {
  const { sessionId } = decodeJwt(firstToken);
  const tokensByTimeMs = { [clock.now().getTime()]: firstToken };
  return async () => (tokensByTimeMs[clock.now().getTime()] ??= signAccessToken(server.runtime, sessionId));
}

async function signInMember(context, member, user) {
  const { accessToken, refreshToken } = await createSession(context, user.id, member.id);
  const getAccessToken = createAccessTokenGetter(accessToken);
  return {
    ...member,
    user,
    refreshToken,
    getAccessToken,
    client: createClient(getAccessToken),
    connectSocket: async () => connectSocket(await getAccessToken()),
  };
}

async function createSignedInMember(context, { role = 'agent', name = 'Daniel Kim', user = undefined }) {
  const account = user ?? (await createTestUser(context));
  const member = await createMember(context, { authUserId: account.id, email: account.email, name, role });
  return signInMember(context, member, account);
}

/** Calls services in a transaction of the company, as the system. */
export function runAsSystem(company, operation) {
  return runInTransaction(server.runtime, { companyId: company.id, actor: SYSTEM_ACTOR }, operation);
}

export function addTestMember(company, values = {}) {
  return runAsSystem(company, (context) => createSignedInMember(context, values));
}

/** Creates a company with a web chat channel and one signed-in member per role. */
export function createTestCompany(overrides = {}) {
  return runAsSystem({ id: randomUUID() }, async (context) => {
    const user = await createTestUser(context);
    const { company, admin } = await initializeCompany(
      context,
      { name: 'Alder & Oak', country: 'GB', timeZone: 'Europe/London', ...overrides },
      { authUserId: user.id, email: user.email, name: 'Elena Alder' },
    );
    return {
      ...company,
      webchatChannel: await createWebchatChannel(context, 'Website'),
      admin: await signInMember(context, admin, user),
      manager: await createSignedInMember(context, { role: 'manager', name: 'Maya Ortiz' }),
      agent: await createSignedInMember(context, { role: 'agent', name: 'Priya Nair' }),
      member: await createSignedInMember(context, { role: 'member', name: 'Jonas Meyer' }),
    };
  });
}
