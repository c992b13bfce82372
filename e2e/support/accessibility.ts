import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

const FAILING_IMPACTS = ['serious', 'critical'];

// Legacy mode analyses the page in place. The default mode opens a second page on every run, for cross-origin frames.
function createAxeBuilder(page) {
  return new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'], preload: false });
}

async function expectNoViolations(axeBuilder, screenName) {
  const { violations } = await axeBuilder.analyze();
  const descriptions = violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`));
  expect.soft(descriptions, `axe violations on ${screenName}`).toEqual([]);
}

/** Fails the test, without stopping it, on a serious or critical axe violation. */
export function expectAccessible(page, screenName) {
  // "region" is among the slowest rules, and its impact is only moderate.
  return expectNoViolations(createAxeBuilder(page).disableRules('region'), screenName);
}

/** Runs only the rules whose result depends on the theme. */
export function expectSufficientContrast(page, screenName) {
  return expectNoViolations(createAxeBuilder(page).withRules(['color-contrast', 'link-in-text-block']), screenName);
}
