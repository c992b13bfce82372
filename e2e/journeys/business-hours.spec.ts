import { getButton, getVisibleText, openPath, signIn } from '../support/app';
import { expect, test } from '../support/fixtures';
import { sendReply, sendWidgetMessage, startWidgetChat } from '../support/inbox';

test("a manager's reply target runs from the customer's message to the reply", async ({
  page,
  company,
  openDevice,
}) => {
  await signIn(page, company, 'maya', '/more');
  await getButton(page, 'Company').click();
  await getButton(page, 'Business hours and reply target').click();
  await page.getByRole('button', { name: /Reply within/ }).click();
  await page.getByRole('radio', { name: '15 min' }).click();
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, 'Business hours saved')).toBeVisible();

  const customerPage = await openDevice();
  await startWidgetChat(customerPage, company, 'Tom Becker');
  await expect(customerPage.getByText('We usually reply within 15 minutes')).toBeVisible();
  await sendWidgetMessage(customerPage, 'Do you deliver on Saturdays?');

  await openPath(page, '/inbox');
  await page.getByRole('button', { name: /Tom Becker.*Reply in 1\d min/ }).click();
  await expect(getVisibleText(page, /Reply in 1\d min/)).toBeVisible();
  await sendReply(page, 'We do.');
  await expect(getVisibleText(page, /Reply in 1\d min/)).toBeHidden();
});
