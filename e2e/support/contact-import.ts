import { getButton, getVisibleText } from './app';

export async function chooseImportFile(page, lines) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose file').click();
  await (
    await fileChooser
  ).setFiles({ name: 'Trade fair leads.csv', mimeType: 'text/csv', buffer: Buffer.from(lines.join('\r\n'), 'latin1') });
  await getVisibleText(page, 'Match columns').waitFor();
}
