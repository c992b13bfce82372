import { randomUUID } from 'node:crypto';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createErrorResponse, DROPPED_CONNECTION } from '@test/fake-server';
import { renderScreen } from '@test/render-screen';
import { server } from '@test/test-session';
import { CompanyPickerScreen } from './company-picker.screen';
import { InvitationScreen } from './invitation.screen';
import { SignInScreen } from './sign-in.screen';

const invitation = {
  email: 'maya@example.com',
  name: null,
  role: 'agent',
  companyName: 'Harbour Ceramics',
  inviter: { id: randomUUID(), name: 'Priya Nair', role: 'admin' },
  hasAccount: true,
};

function renderInvitation(response) {
  server.respondTo('POST /auth/preview-invite', response);
  return renderScreen(InvitationScreen, { params: { token: 'invitation-token' } });
}

function submitCredentials() {
  fireEvent.changeText(screen.getByLabelText('Work email'), 'maya@example.com');
  fireEvent.changeText(screen.getByLabelText('Password'), randomUUID());
  fireEvent.press(screen.getByLabelText('Sign in'));
}

describe('InvitationScreen', () => {
  it.each([
    { response: invitation, expectedText: 'Admin at Harbour Ceramics' },
    { response: { ...invitation, email: 'rosa@example.com' }, expectedText: 'Sign out to continue' },
    { response: createErrorResponse(410, 'invitation_expired'), expectedText: 'Ask your admin for a new invitation' },
    { response: createErrorResponse(409, 'invitation_used'), expectedText: 'You’ve already joined' },
    { response: DROPPED_CONNECTION, expectedText: 'Try again' },
  ])('shows "$expectedText"', async ({ response, expectedText }) => {
    await renderInvitation(response);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    { hasAccount: false, label: 'Choose a password', expectedText: 'Use at least 10 characters' },
    { hasAccount: true, label: 'Password', expectedText: 'That password isn’t right' },
  ])('answers a short password with "$expectedText"', async ({ hasAccount, label, expectedText }) => {
    server.respondTo('POST /auth/accept-invite', createErrorResponse(401, 'invalid_credentials'));
    await renderInvitation({ ...invitation, hasAccount });

    fireEvent.changeText(await screen.findByLabelText(label), 'short');
    fireEvent.press(screen.getByText('Join the team'));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('drops the preview of an accepted invitation while its session starts', async () => {
    const ids = { companyId: randomUUID(), memberId: randomUUID() };
    const acceptance = { ...ids, accessToken: 'access', refreshToken: 'refresh', companies: [] };
    server.respondTo('POST /auth/accept-invite', acceptance);
    await renderInvitation(invitation);
    fireEvent.changeText(await screen.findByLabelText('Password'), randomUUID());
    server.respondTo('GET /me', () => new Promise(() => undefined));

    fireEvent.press(screen.getByText('Join the team'));

    await waitFor(() => expect(screen.queryByText('Admin at Harbour Ceramics')).not.toBeOnTheScreen());
  });
});

describe('SignInScreen', () => {
  it('ignores the return key during a submission', async () => {
    let sendResponse;
    const response = new Promise((resolve) => (sendResponse = resolve));
    server.respondTo('POST /auth/login', () => response);
    await renderScreen(SignInScreen);
    submitCredentials();
    await waitFor(() => expect(server.listRequests('POST /auth/login')).not.toEqual([]));

    await act(async () => fireEvent(screen.getByLabelText('Password'), 'submitEditing'));
    sendResponse(createErrorResponse(401, 'invalid_credentials'));

    await screen.findByText('Email or password is incorrect');
    expect(server.listRequests('POST /auth/login')).toHaveLength(1);
  });

  it.each([
    { linkText: 'Forgot password?', expectedPath: '/web/forgot-password' },
    { linkText: 'set up your company', expectedPath: '/web/sign-up' },
  ])('opens $expectedPath', async ({ linkText, expectedPath }) => {
    await renderScreen(SignInScreen);

    fireEvent.press(screen.getByText(linkText));

    expect(Linking.openURL).toHaveBeenLastCalledWith(server.url + expectedPath);
  });
});

describe('CompanyPickerScreen', () => {
  const Stack = createNativeStackNavigator();

  function SignInStack() {
    return (
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="CompanyPicker" component={CompanyPickerScreen} />
      </Stack.Navigator>
    );
  }

  it('revokes the pending session when no company is chosen', async () => {
    const companies = ['Alder & Oak', 'Harbour Ceramics'].map((name) => ({
      id: randomUUID(),
      memberId: randomUUID(),
      name,
      role: 'agent',
    }));
    server.respondTo('POST /auth/login', { accessToken: 'access', refreshToken: 'pending', companies });
    await renderScreen(SignInStack);
    submitCredentials();

    fireEvent.press(await screen.findByLabelText('Back'));

    await waitFor(() =>
      expect(server.listRequests('POST /auth/logout')).toMatchObject([{ body: { refreshToken: 'pending' } }]),
    );
  });
});
