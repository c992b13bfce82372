import { getButton, getVisibleText, signIn } from '../support/app';
import { chooseImportFile } from '../support/contact-import';
import { expect, test } from '../support/fixtures';

test('an agent imports a spreadsheet after correcting a column', async ({ page, company }) => {
  await signIn(page, company, 'priya', '/contacts');
  await getButton(page, 'More actions').click();
  await getButton(page, 'Import contacts').click();
  await chooseImportFile(page, ['Nombre;Hotel;Correo', 'Iñaki Muñoz;Casa Azul;inaki@example.com', 'Tom Becker;;tom@']);

  await page.getByRole('button', { name: 'Hotel' }).click();
  await page.getByRole('radio', { name: 'Company' }).click();
  await getButton(page, 'Preview').click();
  await expect(getVisibleText(page, 'Row 2')).toBeVisible();
  await page.getByRole('tab', { name: 'Rejected: 1' }).click();
  await expect(getVisibleText(page, 'Row 3')).toBeVisible();
  await expect(getVisibleText(page, '“tom@” isn’t an email address.')).toBeVisible();

  await getButton(page, 'Import 1 contact').click();
  await getButton(page, 'View contacts').click();
  await expect(page.getByRole('button', { name: 'Iñaki Muñoz' })).toContainText('Casa Azul');
});
