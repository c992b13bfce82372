import { randomUUID } from 'node:crypto';
import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { buildProfile } from '@test/factories/member.factory';
import { renderScreen } from '@test/render-screen';
import { server } from '@test/test-session';
import { CompanyScreen } from './company.screen';
import { MoreScreen } from './more.screen';

describe('MoreScreen', () => {
  it.each([
    { role: 'manager', tileCount: 1 },
    { role: 'agent', tileCount: 0 },
  ])('shows $tileCount Company tile for the role $role', async ({ role, tileCount }) => {
    await renderScreen(MoreScreen, { profile: buildProfile({ role }) });

    expect(screen.queryAllByText('Company')).toHaveLength(tileCount);
  });

  it.each([
    { role: 'agent', rowCount: 1 },
    { role: 'member', rowCount: 0 },
  ])('shows $rowCount Saved replies row for the role $role', async ({ role, rowCount }) => {
    await renderScreen(MoreScreen, { profile: buildProfile({ role }) });

    expect(screen.queryAllByText('Saved replies')).toHaveLength(rowCount);
  });

  it('lists the work tiles in display order', async () => {
    await renderScreen(MoreScreen);

    const titles = screen.getAllByText(/^(Attendance|Calendar|Contacts|Documents|Learning)$/);

    expect(titles.flatMap(({ children }) => children)).toEqual([
      'Attendance',
      'Calendar',
      'Learning',
      'Documents',
      'Contacts',
    ]);
  });

  it('hides Switch company for an account with one company', async () => {
    await renderScreen(MoreScreen);

    await screen.findByText('Manager · Alder & Oak');
    expect(screen.queryByText('Switch company')).toBeNull();
  });

  it("lists the account's other companies under Switch company", async () => {
    const profile = buildProfile();
    profile.companies.push({ id: randomUUID(), memberId: randomUUID(), name: 'Harbour Ceramics', role: 'admin' });
    await renderScreen(MoreScreen, { profile });

    fireEvent.press(screen.getByText('Switch company'));

    expect(await screen.findByText('Harbour Ceramics')).toBeOnTheScreen();
  });
});

describe('CompanyScreen', () => {
  it('links to the website', async () => {
    await renderScreen(CompanyScreen);

    fireEvent.press(screen.getByText('Open the website'));

    expect(Linking.openURL).toHaveBeenLastCalledWith(`${server.url}/web/sign-in`);
  });
});
