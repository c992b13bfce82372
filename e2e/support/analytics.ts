export function getMetricCard(page, title) {
  return page.getByRole('button', { name: new RegExp(`^${title}:`) });
}

/** Drags from the centre of the chart in `container` to a fraction of its width. Returns the release function. */
export async function startScrubbing(container, endFraction) {
  const chart = container.locator('svg');
  await chart.hover();
  const { x, y, width, height } = await chart.boundingBox();
  const session = await container.page().context().newCDPSession(container.page());

  function sendTouch(type, fractions) {
    const touchPoints = fractions.map((fraction) => ({ x: x + width * fraction, y: y + height / 2 }));
    return session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }

  await sendTouch('touchStart', [0.5]);
  await sendTouch('touchMove', [(0.5 + endFraction) / 2]);
  await sendTouch('touchMove', [endFraction]);
  return () => sendTouch('touchEnd', []);
}
