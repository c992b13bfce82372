import { fireEvent, screen } from '@testing-library/react-native';
import { buildMetric, buildMetricGroup, buildMetricRecord } from '@test/factories/analytics.factory';
import { buildPage } from '@test/factories/page.factory';
import { createErrorResponse } from '@test/fake-server';
import { renderScreen } from '@test/render-screen';
import { server } from '@test/test-session';
import { AnalyticsScreen } from './analytics.screen';
import { MetricRecordsScreen } from './metric-records.screen';
import { MetricScreen } from './metric.screen';

const GROUPS_ROUTE = 'GET /analytics/first_reply_time/groups';
const RECORDS_ROUTE = 'GET /analytics/first_reply_time/records';
const group = buildMetricGroup();

beforeEach(() => {
  server.respondTo('GET /analytics', { metrics: [buildMetric()] });
  server.respondTo(GROUPS_ROUTE, buildPage([group]));
  server.respondTo(RECORDS_ROUTE, buildPage([buildMetricRecord()]));
});

describe('the analytics overview', () => {
  it('shows the change from the previous period', async () => {
    await renderScreen(AnalyticsScreen);

    expect(await screen.findByText('3 min faster')).toBeOnTheScreen();
  });

  it('shows the change in hours as a percentage', async () => {
    const metric = buildMetric({ key: 'hours_worked', value: 6600, previousValue: 6000 });
    server.respondTo('GET /analytics', { metrics: [metric] });

    await renderScreen(AnalyticsScreen);

    expect(await screen.findByText('+10%')).toBeOnTheScreen();
  });

  it('summarizes a chart for screen readers', async () => {
    await renderScreen(AnalyticsScreen);

    expect(await screen.findByRole('button', { name: /^Median first reply time/ })).toHaveAccessibleName(
      /: 8 min\. Previous 7 days: 11 min\. Lowest 5 min on Tue.*\. Highest 13 min on Fri.*\. 1 day without data$/,
    );
  });

  it.each([
    { key: 'first_reply_time', value: 0.5, expected: '30 s' },
    { key: 'first_reply_time', value: 1570, expected: '26 h' },
    { key: 'hours_worked', value: 36_725, expected: '612' },
    { key: 'course_completion', value: 77.8, expected: '78%' },
    { key: 'customer_rating', value: 4.46, expected: '4.5' },
  ])('shows $key as $expected', async ({ key, value, expected }) => {
    server.respondTo('GET /analytics', { metrics: [buildMetric({ key, value })] });

    await renderScreen(AnalyticsScreen);

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  it('opens a metric in the selected range', async () => {
    const { navigationActions } = await renderScreen(AnalyticsScreen);

    fireEvent.press(screen.getByText('90 days'));
    fireEvent.press(await screen.findByText('Median first reply time'));

    expect(navigationActions).toMatchObject([
      { payload: { name: 'Metric', params: { metricKey: 'first_reply_time', range: '90d' } } },
    ]);
  });

  it('shows the empty state when no metric has data', async () => {
    server.respondTo('GET /analytics', { metrics: [buildMetric({ value: null })] });

    await renderScreen(AnalyticsScreen);

    expect(await screen.findByText('Nothing to measure yet')).toBeOnTheScreen();
  });

  it('keeps the charts when the breakdown fails', async () => {
    server.respondTo(GROUPS_ROUTE, createErrorResponse(500, 'internal_error'));
    await renderScreen(AnalyticsScreen);

    await screen.findByText('Couldn’t load this part.');

    expect(screen.getByText('8 min')).toBeOnTheScreen();
  });
});

describe('a metric', () => {
  const params = { metricKey: 'first_reply_time', range: '7d' };

  it('switches its breakdown', async () => {
    const channelGroup = buildMetricGroup({ name: 'Website', channel: 'webchat' });
    server.respondTo(GROUPS_ROUTE, ({ query }) => buildPage([query.dimension === 'channel' ? channelGroup : group]));
    await renderScreen(MetricScreen, { params });

    fireEvent.press(await screen.findByText('By channel'));

    expect(await screen.findByText('Website')).toBeOnTheScreen();
  });

  it('lets a screen reader step to a day', async () => {
    server.respondTo(RECORDS_ROUTE, ({ query }) =>
      buildPage(query.date === '2027-01-12' ? [buildMetricRecord({ title: 'Hiro Sato' })] : []),
    );
    await renderScreen(MetricScreen, { params });

    fireEvent(await screen.findByRole('slider'), 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

    expect(await screen.findByText('Hiro Sato')).toBeOnTheScreen();
  });

  it("opens a group's records", async () => {
    const { navigationActions } = await renderScreen(MetricScreen, { params });

    fireEvent.press(await screen.findByText('Daniel Kim'));

    expect(navigationActions[0].payload.params.group).toEqual({
      dimension: 'member',
      id: group.id,
      name: 'Daniel Kim',
    });
  });
});

describe("a metric's records", () => {
  it("show the company's day, not the phone's", async () => {
    const record = buildMetricRecord({ occurredAt: '2027-01-12T12:00:00.000Z', date: '2027-01-13' });
    server.respondTo(RECORDS_ROUTE, buildPage([record]));

    await renderScreen(MetricRecordsScreen, { params: { metricKey: 'first_reply_time', range: '7d' } });

    expect(await screen.findByText(/13.* · Priya Nair/)).toBeOnTheScreen();
  });

  it.each([
    { metricKey: 'customer_rating', name: 'Conversation', idParam: 'conversationId' },
    { metricKey: 'deadlines_met', name: 'Ticket', idParam: 'ticketId' },
    { metricKey: 'hours_worked', name: 'AttendanceRecord', idParam: 'recordId' },
    { metricKey: 'course_completion', name: 'CourseProgress', idParam: 'courseId' },
  ])('open $name for $metricKey', async ({ metricKey, name, idParam }) => {
    const record = buildMetricRecord();
    server.respondTo(`GET /analytics/${metricKey}/records`, buildPage([record]));
    const { navigationActions } = await renderScreen(MetricRecordsScreen, { params: { metricKey, range: '7d' } });

    fireEvent.press(await screen.findByText('Tom Becker'));

    expect(navigationActions).toMatchObject([{ payload: { name, params: { [idParam]: record.targetId } } }]);
  });
});
