import { getButton } from './app';

export function getTicketCard(page, title) {
  return page.getByRole('button', { name: new RegExp(`^${title}.*#\\d+`) });
}

export async function fillTicketForm(page, title) {
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await page.getByRole('radio', { name: 'IT', exact: true }).click();
}

export async function submitTicketForm(page) {
  await getButton(page, 'Send request').click();
  await page.getByRole('heading', { name: /^Request #/ }).waitFor();
}
