import { getButton, getVisibleText } from './app';
import { chooseFiles } from './attachments';

export async function chooseImportFile(page, lines) {
  const buffer = Buffer.from(lines.join('\r\n'), 'latin1');
  await chooseFiles(page, getButton(page, 'Choose file'), {
    name: 'Trade fair leads.csv',
    mimeType: 'text/csv',
    buffer,
  });
  await getVisibleText(page, 'Match columns').waitFor();
}
