import { fireEvent, screen } from '@testing-library/react-native';
import { z } from 'zod';
import { buildProfile } from '@test/factories/member.factory';
import { buildNotificationPrefs } from '@test/factories/notification.factory';
import { renderScreen } from '@test/render-screen';
import { server, setOnline } from '@test/test-session';
import { formatTimeZoneCity } from '@/infrastructure/i18n/time-zones';
import { createOutboxService, enqueueOutboxEntry } from '@/infrastructure/outbox/outbox.service';
import { SettingsScreen } from './settings.screen';

describe('SettingsScreen', () => {
  it('changes the language', async () => {
    await renderScreen(SettingsScreen);
    fireEvent.press(screen.getByText('Language'));

    fireEvent.press(await screen.findByText('Español'));

    expect(await screen.findByText('Ajustes')).toBeOnTheScreen();
  });

  it("applies the language to a time zone's city", async () => {
    await renderScreen(SettingsScreen);
    fireEvent.press(screen.getByText('Language'));

    fireEvent.press(await screen.findByText('Español'));

    expect(formatTimeZoneCity('America/New_York')).toBe('Nueva York');
  });

  it.each([
    ['agent', '7 of 7 on'],
    ['member', '6 of 6 on'],
  ])('counts the notification categories of the role %s', async (role, expectedText) => {
    server.respondTo('GET /me/notification-prefs', buildNotificationPrefs());

    await renderScreen(SettingsScreen, { profile: buildProfile({ role }) });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('changes the theme', async () => {
    await renderScreen(SettingsScreen);
    fireEvent.press(screen.getByText('Theme'));

    fireEvent.press(await screen.findByText('Dark'));

    expect(screen.getByText('Settings')).toHaveStyle({ color: '#F2F5FC' });
  });

  it('warns about unsent messages before a sign-out', async () => {
    const kind = { name: 'sample', payloadSchema: z.string(), sendEntry: jest.fn() };
    await renderScreen(SettingsScreen, { services: [createOutboxService([kind])] });
    setOnline(false);
    await enqueueOutboxEntry(kind, 'thread', 'Hello');

    fireEvent.press(screen.getByText('Sign out'));

    expect(await screen.findByText(/1 message hasn’t been sent/)).toBeOnTheScreen();
  });
});
