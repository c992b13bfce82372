import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createErrorResponse, DROPPED_CONNECTION } from '@test/fake-server';
import { renderScreen } from '@test/render-screen';
import { adapters, server } from '@test/test-session';
import { appLockService } from '@/domains/account/app-lock.service';
import { useAppLockStore } from '@/infrastructure/lock/app-lock.store';
import { ChangePasswordScreen } from './change-password.screen';
import { DataDeletionScreen } from './data-deletion.screen';
import { DevicesScreen } from './devices.screen';
import { ProfileScreen } from './profile.screen';
import { SettingsScreen } from './settings.screen';

const wrongPasswordResponse = createErrorResponse(401, 'invalid_credentials');

describe('the biometric switch', () => {
  async function submitLockPassword(response?) {
    server.respondTo('POST /me/password-check', response);
    await renderScreen(SettingsScreen, { services: [appLockService] });
    fireEvent.press(await screen.findByRole('switch', { name: 'Unlock with fingerprint' }));
    fireEvent.changeText(await screen.findByLabelText('Password'), 'password');
    fireEvent.press(screen.getByText('Turn on'));
  }

  it('is not offered without enrolled biometrics', async () => {
    adapters.biometricAuthenticator.getEnrolledType = async () => null;

    await renderScreen(SettingsScreen);
    await act(adapters.biometricAuthenticator.getEnrolledType);

    expect(screen.queryByText(/^Unlock with/)).toBeNull();
  });

  it('refuses a wrong password', async () => {
    await submitLockPassword(wrongPasswordResponse);

    expect(await screen.findByText('That password isn’t right')).toBeOnTheScreen();
  });

  it.each([
    { outcome: 'success', isEnabled: true },
    { outcome: 'cancelled', isEnabled: false },
  ])('sets isEnabled to $isEnabled after the outcome $outcome', async ({ outcome, isEnabled }) => {
    await submitLockPassword();
    const { openPrompts } = adapters.biometricAuthenticator;
    await waitFor(() => expect(openPrompts).toHaveLength(1));

    await act(async () => openPrompts[0](outcome));

    expect(useAppLockStore.getState().isEnabled).toBe(isEnabled);
  });
});

describe('ChangePasswordScreen', () => {
  it.each([
    { passwordLength: 9, expectedText: 'Use at least 10 characters' },
    { passwordLength: 10, expectedText: 'That password isn’t right' },
  ])('shows "$expectedText"', async ({ passwordLength, expectedText }) => {
    server.respondTo('POST /me/password', wrongPasswordResponse);
    await renderScreen(ChangePasswordScreen);

    fireEvent.changeText(screen.getByLabelText('Current password'), 'incorrect');
    fireEvent.changeText(screen.getByLabelText('New password'), 'x'.repeat(passwordLength));
    fireEvent.press(screen.getByText('Save new password'));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('ProfileScreen', () => {
  async function submitName(name) {
    await renderScreen(ProfileScreen);
    fireEvent.changeText(screen.getByLabelText('Your name'), name);
    fireEvent.press(screen.getByText('Save'));
  }

  it('refuses a blank name', async () => {
    await submitName('  ');

    expect(await screen.findByText('Enter your name')).toBeOnTheScreen();
  });

  it('keeps the typed name when the save fails', async () => {
    server.respondTo('PATCH /me', DROPPED_CONNECTION);

    await submitName('Maya O.');
    await screen.findByText(/Couldn’t reach Kontor/);

    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Maya O.');
  });
});

describe('DevicesScreen', () => {
  const device = {
    id: randomUUID(),
    name: 'Pixel 9',
    platform: 'android',
    companyName: 'Alder & Oak',
    lastActiveAt: '2027-01-04T09:00:00.000Z',
    isCurrent: false,
  };

  it('says when no other device is signed in', async () => {
    server.respondTo('GET /me/sessions', { items: [{ ...device, isCurrent: true }] });

    await renderScreen(DevicesScreen);

    expect(await screen.findByText('No other devices')).toBeOnTheScreen();
  });

  it('keeps a device whose sign-out failed', async () => {
    server.respondTo('GET /me/sessions', { items: [device] });
    server.respondTo(`DELETE /me/sessions/${device.id}`, DROPPED_CONNECTION);
    await renderScreen(DevicesScreen);

    fireEvent.press(await screen.findByLabelText('Sign out Pixel 9'));
    fireEvent.press(await screen.findByText('Sign out now'));
    await screen.findByText(/Couldn’t reach Kontor/);

    expect(screen.getByText('Pixel 9')).toBeOnTheScreen();
  });
});

describe('DataDeletionScreen', () => {
  it('shows a pending request in place of the form', async () => {
    server.respondTo('GET /me/deletion-request', { requestedAt: '2027-01-04T12:00:00.000Z' });

    await renderScreen(DataDeletionScreen);
    await screen.findByText(/waiting for an admin/);

    expect(screen.queryByLabelText('Password')).toBeNull();
  });
});
