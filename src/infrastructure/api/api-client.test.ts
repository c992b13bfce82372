import { waitFor } from '@testing-library/react-native';
import { changeLanguage } from 'i18next';
import { buildProfile } from '@test/factories/member.factory';
import { buildTicket } from '@test/factories/ticket.factory';
import { createErrorResponse } from '@test/fake-server';
import { server, startTestSession } from '@test/test-session';
import { useSessionStore } from '@/domains/session/session.store';
import { getProfile, getTicket } from './generated';

const renewedTokens = { accessToken: 'access-2', refreshToken: 'refresh-2' };

beforeEach(async () => {
  await startTestSession();
  await server.sockets.waitForConnection();
});

describe('API client', () => {
  it('shares one token refresh between concurrent requests', async () => {
    const refreshTokens = jest.fn(() => renewedTokens);
    server.respondTo('POST /auth/refresh', refreshTokens);
    server.respondTo('GET /me', ({ token }) =>
      token === 'access-2' ? buildProfile() : createErrorResponse(401, 'unauthenticated'),
    );

    await Promise.all([getProfile(), getProfile(), getProfile()]);

    expect(refreshTokens).toHaveBeenCalledTimes(1);
  });

  it.each([
    { status: 403, code: 'member_disabled', isSignedIn: false },
    { status: 401, code: 'session_revoked', isSignedIn: false },
    { status: 403, code: 'forbidden', isSignedIn: true },
    { status: 500, code: 'internal_error', isSignedIn: true },
  ])('leaves isSignedIn $isSignedIn after $code', async ({ status, code, isSignedIn }) => {
    server.respondTo('GET /me', createErrorResponse(status, code));

    await getProfile({ throwOnError: false });

    expect(useSessionStore.getState().isSignedIn).toBe(isSignedIn);
  });

  it('rejects a response that does not match its schema', async () => {
    server.respondTo('GET /me', { member: null });

    await expect(getProfile()).rejects.toMatchObject({ name: 'ZodError' });
  });

  it.each([
    { propertyName: 'raiserName', value: 'Deleted member', expected: 'Miembro eliminado' },
    { propertyName: 'title', value: 'Deleted request', expected: 'Solicitud eliminada' },
    { propertyName: 'description', value: 'Deleted member', expected: 'Deleted member' },
  ])('returns the $propertyName "$value" as "$expected" in Spanish', async ({ propertyName, value, expected }) => {
    const ticket = buildTicket({ [propertyName]: value });
    server.respondTo(`GET /tickets/${ticket.id}`, ticket);
    await changeLanguage('es');

    const { data } = await getTicket({ path: { ticketId: ticket.id } });

    expect(data[propertyName]).toBe(expected);
  });
});

describe('socket', () => {
  it('reconnects with a new token when its token has expired', async () => {
    server.respondTo('POST /auth/refresh', renewedTokens);
    const getRefusalCode = jest.fn((token) => (token === 'access-2' ? undefined : 'unauthenticated'));
    server.sockets.refuseHandshakes(getRefusalCode);

    server.sockets.disconnectAll();

    await waitFor(() => expect(getRefusalCode).toHaveBeenLastCalledWith('access-2'));
  });

  it('signs out when the handshake reports a disabled member', async () => {
    server.sockets.refuseHandshakes(() => 'member_disabled');

    server.sockets.disconnectAll();

    await waitFor(() => expect(useSessionStore.getState().endReason).toBe('member_disabled'));
  });
});
