import { fireEvent, screen } from '@testing-library/react-native';
import { DROPPED_CONNECTION } from '@test/fake-server';
import { renderScreen } from '@test/render-screen';
import { server } from '@test/test-session';
import { BusinessHoursScreen } from './business-hours.screen';

const monday = { weekday: 1, startMinute: 600, endMinute: 720 };
const tuesday = { weekday: 2, startMinute: 660, endMinute: 1020 };
const savedHours = {
  timeZone: 'Europe/London',
  isAlwaysOpen: false,
  intervals: [monday, tuesday],
  holidays: [{ date: '2020-12-25', name: 'Christmas Day' }],
  replyTargetMinutes: 15,
};

async function saveForm() {
  fireEvent.press(screen.getByText('Save'));
  await screen.findByText('Business hours saved');
  return server.listRequests('PUT /business-hours')[0].body;
}

describe('BusinessHoursScreen', () => {
  beforeEach(async () => {
    server.respondTo('GET /business-hours', savedHours);
    server.respondTo('PUT /business-hours', ({ body }) => body);
    await renderScreen(BusinessHoursScreen);
    await screen.findByText('Monday');
  });

  it('saves a new reply target', async () => {
    fireEvent.press(screen.getByText('15 min'));
    fireEvent.press(await screen.findByText('2 h'));

    expect(await saveForm()).toEqual({ ...savedHours, replyTargetMinutes: 120 });
  });

  it('adds a second interval to a day', async () => {
    fireEvent.press(screen.getByLabelText('Add hours: Monday'));
    fireEvent.press(await screen.findByText('Done'));

    expect((await saveForm()).intervals).toEqual([monday, { weekday: 1, startMinute: 780, endMinute: 900 }, tuesday]);
  });

  it("copies a day's hours to the other open days", async () => {
    fireEvent.press(screen.getByLabelText('Monday, 10:00–12:00'));
    fireEvent.press(await screen.findByLabelText('Copy to all open days'));
    fireEvent.press(screen.getByText('Done'));

    expect((await saveForm()).intervals).toEqual([monday, { ...monday, weekday: 2 }]);
  });

  it('removes a holiday', async () => {
    fireEvent.press(screen.getByLabelText('Remove Christmas Day'));

    expect((await saveForm()).holidays).toEqual([]);
  });

  it('refuses a holiday without a name', async () => {
    fireEvent.press(screen.getByText('Add a holiday'));
    fireEvent.press(await screen.findByText('Done'));

    expect(await screen.findByText('Give the holiday a name.')).toBeOnTheScreen();
  });

  it('refuses a week without an open day', () => {
    fireEvent.press(screen.getByLabelText('Monday'));
    fireEvent.press(screen.getByLabelText('Tuesday'));

    expect(screen.getByText('Open on at least one day.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Save')).toBeDisabled();
  });

  it('keeps the changes when the save fails', async () => {
    server.respondTo('PUT /business-hours', DROPPED_CONNECTION);
    fireEvent.press(screen.getByLabelText('Sunday'));

    fireEvent.press(screen.getByText('Save'));

    await screen.findByText(/connection/i);
    expect(screen.getByLabelText('Sunday')).toBeChecked();
  });
});
