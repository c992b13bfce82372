import { expect } from '@playwright/test';

const SAMPLE_COUNT = 7;
const TAP_BUDGET_MS = 100;

// Runs in the page: from the click to the frame after `expectedText` is in the document.
function measureClick(element, expectedText) {
  const countMatches = () => document.body.textContent.split(expectedText).length;
  const initialMatchCount = countMatches();
  const startTime = performance.now();
  element.click();
  return new Promise((resolve) => {
    const checkFrame = () =>
      countMatches() > initialMatchCount
        ? setTimeout(() => resolve(performance.now() - startTime))
        : requestAnimationFrame(checkFrame);
    requestAnimationFrame(checkFrame);
  });
}

/** Asserts the median time from a tap on `target` to cached content. The first tap only fills the cache. */
export async function expectTapWithinBudget(name, { target, expectedText, goBack }) {
  const durationsMs = [];
  for (let index = 0; index <= SAMPLE_COUNT; index += 1) {
    durationsMs.push(await target.evaluate(measureClick, expectedText));
    await goBack();
    await target.page().waitForTimeout(300);
  }
  const medianMs = durationsMs.slice(1).sort((first, second) => first - second)[Math.floor(SAMPLE_COUNT / 2)];
  console.log(`app: ${name}: median ${medianMs.toFixed(0)} ms, budget ${TAP_BUDGET_MS} ms`);
  expect(medianMs).toBeLessThan(TAP_BUDGET_MS);
}
