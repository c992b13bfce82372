import { randomUUID } from 'node:crypto';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking, ScrollView } from 'react-native';
import { buildConversation, buildConversationCounts } from '@test/factories/conversation.factory';
import { buildProfile } from '@test/factories/member.factory';
import { buildPage } from '@test/factories/page.factory';
import { createErrorResponse, DROPPED_CONNECTION } from '@test/fake-server';
import { mockEvents, setAppState } from '@test/mock-events';
import { renderApp } from '@test/render-app';
import { server, storeSession } from '@test/test-session';

const emitLink = mockEvents(Linking);
const profile = buildProfile();
const tokens = { accessToken: 'access-0', refreshToken: 'refresh-0' };

async function submitSignInForm(email = 'maya@example.com') {
  renderApp();
  fireEvent.changeText(await screen.findByLabelText('Work email'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), 'password');
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

describe('sign-in', () => {
  it('opens Home for an account with one company', async () => {
    server.respondTo('POST /auth/login', { ...tokens, companies: profile.companies });
    server.respondTo('GET /me', profile);

    await submitSignInForm();

    expect(await screen.findByText(/^Alder & Oak · /)).toBeOnTheScreen();
  });

  it('opens the company picker for an account with two companies', async () => {
    const secondCompany = { id: randomUUID(), memberId: randomUUID(), name: 'Harbour Ceramics', role: 'admin' };
    server.respondTo('POST /auth/login', { ...tokens, companies: [...profile.companies, secondCompany] });

    await submitSignInForm();

    expect(await screen.findByText('Harbour Ceramics')).toBeOnTheScreen();
  });

  it.each([
    { response: createErrorResponse(401, 'invalid_credentials'), expectedText: 'Email or password is incorrect' },
    { response: { ...tokens, companies: [] }, expectedText: 'Set up your company on the website first' },
    { response: DROPPED_CONNECTION, expectedText: 'Retry' },
  ])('shows "$expectedText"', async ({ response, expectedText }) => {
    server.respondTo('POST /auth/login', response);

    await submitSignInForm();

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('refuses a malformed email', async () => {
    await submitSignInForm('maya');

    expect(await screen.findByText('Enter an email like name@example.com')).toBeOnTheScreen();
  });
});

describe('a stored session', () => {
  it('opens Home when the server is unreachable', async () => {
    server.respondTo('POST /auth/refresh', DROPPED_CONNECTION);
    await storeSession();

    renderApp();

    expect(await screen.findByText(/^Alder & Oak · /)).toBeOnTheScreen();
  });

  it('ends with an explanation when the member is disabled', async () => {
    server.respondTo('POST /auth/refresh', createErrorResponse(403, 'member_disabled'));
    await storeSession();

    renderApp();

    expect(await screen.findByText(/Your account has been disabled/)).toBeOnTheScreen();
  });

  it('shows the unread count on the Inbox tab', async () => {
    server.respondTo('GET /conversations/counts', buildConversationCounts({ unread: 5 }));
    await storeSession();

    renderApp();

    expect(await screen.findByRole('tab', { name: 'Inbox, 5 unread' })).toBeOnTheScreen();
  });

  it('has no Inbox tab for the member role', async () => {
    await storeSession(buildProfile({ role: 'member' }));

    renderApp();

    await screen.findByRole('tab', { name: 'Home' });
    expect(screen.queryByRole('tab', { name: /Inbox/ })).toBeNull();
  });
});

describe('a press on the selected tab', () => {
  it('scrolls its list to the top', async () => {
    server.respondTo('GET /conversations', buildPage([buildConversation()]));
    await storeSession();
    renderApp();
    fireEvent.press(await screen.findByRole('tab', { name: 'Inbox' }));
    await screen.findByText('Tom Becker');
    ScrollView.prototype.scrollTo.mockClear();

    fireEvent.press(screen.getByRole('tab', { name: 'Inbox' }));

    await waitFor(() => expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: 0 })));
  });

  it.each(['Home', 'More'])('scrolls %s to the top', async (name) => {
    await storeSession();
    renderApp();
    fireEvent.press(await screen.findByRole('tab', { name: 'Chat' }));
    fireEvent.press(screen.getByRole('tab', { name }));
    ScrollView.prototype.scrollTo.mockClear();

    fireEvent.press(await screen.findByRole('tab', { name, selected: true }));

    await waitFor(() => expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 0, animated: true }));
  });
});

describe('a deep link', () => {
  it('closes an open sheet', async () => {
    await storeSession();
    renderApp();
    await screen.findByRole('tab', { name: 'Home' });
    await emitLink({ url: 'kontor://settings' });
    fireEvent.press(await screen.findByText('Language'));
    await screen.findByText('Español');

    await emitLink({ url: 'kontor://chat' });

    await waitFor(() => expect(screen.queryByText('Español')).toBeNull());
  });
});

describe("the phone's languages", () => {
  let getLocales;

  function setPhoneLanguages(...languageCodes) {
    getLocales = jest.spyOn(jest.requireMock('expo-localization'), 'getLocales');
    getLocales.mockReturnValue(languageCodes.map((languageCode) => ({ languageCode, languageTag: languageCode })));
  }

  afterEach(() => getLocales.mockRestore());

  it('select the first language that the app has', async () => {
    setPhoneLanguages('ca', 'es', 'en');

    renderApp();

    expect(await screen.findByLabelText('Contraseña')).toBeOnTheScreen();
  });

  it('apply after a change without a restart', async () => {
    renderApp();
    await screen.findByLabelText('Password');

    setPhoneLanguages('es');
    await setAppState('active');

    expect(await screen.findByLabelText('Contraseña')).toBeOnTheScreen();
  });
});
