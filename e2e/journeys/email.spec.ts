import { getButton, getVisibleText, signIn } from '../support/app';
import { connectEmail, createAbandonedChat, openCustomerMailbox, sendFirstEmail } from '../support/email';
import { expect, test } from '../support/fixtures';
import { sendReply } from '../support/inbox';

test('an agent exchanges emails with a new contact', async ({ page, company, openDevice }) => {
  const customerPage = await openDevice();
  const address = await openCustomerMailbox(customerPage, await connectEmail(company));
  await signIn(page, company, 'daniel', '/inbox');

  await getButton(page, 'New conversation').click();
  await page.getByLabel('Name, company, phone or email').fill(address);
  await getButton(page, 'New contact').click();
  await page.getByLabel('Name', { exact: true }).fill('Nora Ellis');
  await getButton(page, 'Create contact').click();
  await sendFirstEmail(page, 'Your samples', 'Shall we post them?');

  await getButton(customerPage, 'Reply').click();
  await customerPage.keyboard.insertText('Yes please.');
  await getButton(customerPage, 'Send').click();
  await getButton(page, 'Show quoted text').click();
  await expect(getVisibleText(page, 'Furniture made in Bristol')).toBeVisible();

  await sendReply(page, 'They are on their way.');
  await expect(customerPage.getByRole('article').filter({ hasText: 'on their way' })).toContainText('Re: Your samples');
});

test('an agent continues by email after the visitor has left', async ({ page, company, openDevice }) => {
  const customerPage = await openDevice();
  const address = await openCustomerMailbox(customerPage, await connectEmail(company));
  const conversationId = await createAbandonedChat(company, address);
  await signIn(page, company, 'daniel', `/conversations/${conversationId}`);

  await getButton(page, 'Continue by email').click();
  await sendFirstEmail(page, 'Shipping', 'We ship to Ireland every week.');

  await expect(customerPage.getByText('We ship to Ireland every week.')).toBeVisible();
});
