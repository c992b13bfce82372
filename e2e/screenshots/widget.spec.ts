import { expectAccessible } from '../support/accessibility';
import { createMemberClient } from '../support/api';
import { getButton, interceptApi } from '../support/app';
import { chooseFiles, CSV_FILE } from '../support/attachments';
import { test } from '../support/fixtures';
import { openShopPage, sendWidgetMessage, submitWidgetStartForm } from '../support/inbox';
import { postReply } from '../support/messages';

// The widget has one theme, and takes its language when it loads.
async function captureWidget(page, name) {
  await page.screenshot({ path: `screenshots/widget-${name}.png` });
  await expectAccessible(page, `widget-${name}`);
}

test('widget on a desktop', async ({ company, openDevice }) => {
  const page = await openDevice({ viewport: { width: 1100, height: 800 }, hasTouch: false });
  await openShopPage(page, company);
  await submitWidgetStartForm(page, 'Tom Becker');
  await sendWidgetMessage(page, 'Do you deliver on Saturdays?');
  await page.getByRole('img', { name: 'Sent' }).waitFor();
  await getButton(page, 'Close chat').click();

  const client = await createMemberClient(company, 'maya');
  const conversation = { path: `/conversations/${(await client.get('/conversations')).items[0].id}` };
  await postReply(client, conversation, 'We do, until 13:00. Book a time at https://alderandoak.example/delivery');
  await page.getByText('1 unread message').waitFor();
  await captureWidget(page, 'unread.light');

  await getButton(page, 'Open chat').click();
  await captureWidget(page, 'thread.light');
});

test('widget in Spanish on a small phone', async ({ company, openDevice }) => {
  const page = await openDevice({ viewport: { width: 360, height: 640 }, locale: 'es-ES' });
  // The widget prefers the page's language to the browser's, and the sample shop is in English.
  await page.addInitScript(() => Object.defineProperty(HTMLHtmlElement.prototype, 'lang', { value: 'es' }));
  await openShopPage(page, company);
  await getButton(page, 'Abrir el chat').click();
  await page.getByLabel('Correo (opcional)').fill('lucia@');
  await getButton(page, 'Iniciar el chat').click();
  await captureWidget(page, 'start-errors.spanish-small');

  await page.getByLabel('Tu nombre').fill('Lucía Fernández');
  await page.getByLabel('Correo (opcional)').clear();
  await getButton(page, 'Iniciar el chat').click();
  await page.getByRole('log').getByText('¡Hola!').waitFor();
  await interceptApi(page, '/webchat/', 'failure');
  await page.getByRole('textbox', { name: 'Escribe un mensaje' }).fill('¿Tenéis la mesa de nogal en 180 cm?');
  await getButton(page, 'Enviar').click();
  await chooseFiles(page, getButton(page, 'Adjuntar un archivo'), CSV_FILE);
  await page.getByText('No se pudo subir').waitFor();
  await captureWidget(page, 'failures.spanish-small');
});
