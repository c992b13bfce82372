const SWIPE_DISTANCE = 220;
const SWIPE_STEP_COUNT = 10;

/** Drags with touch events: a mouse drag would also press the element. */
async function dragTouch(page, startPoint, distance) {
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [startPoint] });
  for (let step = 1; step <= SWIPE_STEP_COUNT; step += 1) {
    const progress = step / SWIPE_STEP_COUNT;
    const point = { x: startPoint.x + distance.x * progress, y: startPoint.y + distance.y * progress };
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

export async function swipeRow(row, direction: 'left' | 'right') {
  await row.hover();
  const box = await row.boundingBox();
  const distance = direction === 'left' ? -SWIPE_DISTANCE : SWIPE_DISTANCE;
  const startPoint = { x: box.x + (box.width - distance) / 2, y: box.y + box.height / 2 };
  await dragTouch(row.page(), startPoint, { x: distance, y: 0 });
}

export async function dragVertically(handle, distance) {
  await handle.hover();
  const box = await handle.boundingBox();
  await dragTouch(handle.page(), { x: box.x + box.width / 2, y: box.y + box.height / 2 }, { x: 0, y: distance });
}

/** Holds a row until the list enters selection mode. */
export async function startSelection(row) {
  await row.hover();
  await row.page().mouse.down();
  await row.page().getByText('1 selected').waitFor();
  await row.page().mouse.up();
}
