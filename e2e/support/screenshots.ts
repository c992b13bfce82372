import { enlargeText, expectAccessible, expectSufficientContrast } from './accessibility';
import { getVisibleText } from './app';

const SMALL_VIEWPORT = { width: 360, height: 640 };
const SETTLE_DELAY_MS = 350;

async function saveScreenshot(page, fileName) {
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.screenshot({ path: `screenshots/${fileName}.png` });
}

function setLanguage(page, language) {
  return page.evaluate((changes) => window.updateKontorPreferences(changes), { language });
}

/** Saves the current screen four times: light, dark, Spanish at 360 × 640, and with 130% text. Runs axe too. */
export async function captureScreen(page, name) {
  const viewport = page.viewportSize();
  await saveScreenshot(page, `${name}.light`);
  await expectAccessible(page, `${name}.light`);

  await page.emulateMedia({ colorScheme: 'dark' });
  await saveScreenshot(page, `${name}.dark`);
  await expectSufficientContrast(page, `${name}.dark`);
  await page.emulateMedia({ colorScheme: 'light' });

  const largeTextStyle = await enlargeText(page);
  await saveScreenshot(page, `${name}.large-text`);
  await largeTextStyle.evaluate((element) => element.remove());

  await setLanguage(page, 'es');
  await page.setViewportSize(SMALL_VIEWPORT);
  await saveScreenshot(page, `${name}.spanish-small`);
  await setLanguage(page, 'system');
  await page.setViewportSize(viewport);
}

export async function captureWhenVisible(page, text, name) {
  await getVisibleText(page, text).first().waitFor();
  await captureScreen(page, name);
}
