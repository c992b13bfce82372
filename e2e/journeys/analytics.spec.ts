import { getMetricCard, startScrubbing } from '../support/analytics';
import { createConversation, createMemberClient } from '../support/api';
import { getButton, getVisibleText, signIn } from '../support/app';
import { moveToDaytimeZone } from '../support/attendance';
import { expect, test } from '../support/fixtures';
import { postReply } from '../support/messages';

test.beforeEach(async ({ page, company }) => {
  await moveToDaytimeZone(company);
  const conversation = await createConversation(company);
  await postReply(await createMemberClient(company, 'daniel'), conversation, 'It ships on Friday.');
  await signIn(page, company, 'maya', '/more');
  await getButton(page, 'Analytics').click();
});

test('a manager drills down from a chart to the conversation behind it', async ({ page }) => {
  await getMetricCard(page, 'Median first reply time').locator('svg').tap();
  await expect(getVisibleText(page, 'Only business hours count')).toBeVisible();

  await page.getByRole('slider').tap();
  await expect(getVisibleText(page, 'Nothing in this period')).toHaveCount(2);
  const releaseTouch = await startScrubbing(page.getByRole('slider'), 0.99);
  await releaseTouch();

  await page.getByRole('button', { name: /Daniel Kim.*1 first reply/ }).click();
  await getVisibleText(page, /^Median first reply time · /).waitFor();
  await page.getByRole('button', { name: /Tom Becker/ }).click();

  await expect(getVisibleText(page, 'It ships on Friday.')).toBeVisible();
});

test('scrubbing a card shows a day without opening the metric', async ({ page }) => {
  const card = getMetricCard(page, 'Median first reply time');

  const releaseTouch = await startScrubbing(card, 0.2);
  await expect(card).toContainText('· No data');
  await releaseTouch();

  await expect(card).not.toContainText('· No data');
  await expect(page.getByRole('slider')).toHaveCount(0);
});
