import { getButton, getVisibleText, interceptApi, openPath, signIn } from '../support/app';
import { chooseImportFile } from '../support/contact-import';
import { test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

const LINES = [
  'Name,Company,Mobile,E-mail,Stand,Tags',
  'Helena Vogt,Linden Hotels,07700 900801,helena@linden.example,B12,Hospitality',
  'Rafael Soto,Soto Arquitectos,+34 612 345 801,rafael@soto.example,B12,Trade',
  'Imogen Clarke,Fern & Slate,07700 900802,imogen@fern.example,C4,',
  'Marek Nowak,Nowak Studio,4.47701E+11,marek@nowak.example,C4,',
  'Yara Haddad,Cedar Rooms,07700 900803,yara.cedar.example,A1,',
  'H. Vogt,Linden Hotels,07700 900801,,B12,',
];

async function captureProgress(page) {
  const matchesUrl = (url) => url.href.startsWith(`${process.env.E2E_API_URL}/contact-imports/`);
  await page.route(matchesUrl, async (route) => {
    const response = await route.fetch();
    await route.fulfill({
      response,
      json: { ...(await response.json()), status: 'importing', rowCount: 12_400, processedRowCount: 7500 },
    });
  });
  await page.reload();
  await getVisibleText(page, 'Importing contacts').waitFor();
  await captureScreen(page, 'contact-import-progress');
}

test('contact import steps', async ({ page, company }) => {
  await signIn(page, company, 'maya');
  await openPath(page, '/contact-imports');
  await getButton(page, 'Choose file').waitFor();
  await captureScreen(page, 'contact-imports-empty');

  await chooseImportFile(page, LINES);
  await captureScreen(page, 'contact-import-columns');

  await getButton(page, 'Preview').click();
  await getVisibleText(page, 'Row 2').waitFor();
  await page.getByRole('tab', { name: 'Rejected' }).click();
  await getVisibleText(page, 'Row 5').waitFor();
  await captureScreen(page, 'contact-import-preview');

  await getButton(page, 'Import 3 contacts').click();
  await getVisibleText(page, 'Import finished').waitFor();
  await captureScreen(page, 'contact-import-report');
  await captureProgress(page);
});

test('contact import list and export', async ({ page, seededCompany }) => {
  await signIn(page, seededCompany, 'maya');
  const restoreApi = await interceptApi(page, '/contact-imports', 'failure');
  await openPath(page, '/contact-imports');
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'contact-imports-error');

  await restoreApi();
  await openPath(page, '/contact-imports');
  await getVisibleText(page, 'Last 7 days').waitFor();
  await captureScreen(page, 'contact-imports');

  await openPath(page, '/contact-export');
  await getButton(page, 'Export CSV').waitFor();
  await captureScreen(page, 'contact-export');
});
