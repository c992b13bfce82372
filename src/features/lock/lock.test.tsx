import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { CONNECTED_CALL } from '@test/factories/call.factory';
import { buildProfile } from '@test/factories/member.factory';
import { serveCall } from '@test/fake-call-server';
import { createErrorResponse } from '@test/fake-server';
import { mockEvents, setAppState } from '@test/mock-events';
import { renderApp } from '@test/render-app';
import { adapters, server, startTestSession } from '@test/test-session';
import { TopLayer } from '@/components/overlays/top-layer';
import { setLockEnabled } from '@/domains/account/app-lock.service';
import { openCurrentCall, updateCurrentCall } from '@/domains/calls/current-call.store';
import { replaceSession } from '@/domains/session/session.service';

const HOME_TEXT = /^Alder & Oak · /;
const LOCK_TEXT = 'Kontor is locked';

const emitLink = mockEvents(Linking);

async function suspendApp(durationMinutes) {
  const clock = jest.spyOn(Date, 'now').mockReturnValue(new Date().getTime() - durationMinutes * 60_000);
  const completion = setAppState('background');
  clock.mockRestore();
  await completion;
}

async function answerPrompt(outcome) {
  await waitFor(() => expect(adapters.biometricAuthenticator.openPrompts).toHaveLength(1));
  await act(async () => adapters.biometricAuthenticator.openPrompts.pop()(outcome));
}

async function failPrompts(failureCount) {
  for (let index = 0; index < failureCount; index += 1) {
    fireEvent.press(await screen.findByText('Unlock with fingerprint'));
    await answerPrompt('failure');
  }
}

async function launchLockedApp() {
  await startTestSession();
  await setLockEnabled(true);
  renderApp();
  await screen.findByText(LOCK_TEXT);
}

async function relaunchApp() {
  screen.unmount();
  renderApp();
  await screen.findByText(LOCK_TEXT);
}

async function launchUnlockedApp() {
  await launchLockedApp();
  await answerPrompt('success');
  await screen.findByText(HOME_TEXT);
}

function showUnansweredCall() {
  act(() => {
    openCurrentCall(CONNECTED_CALL);
    updateCurrentCall({ outcome: 'no_answer' });
  });
}

function submitPassword() {
  fireEvent.press(screen.getByText('Use password'));
  fireEvent.changeText(screen.getByLabelText('Password'), 'password');
  fireEvent.press(screen.getByText('Unlock'));
}

describe('a locked launch', () => {
  it('mounts no screen', async () => {
    await launchLockedApp();

    expect(screen.queryByText(HOME_TEXT, { includeHiddenElements: true })).toBeNull();
  });

  it('hides the content in the app switcher', async () => {
    await launchLockedApp();

    expect(adapters.appSwitcherProtection.enableProtection).toHaveBeenCalled();
  });

  it.each(['cancelled', 'lockout', 'unavailable'])('asks for the password after the outcome %s', async (outcome) => {
    await launchLockedApp();

    await answerPrompt(outcome);

    expect(screen.getByLabelText('Password')).toBeOnTheScreen();
  });

  it.each([
    { failureCount: 2, expectedButton: 'Unlock with fingerprint' },
    { failureCount: 3, expectedButton: 'Unlock' },
  ])('offers only "$expectedButton" after $failureCount failures', async ({ failureCount, expectedButton }) => {
    await launchLockedApp();

    await failPrompts(failureCount);

    expect(screen.getByText(/^Unlock/)).toHaveTextContent(expectedButton);
  });

  it('counts failures across a relaunch', async () => {
    await launchLockedApp();
    await failPrompts(2);
    await relaunchApp();

    await answerPrompt('failure');

    expect(screen.queryByText('Unlock with fingerprint')).toBeNull();
  });

  it('shows no prompt after a lockout and a relaunch', async () => {
    await launchLockedApp();
    await answerPrompt('lockout');

    await relaunchApp();

    expect(adapters.biometricAuthenticator.openPrompts).toEqual([]);
  });

  it('counts failures anew after an unlock', async () => {
    await launchLockedApp();
    await failPrompts(2);
    fireEvent.press(screen.getByText('Unlock with fingerprint'));
    await answerPrompt('success');
    await relaunchApp();

    await answerPrompt('failure');

    expect(screen.getByText('Unlock with fingerprint')).toBeOnTheScreen();
  });

  it("shows the bar of a minimized call in the lock's layer", async () => {
    await launchLockedApp();

    act(() => {
      openCurrentCall(CONNECTED_CALL);
      updateCurrentCall({ isMinimized: true });
    });

    expect(within(screen.UNSAFE_getByType(TopLayer)).getByLabelText('Return to the call')).toBeOnTheScreen();
  });

  it('unlocks with the password', async () => {
    server.respondTo('POST /me/password-check');
    await launchLockedApp();

    submitPassword();

    expect(await screen.findByText(HOME_TEXT)).toBeOnTheScreen();
  });

  it('refuses a wrong password', async () => {
    server.respondTo('POST /me/password-check', createErrorResponse(401, 'invalid_credentials'));
    await launchLockedApp();

    submitPassword();

    expect(await screen.findByText('That password isn’t right')).toBeOnTheScreen();
  });

  it('can sign out', async () => {
    await launchLockedApp();
    await answerPrompt('cancelled');

    fireEvent.press(screen.getByText('Sign out'));
    fireEvent.press(await screen.findByText('Sign out now'));

    expect(await screen.findByText('Sign in to Kontor')).toBeOnTheScreen();
  });

  it('returns to the lock screen after a declined call', async () => {
    const callServer = serveCall(server, {});
    await launchLockedApp();
    await waitFor(() => expect(server.listRequests('GET /calls/live')).toHaveLength(1));
    await callServer.emitChanges();

    fireEvent.press(await screen.findByRole('button', { name: 'Decline' }));

    expect(await screen.findByText(LOCK_TEXT)).toBeOnTheScreen();
  });

  it('does not offer to call again', async () => {
    await launchLockedApp();

    showUnansweredCall();

    expect(screen.getByText('No answer')).toBeOnTheScreen();
    expect(screen.queryByText('Call again')).toBeNull();
  });

  it('returns to the lock screen after an unanswered call', async () => {
    await launchLockedApp();

    showUnansweredCall();

    expect(await screen.findByText(LOCK_TEXT)).toBeOnTheScreen();
  });

  it('opens a link that arrived before the unlock', async () => {
    await launchLockedApp();
    await emitLink({ url: 'kontor://settings' });

    await answerPrompt('success');

    expect(await screen.findByText('Preferences')).toBeOnTheScreen();
  });
});

describe('returning from the background', () => {
  it.each([
    { durationMinutes: 4, expectedText: HOME_TEXT },
    { durationMinutes: 5, expectedText: LOCK_TEXT },
    { durationMinutes: -60, expectedText: LOCK_TEXT },
  ])('shows $expectedText after $durationMinutes minutes', async ({ durationMinutes, expectedText }) => {
    await launchUnlockedApp();
    await suspendApp(durationMinutes);

    await setAppState('active');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('hides an open sheet from screen readers', async () => {
    await launchUnlockedApp();
    await emitLink({ url: 'kontor://settings' });
    fireEvent.press(await screen.findByText('Language'));
    await screen.findByText('Español');
    await suspendApp(6);

    await setAppState('active');

    expect(screen.queryByText('Español')).toBeNull();
  });

  it('defers a link that is delivered before the app is active', async () => {
    await launchUnlockedApp();
    await suspendApp(6);

    await emitLink({ url: 'kontor://settings' });

    expect(screen.queryByText('Preferences', { includeHiddenElements: true })).toBeNull();
  });
});

describe('a company switch', () => {
  function completeCompanySwitch() {
    server.respondTo('GET /me', buildProfile());
    server.respondTo('POST /auth/logout');
    return act(() => replaceSession({ accessToken: 'access-2', refreshToken: 'refresh-2' }));
  }

  it('keeps the background timestamp', async () => {
    await launchUnlockedApp();
    await suspendApp(6);
    await completeCompanySwitch();

    await setAppState('active');

    expect(screen.getByText(LOCK_TEXT)).toBeOnTheScreen();
  });

  it('does not unlock the app', async () => {
    await launchUnlockedApp();
    await suspendApp(6);
    await setAppState('active');

    await completeCompanySwitch();

    expect(screen.getByText(LOCK_TEXT)).toBeOnTheScreen();
  });
});
