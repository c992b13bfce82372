import { randomUUID } from 'node:crypto';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  buildCorrection,
  buildMemberAttendance,
  buildOpenSession,
  buildSession,
  buildToday,
  buildWeek,
  getTimeAt,
} from '@test/factories/attendance.factory';
import { buildChatThread } from '@test/factories/chat.factory';
import { buildMember, buildProfile, CURRENT_MEMBER_ID } from '@test/factories/member.factory';
import { buildPage } from '@test/factories/page.factory';
import { createErrorResponse, DROPPED_CONNECTION } from '@test/fake-server';
import { renderScreen } from '@test/render-screen';
import { server, setOnline } from '@test/test-session';
import { AttendanceCorrectionScreen } from './attendance-correction.screen';
import { AttendanceHistoryScreen } from './attendance-history.screen';
import { AttendanceRecordScreen } from './attendance-record.screen';
import { AttendanceScreen } from './attendance.screen';
import { CheckedInMembersScreen } from './checked-in-members.screen';

const colleague = buildMember();

async function waitForRequest(route, expectedRequest) {
  await waitFor(() => expect(server.listRequests(route).at(-1)).toMatchObject(expectedRequest));
}

beforeEach(() => {
  server.respondTo('GET /attendance/today', buildToday());
  server.respondTo('GET /attendance/week', buildWeek());
  server.respondTo('GET /attendance/checked-in', { memberIds: [colleague.id, CURRENT_MEMBER_ID] });
  server.respondTo('GET /shifts', buildPage());
  server.respondTo('GET /members', buildPage([colleague, buildProfile().member]));
  server.respondTo('POST /attendance/corrections', buildCorrection());
});

describe('own attendance', () => {
  function renderOwnAttendance(sessions = []) {
    server.respondTo('GET /attendance/today', buildToday(sessions));
    return renderScreen(AttendanceScreen, { profile: buildProfile({ role: 'member' }) });
  }

  it('offers the check-out once the server has stored the check-in', async () => {
    const session = buildOpenSession();
    server.respondTo('POST /attendance/check-in', () => {
      server.respondTo('GET /attendance/today', buildToday([session]));
      return session;
    });
    await renderOwnAttendance();

    fireEvent.press(await screen.findByText('Check in'));

    expect(await screen.findByText('Check out')).toBeOnTheScreen();
  });

  it.each([
    { response: createErrorResponse(409, 'already_checked_in'), expectedText: 'You’re already checked in.' },
    { response: DROPPED_CONNECTION, expectedText: 'No connection — try again' },
  ])('explains a failed check-in with "$expectedText"', async ({ response, expectedText }) => {
    server.respondTo('POST /attendance/check-in', response);
    await renderOwnAttendance();

    fireEvent.press(await screen.findByText('Check in'));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('changes the button label while offline', async () => {
    await renderOwnAttendance();
    await screen.findByText('Check in');

    setOnline(false);

    expect(screen.getByLabelText('No connection — try again')).toBeOnTheScreen();
  });

  it("adds the running session to today's total", async () => {
    const checkInAt = new Date(Date.now() - 13 * 60_000).toISOString();

    await renderOwnAttendance([buildSession(), buildOpenSession({ checkInAt })]);

    expect(await screen.findByText('1 h 43 min')).toBeOnTheScreen();
  });

  it('leaves a flagged session out of the week', async () => {
    server.respondTo('GET /attendance/week', buildWeek([buildSession(), buildSession({ flag: 'missing_check_out' })]));

    await renderOwnAttendance();

    expect(await screen.findByLabelText(/14 Jan: 1 h 30 min/)).toBeOnTheScreen();
  });

  it.each([
    { hour: '16', expectedTime: getTimeAt('16:00') },
    { hour: '1', expectedTime: new Date('2020-01-15T01:00').toISOString() },
  ])('sends the first $hour:00 after a forgotten check-in as its end time', async ({ hour, expectedTime }) => {
    const session = buildOpenSession({ checkInAt: getTimeAt('10:00'), flag: 'missing_check_out' });
    await renderOwnAttendance([session]);

    fireEvent.press(await screen.findByText('Enter your end time'));
    fireEvent.changeText(await screen.findByLabelText('Hour'), hour);
    fireEvent.press(screen.getByText('Send for approval'));

    await screen.findByText('Sent to your manager');
    expect(server.listRequests('POST /attendance/corrections')).toMatchObject([
      { body: { sessionId: session.id, checkOutAt: expectedTime } },
    ]);
  });

  it('offers a plain check-out when a pending correction blocks the end time', async () => {
    await renderOwnAttendance([buildOpenSession({ flag: 'missing_check_out', hasPendingCorrection: true })]);

    expect(await screen.findByText('Check out')).toBeOnTheScreen();
  });

  it("leaves the previous night out of a shift's progress", async () => {
    const shift = { id: randomUUID(), memberId: CURRENT_MEMBER_ID, start: getTimeAt('10:00'), end: getTimeAt('16:00') };
    const nightSession = buildSession({ checkInAt: getTimeAt('02:00'), checkOutAt: getTimeAt('03:30') });
    server.respondTo('GET /attendance/today', { ...buildToday([nightSession, buildSession()]), shift });

    await renderScreen(AttendanceScreen);

    expect(await screen.findByLabelText('Share of the shift worked')).toHaveAccessibilityValue({ now: 25 });
  });

  it('shows the date of a session from an earlier day', async () => {
    await renderOwnAttendance([buildOpenSession({ date: '2020-01-13', flag: 'night_shift' })]);

    expect(await screen.findByText(/13 Jan · Checked in/)).toBeOnTheScreen();
  });

  it('counts the colleagues who are in', async () => {
    await renderOwnAttendance();

    expect(await screen.findByText('1 colleague in')).toBeOnTheScreen();
  });

  it('opens the chat with a colleague who is in', async () => {
    const thread = buildChatThread();
    server.respondTo(`PUT /chat/direct-threads/${colleague.id}`, thread);
    const { navigationActions } = await renderScreen(CheckedInMembersScreen);

    fireEvent.press(await screen.findByLabelText('Message Daniel Kim'));

    await waitFor(() => expect(navigationActions).toMatchObject([{ payload: { params: { threadId: thread.id } } }]));
  });

  it('has no Team tab for a member', async () => {
    await renderOwnAttendance();
    await screen.findByText('Check in');

    expect(screen.queryByText('Team')).not.toBeOnTheScreen();
  });

  it('loads an earlier week', async () => {
    await renderScreen(AttendanceHistoryScreen, { params: { memberId: CURRENT_MEMBER_ID } });

    fireEvent.press(await screen.findByLabelText('Previous week'));

    await waitForRequest('GET /attendance/week', { query: { date: '2020-01-06' } });
  });
});

describe('the Team tab', () => {
  function renderTeamTab(attendance = {}) {
    server.respondTo('GET /attendance/team', buildPage([buildMemberAttendance(attendance)]));
    server.respondTo('GET /attendance/team/counts', {
      items: [
        { status: 'late', count: 1 },
        { status: 'missing_check_out', count: 2 },
      ],
    });
    server.respondTo('GET /attendance/review-items', buildPage());
    server.respondTo('GET /teams', buildPage());
    return renderScreen(AttendanceScreen, { params: { tab: 'team' } });
  }

  it.each([
    { status: 'late', checkInAt: getTimeAt('10:17'), lateMinutes: 17, expectedText: '17 min late' },
    { status: 'absent', shiftStart: getTimeAt('10:00'), expectedText: 'Shift began at 10:00' },
    { status: 'off', shiftStart: getTimeAt('14:00'), expectedText: 'Shift starts at 14:00' },
    { status: 'off', checkInAt: getTimeAt('22:00'), expectedText: 'Checked out' },
  ])('describes a member who is $status with "$expectedText"', async ({ expectedText, ...attendance }) => {
    await renderTeamTab(attendance);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    { label: 'Late: 1', expectedQuery: { date: '2020-01-14', status: 'late' } },
    { label: 'Missing check-out: 2', expectedQuery: { status: 'missing_check_out' } },
    { label: 'Previous day', expectedQuery: { date: '2020-01-13' } },
  ])('filters the list with "$label"', async ({ label, expectedQuery }) => {
    await renderTeamTab();

    fireEvent.press(await screen.findByLabelText(label));

    await waitForRequest('GET /attendance/team', { query: expectedQuery });
  });

  it('reloads the counts on a retry of the list', async () => {
    server.respondTo('GET /attendance/team', DROPPED_CONNECTION);
    await renderScreen(AttendanceScreen, { params: { tab: 'team' } });
    const retryButton = await screen.findByText('Try again');
    server.respondTo('GET /attendance/team/counts', { items: [{ status: 'late', count: 3 }] });

    fireEvent.press(retryButton);

    expect(await screen.findByLabelText('Late: 3')).toBeOnTheScreen();
  });

  it("requests last month's timesheet", async () => {
    await renderTeamTab();

    fireEvent.press(await screen.findByLabelText('Export timesheet'));
    fireEvent.press(await screen.findByText('Last month'));
    fireEvent.press(screen.getByText('Export CSV'));

    await waitForRequest('POST /attendance/timesheets', { body: { fromDate: '2019-12-01', toDate: '2019-12-31' } });
  });
});

describe('corrections', () => {
  const correction = buildCorrection();
  const reviewRoute = `POST /attendance/corrections/${correction.id}/review`;

  function renderRecord({ canReview }) {
    const record = { memberId: colleague.id, session: null, corrections: [correction], canReview };
    server.respondTo(`GET /attendance/records/${correction.id}`, record);
    server.respondTo(reviewRoute, correction);
    return renderScreen(AttendanceRecordScreen, { params: { recordId: correction.id } });
  }

  async function submitForm(reason) {
    await renderScreen(AttendanceCorrectionScreen, {
      params: { memberId: CURRENT_MEMBER_ID, session: buildSession() },
    });
    fireEvent.changeText(await screen.findByLabelText('Reason'), reason);
    fireEvent.press(screen.getByText('Send for approval'));
  }

  it.each([
    { timeZone: 'Asia/Kathmandu', expectedCount: 1 },
    { timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone, expectedCount: 0 },
    { timeZone: 'Unknown/Zone', expectedCount: 0 },
  ])(
    'adds $expectedCount company time to a check-in for a company in $timeZone',
    async ({ timeZone, expectedCount }) => {
      const profile = buildProfile();
      profile.company.timeZone = timeZone;
      const params = { memberId: CURRENT_MEMBER_ID, session: buildOpenSession() };

      await renderScreen(AttendanceCorrectionScreen, { profile, params });

      await screen.findByText('Check-in');
      expect(screen.queryAllByText(/\d:\d\d .+ time$/)).toHaveLength(expectedCount);
    },
  );

  it('requires a reason', async () => {
    await submitForm('  ');

    expect(await screen.findByText('Say what happened.')).toBeOnTheScreen();
  });

  it('keeps the reason when the server refuses the times', async () => {
    server.respondTo('POST /attendance/corrections', createErrorResponse(409, 'attendance_overlap'));

    await submitForm('Flat battery');

    await screen.findByText('These times overlap another session.');
    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Flat battery');
  });

  it('declines with a note', async () => {
    await renderRecord({ canReview: true });

    fireEvent.press(await screen.findByText('Decline'));
    fireEvent.changeText(await screen.findByLabelText('Say why (optional)'), 'We were closed.');
    fireEvent.press(screen.getByText('Decline correction'));

    await screen.findByText('Correction declined');
    expect(server.listRequests(reviewRoute)[0].body).toEqual({ status: 'rejected', note: 'We were closed.' });
  });

  it('offers no approval to someone who cannot review', async () => {
    await renderRecord({ canReview: false });
    await screen.findByText('Waiting for approval');

    expect(screen.queryByText('Approve')).not.toBeOnTheScreen();
  });
});
