import { randomUUID } from 'node:crypto';

/** Calls the real server to arrange a test. Each method returns the parsed body and throws on a refusal. */
export function createApiClient(token?) {
  async function sendRequest(method, path, body?) {
    const response = await fetch(process.env.E2E_API_URL + path, {
      method,
      headers: { 'Content-Type': 'application/json', ...(token && { Authorization: `Bearer ${token}` }) },
      body: body && JSON.stringify(body),
    });
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${await response.text()}`);
    return response.status === 204 ? undefined : response.json();
  }

  return {
    token,
    get: (path) => sendRequest('GET', path),
    post: (path, body?) => sendRequest('POST', path, body),
    put: (path, body?) => sendRequest('PUT', path, body),
    patch: (path, body?) => sendRequest('PATCH', path, body),
    delete: (path, body?) => sendRequest('DELETE', path, body),
  };
}

/** Creates a private copy of the sample company. Its members are keyed by first name: `company.members.maya`. */
export function createCompany({ hasContent = false } = {}) {
  return createApiClient().post(`/dev/companies?content=${hasContent}`);
}

export function createUniqueEmail(firstName) {
  return `${firstName}.${randomUUID().slice(0, 6)}@ellis.example`;
}

/** Returns the tokens of a new session in `company`. */
export async function createSession(company, memberKey) {
  const credentials = { email: company.members[memberKey].email, password: company.password };
  const login = await createApiClient().post('/auth/login', credentials);
  if (login.companies.length === 1) return login;
  return createApiClient(login.accessToken).post('/auth/select-company', { companyId: company.id });
}

export async function createMemberClient(company, memberKey) {
  return createApiClient((await createSession(company, memberKey)).accessToken);
}

export async function createVisitor(company, { name = 'Tom Becker', email = undefined } = {}) {
  const { token } = await createApiClient().post('/webchat/sessions', { widgetKey: company.widgetKey, name, email });
  const client = createApiClient(token);
  return {
    client,
    sendMessage: (body) => client.post('/webchat/messages', { id: randomUUID(), body }),
    listMessageBodies: async () => (await client.get('/webchat/messages')).items.map(({ body }) => body).reverse(),
  };
}

/** Creates an open, unassigned web chat conversation with one customer message. */
export async function createConversation(
  company,
  { name = 'Tom Becker', email = undefined, body = 'Is the order ready?' } = {},
) {
  const visitor = await createVisitor(company, { name, email });
  await visitor.sendMessage(body);
  const { items } = await (await createMemberClient(company, 'elena')).get('/conversations');
  const conversation = items.find(({ contactName }) => contactName === name);
  return { ...conversation, path: `/conversations/${conversation.id}`, visitor };
}
