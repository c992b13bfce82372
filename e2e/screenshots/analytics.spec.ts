import { getMetricCard, startScrubbing } from '../support/analytics';
import { getButton, getVisibleText, goOffline, interceptApi, openTab, signIn } from '../support/app';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

async function captureWhenLoaded(page, name) {
  await expect(page.getByRole('progressbar', { name: 'Loading' }).first()).not.toBeInViewport();
  await captureScreen(page, name);
}

function scrollToHeading(page, name) {
  return page.getByRole('heading', { name, exact: true }).evaluate((element) => element.scrollIntoView());
}

test('analytics: overview and drill-down', async ({ page, seededCompany }) => {
  await signIn(page, seededCompany, 'maya', '/analytics');
  await getVisibleText(page, 'Daniel Kim').waitFor();
  await captureScreen(page, 'analytics');
  await openTab(page, '90 days');
  await captureWhenLoaded(page, 'analytics-90-days');
  await openTab(page, '30 days');
  await scrollToHeading(page, 'Replies by agent');
  await captureWhenLoaded(page, 'analytics-agents');

  await getMetricCard(page, 'Median first reply time').click();
  const releaseTouch = await startScrubbing(page.getByRole('slider'), 0.7);
  await releaseTouch();
  await captureWhenLoaded(page, 'analytics-day');
  await getButton(page, 'Clear').click();
  await page.getByRole('button', { name: /Priya Nair.*first replies/ }).click();
  await captureWhenLoaded(page, 'analytics-records');
});

test('analytics: other metrics', async ({ page, seededCompany }) => {
  await signIn(page, seededCompany, 'maya', '/analytics');
  await openTab(page, '30 days');
  await getMetricCard(page, 'Deadlines met').click();
  await getButton(page, 'See all').waitFor();
  await scrollToHeading(page, 'Breakdown');
  await captureWhenLoaded(page, 'analytics-deadlines');
  await getButton(page, 'Back').click();

  await getMetricCard(page, 'Hours worked').click();
  await captureWhenLoaded(page, 'analytics-hours');
  await page.getByRole('radio', { name: 'By person' }).click();
  await expect(getButton(page, 'See all')).toHaveCount(2);
  await getButton(page, 'See all').first().click();
  await captureWhenLoaded(page, 'analytics-groups');
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();

  await getMetricCard(page, 'Open conversations').click();
  await getButton(page, 'See all').last().waitFor();
  await goOffline(page);
  await captureScreen(page, 'analytics-offline');
});

test('analytics: states', async ({ page, company }) => {
  await signIn(page, company, 'maya', '/analytics');
  await getVisibleText(page, 'Nothing to measure yet').waitFor();
  await captureScreen(page, 'analytics-empty');

  await interceptApi(page, '/analytics?range=30d', 'no_response');
  await openTab(page, '30 days');
  await captureScreen(page, 'analytics-loading');

  await interceptApi(page, '/analytics?range=90d', 'failure');
  await openTab(page, '90 days');
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'analytics-error');
});
