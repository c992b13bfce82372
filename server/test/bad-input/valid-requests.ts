import { randomUUID } from 'node:crypto';
import { accessCases } from '../access-control/access-cases.ts';
import { buildRule } from '../factories/automation.factory.ts';
import { buildCannedResponseInput } from '../factories/canned-response.factory.ts';
import { createTestCompany } from '../factories/company.factory.ts';
import { createTestConversation } from '../factories/conversation.factory.ts';
import { createTestInvitation, createUniqueEmail, receiveLinkToken } from '../factories/invitation.factory.ts';
import { createClient } from '../support/http-client.ts';

const COMPANY_SETTINGS = { name: 'Casa Olmo', country: 'ES', timeZone: 'Europe/Madrid' };
const UPLOAD = { name: 'Quote.pdf', mime: 'application/pdf', sizeBytes: 50 };
const NEW_PASSWORD = randomUUID();

function buildNewCompany() {
  return { id: randomUUID(), settings: COMPANY_SETTINGS, adminName: 'Ana Olmo' };
}

function createBodyCase(body) {
  return () => ({ body });
}

function createNewRecordCase(values) {
  return () => ({ body: { id: randomUUID(), ...values } });
}

function createVisitorCase(body, status = 'open') {
  return async (owner) => {
    const { path, visitor } = await createTestConversation(owner);
    await owner.agent.client.patch(path, { status });
    return { body, ownerClient: visitor.client };
  };
}

function createCredentialsCase({ admin }) {
  return { body: { email: admin.user.email, password: admin.user.password } };
}

function createRefreshTokenCase({ agent }) {
  return { body: { refreshToken: agent.refreshToken } };
}

async function createInvitationCase(owner) {
  return { body: { token: (await createTestInvitation(owner)).token, password: NEW_PASSWORD } };
}

async function requestLinkToken(path, email) {
  await createClient().post(path, { email });
  return receiveLinkToken(email);
}

async function createSignUpCase() {
  const token = await requestLinkToken('/auth/sign-up', createUniqueEmail());
  return { body: { token, password: NEW_PASSWORD, company: buildNewCompany() } };
}

async function createPasswordResetCase({ agent }) {
  return { body: { token: await requestLinkToken('/auth/password-reset', agent.email), password: NEW_PASSWORD } };
}

/** Requests, in the form of an access-control case, for the routes whose case has none. */
const validRequests = {
  logIn: createCredentialsCase,
  logInBrowser: createCredentialsCase,
  verifyPassword: createCredentialsCase,
  requestOwnDeletion: createCredentialsCase,
  changePassword: ({ admin }) => ({ body: { currentPassword: admin.user.password, newPassword: NEW_PASSWORD } }),
  logOut: createRefreshTokenCase,
  refreshSession: createRefreshTokenCase,
  requestSignUp: () => ({ body: { email: createUniqueEmail() } }),
  previewSignUp: createSignUpCase,
  completeSignUp: createSignUpCase,
  requestPasswordReset: ({ agent }) => ({ body: { email: agent.email } }),
  previewPasswordReset: createPasswordResetCase,
  resetPassword: createPasswordResetCase,
  previewInvitation: createInvitationCase,
  acceptInvitation: createInvitationCase,
  acceptBrowserInvitation: createInvitationCase,
  createCompany: () => ({ body: buildNewCompany() }),
  updateCompany: createBodyCase(COMPANY_SETTINGS),
  describeDevice: createBodyCase({ name: 'Pixel 9', platform: 'android', language: 'en' }),
  registerDeviceToken: createBodyCase({ platform: 'ios', token: randomUUID() }),
  updateDigestSettings: createBodyCase({ isEnabled: false }),
  updateBusinessHours: createBodyCase({
    isAlwaysOpen: false,
    intervals: [{ weekday: 1, startMinute: 540, endMinute: 1020 }],
    holidays: [{ date: '2027-01-18', name: 'Stocktaking' }],
    replyTargetMinutes: 60,
  }),
  updateSlaPolicies: async ({ admin }) => ({ body: (await admin.client.get('/sla-policies')).body }),
  exportTimesheet: createBodyCase({ fromDate: '2027-01-11', toDate: '2027-01-17' }),
  createUpload: createNewRecordCase(UPLOAD),
  sendAssistantMessage: createNewRecordCase({ text: 'Plan my day' }),
  createChannel: createNewRecordCase({ type: 'webchat', name: 'Shop', settings: {} }),
  createTag: createNewRecordCase({ name: 'VIP', tone: 'neutral' }),
  createContactField: createNewRecordCase({ name: 'Payment terms', type: 'choice', choices: ['30 days'] }),
  createCannedResponse: createNewRecordCase(buildCannedResponseInput()),
  createCourse: createNewRecordCase({ title: 'Handling returns', description: '' }),
  createAutomation: createNewRecordCase(
    buildRule({ conditions: [{ type: 'conversation.message_text', operator: 'contains', value: 'price' }] }),
  ),
  getWidgetConfig: ({ webchatChannel }) => ({ params: { widgetKey: webchatChannel.widgetKey } }),
  createWebchatSession: ({ webchatChannel }) => ({ body: { widgetKey: webchatChannel.widgetKey, name: 'Tom Becker' } }),
  sendVisitorMessage: createVisitorCase({ id: randomUUID(), body: 'Hello' }),
  markRepliesRead: createVisitorCase({ lastReadSequence: 1 }),
  createVisitorUpload: createVisitorCase(UPLOAD),
  submitRating: createVisitorCase({ id: randomUUID(), score: 5 }, 'closed'),
};

export async function createValidRequest(route) {
  const owner = await createTestCompany();
  const createCase = validRequests[route.operationId] ?? accessCases[route.operationId];
  const routeCase = typeof createCase === 'function' ? await createCase(owner) : {};
  const { ownerClient = owner.admin.client, params, query, body } = routeCase;
  return { client: ownerClient, params, query, body };
}
