import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

const FAILING_IMPACTS = ['serious', 'critical'];

async function createAxeBuilder(page) {
  // AxeBuilder evaluates `axeSource` before every run, which is wasted on a page that has axe already.
  const isAxeLoaded = await page.evaluate(() => 'axe' in window);
  const axeBuilder = new AxeBuilder({ page, axeSource: isAxeLoaded ? '/* Already loaded. */' : undefined });
  // Legacy mode runs in the page. The default mode also opens a second page, to support cross-origin frames.
  return axeBuilder.setLegacyMode().options({ resultTypes: ['violations'], preload: false });
}

async function expectNoViolations(axeBuilder, screenName) {
  const { violations } = await axeBuilder.analyze();
  const descriptions = violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`));
  expect.soft(descriptions, `axe violations on ${screenName}`).toEqual([]);
}

/** Fails the test, without stopping it, on a serious or critical axe violation. */
export async function expectAccessible(page, screenName) {
  // "region" is among the slowest rules, and its impact is only moderate.
  await expectNoViolations((await createAxeBuilder(page)).disableRules('region'), screenName);
}

/** Runs only the rules whose result depends on the theme. */
export async function expectSufficientContrast(page, screenName) {
  await expectNoViolations(
    (await createAxeBuilder(page)).withRules(['color-contrast', 'link-in-text-block']),
    screenName,
  );
}

/** Shows text at 130%. Returns the style element, whose removal restores the size. */
export function enlargeText(page) {
  // Browsers have no font scale. React Native for Web gives every outermost text and input dir="auto".
  return page.addStyleTag({ content: '[dir=auto]:not([style*=ionicons], [aria-hidden] *) { zoom: 1.3 }' });
}
