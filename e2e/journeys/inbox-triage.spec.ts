import { createConversation, createMemberClient } from '../support/api';
import { getButton, getVisibleText, signIn } from '../support/app';
import { expect, test } from '../support/fixtures';
import { getReplyInput } from '../support/inbox';
import { startSelection, swipeRow } from '../support/touch';

const MINUTE_MS = 60_000;

function getRow(page, name) {
  return page.getByRole('button', { name: new RegExp(`^${name}, `) });
}

/** The picker works in whole minutes, so this chooses the one nearest to a minute from now. */
async function pickTimeInOneMinute(page) {
  await page.getByRole('radio', { name: 'Pick a date and time' }).click();
  const dueAt = new Date(Math.round(Date.now() / MINUTE_MS + 1) * MINUTE_MS);
  const { day, time } = await page.evaluate(
    (date) => ({
      day: date.toLocaleDateString('en-GB', { weekday: 'short', day: 'numeric', month: 'short' }),
      time: date.toLocaleTimeString('en-GB'),
    }),
    dueAt,
  );
  const [hour, minute] = time.split(':');
  await page.getByRole('textbox', { name: 'Hour' }).fill(hour);
  await page.getByRole('textbox', { name: 'Minute' }).fill(minute);
  // The picker opens an hour ahead, which can be in the next month.
  const dayCell = page.getByRole('radio', { name: day, exact: true });
  if (await dayCell.isHidden()) await getButton(page, 'Previous month').click();
  await dayCell.click();
  await getButton(page, 'Done').click();
}

test.beforeEach(async ({ page, company }) => {
  await signIn(page, company, 'daniel', '/inbox');
  await page.getByText('No customer conversations yet').waitFor();
});

test('acceptance 4: a conversation snoozed for 1 minute reopens under Follow-up due', async ({ page, company }) => {
  test.slow();
  await createConversation(company);
  await getRow(page, 'Tom Becker').click();
  await getButton(page, 'Follow up').click();
  await page.getByRole('switch', { name: 'Snooze until then' }).click();

  await pickTimeInOneMinute(page);
  await getButton(page, 'Set follow-up').click();
  await page.getByText('Snoozed by Daniel').waitFor();
  await getButton(page, 'Back').click();
  await page.getByRole('radio', { name: 'Follow-up due' }).click();

  await expect(getRow(page, 'Tom Becker')).toContainText('Follow-up due', { timeout: 2 * MINUTE_MS });
  await getRow(page, 'Tom Becker').click();
  await expect(getButton(page, 'Status: Open')).toBeVisible();
});

test('Undo restores a conversation that a swipe closed', async ({ page, company }) => {
  await createConversation(company);
  await swipeRow(getRow(page, 'Tom Becker'), 'left');
  await getButton(page, 'Close').click();
  await getVisibleText(page, 'You’re all caught up').waitFor();

  await getButton(page, 'Undo').click();

  await expect(getRow(page, 'Tom Becker')).toBeVisible();
});

test('a swipe to the right marks a read conversation as unread', async ({ page, company }) => {
  const { path } = await createConversation(company);
  await page.getByRole('tab', { name: 'Inbox, 1 unread' }).waitFor();
  await (await createMemberClient(company, 'daniel')).post(`${path}/read`, { lastReadSequence: 1 });
  await page.getByRole('button', { name: 'Tom Becker, 1 unread' }).waitFor({ state: 'hidden' });

  await swipeRow(getRow(page, 'Tom Becker'), 'right');

  await expect(getRow(page, 'Tom Becker')).toHaveAccessibleName(/Marked as unread/);
});

test('a bulk close skips a conversation whose customer wrote after it was selected', async ({ page, company }) => {
  const { visitor } = await createConversation(company);
  await createConversation(company, { name: 'Hiro Sato' });
  await getRow(page, 'Hiro Sato').waitFor();
  await startSelection(getRow(page, 'Tom Becker'));
  await page.getByRole('checkbox', { name: 'Hiro Sato' }).click();
  await visitor.sendMessage('One more question');

  await getButton(page, 'Close').click();

  await page.getByText('1 was skipped').waitFor();
  await expect(getRow(page, 'Tom Becker')).toBeVisible();
  await expect(getRow(page, 'Hiro Sato')).toBeHidden();
});

test('a draft shows in the list', async ({ page, company }) => {
  await createConversation(company);
  await getRow(page, 'Tom Becker').click();
  await page.getByText('New messages').waitFor();

  await getReplyInput(page).fill('It ships on');
  await getButton(page, 'Back').click();

  await expect(getRow(page, 'Tom Becker')).toContainText('Draft: It ships on');
});
