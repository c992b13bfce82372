import { getButton, signIn } from '../support/app';
import { findFullChromium } from '../support/chromium';
import { getEntry } from '../support/documents';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

const MAX_BLANK_IMAGE_SIZE_BYTES = 10_000;

/** Chromium's viewer has no event for a rendered page, but a picture without text compresses to a few kilobytes. */
async function waitForRenderedPage(page) {
  const getImageSizeBytes = async () => (await page.getByTitle('PDF').screenshot()).length;
  await expect.poll(getImageSizeBytes).toBeGreaterThan(MAX_BLANK_IMAGE_SIZE_BYTES);
}

test.use({
  launchOptions: async ({ launchOptions }, provideFixture) =>
    provideFixture({ ...launchOptions, executablePath: findFullChromium() }),
});

test.beforeEach(async ({ page }) => {
  const hasPdfViewer = await page.evaluate(() => navigator.pdfViewerEnabled);
  test.skip(!hasPdfViewer, 'The headless shell has no PDF viewer. Install the full Chromium.');
});

test('a PDF attachment', async ({ page, seededCompany }) => {
  await signIn(page, seededCompany, 'maya', '/inbox');
  await page.getByRole('button', { name: 'Lucía Fernández' }).first().click();
  await getButton(page, 'Open Lobby plan.pdf').click();
  await waitForRenderedPage(page);
  await captureScreen(page, 'attachment-pdf');
});

test('a PDF document', async ({ page, seededCompany }) => {
  await signIn(page, seededCompany, 'maya', '/documents');
  await getEntry(page, 'Price list.pdf').click();
  await waitForRenderedPage(page);
  await captureScreen(page, 'document-pdf');
});
