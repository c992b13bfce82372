const SWIPE_DISTANCE = 220;
const SWIPE_STEP_COUNT = 10;

/** Swipes with touch events: a mouse drag would also press the row. */
export async function swipeRow(row, direction: 'left' | 'right') {
  await row.hover();
  const box = await row.boundingBox();
  const distance = direction === 'left' ? -SWIPE_DISTANCE : SWIPE_DISTANCE;
  const startPoint = { x: box.x + (box.width - distance) / 2, y: box.y + box.height / 2 };
  const session = await row.page().context().newCDPSession(row.page());

  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [startPoint] });
  for (let step = 1; step <= SWIPE_STEP_COUNT; step += 1) {
    const point = { ...startPoint, x: startPoint.x + (distance * step) / SWIPE_STEP_COUNT };
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Holds a row until the list enters selection mode. */
export async function startSelection(row) {
  await row.hover();
  await row.page().mouse.down();
  await row.page().getByText('1 selected').waitFor();
  await row.page().mouse.up();
}
