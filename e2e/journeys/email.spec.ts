import { getButton, getVisibleText, openPath, openTab, signIn } from '../support/app';
import { createAbandonedChat, openCustomerMailbox } from '../support/email';
import { expect, test } from '../support/fixtures';
import { sendReply } from '../support/inbox';

async function sendFirstEmail(page, subject, body) {
  await page.getByLabel('Subject').fill(subject);
  await page.getByRole('textbox', { name: 'Message', exact: true }).fill(body);
  await getButton(page, 'Send email').click();
}

test('an agent holds an email conversation with a new contact', async ({ page, seededCompany, openDevice }) => {
  const customerPage = await openDevice();
  const address = await openCustomerMailbox(customerPage, seededCompany);
  await signIn(page, seededCompany, 'daniel');
  await openTab(page, 'Inbox');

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

test('an agent continues by email after the visitor has left', async ({ page, seededCompany, openDevice }) => {
  const customerPage = await openDevice();
  const conversationId = await createAbandonedChat(
    seededCompany,
    await openCustomerMailbox(customerPage, seededCompany),
  );
  await signIn(page, seededCompany, 'daniel');
  await openPath(page, `/conversations/${conversationId}`);

  await getButton(page, 'Continue by email').click();
  await sendFirstEmail(page, 'Shipping', 'We ship to Ireland every week.');

  await expect(customerPage.getByText('We ship to Ireland every week.')).toBeVisible();
});
