const STEP_COUNT = 10;
// Lifting a moving finger starts a fling, and Chromium discards the tap that stops one.
const REST_MS = 150;

/** Touches `start`, waits `holdMs`, moves to `end` and lifts the finger. */
export async function dragFinger(page, start, end = start, {holdMs = 0} = {}) {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, ...touchPoints) =>
    session.send('Input.dispatchTouchEvent', {type, touchPoints});
  await dispatchTouch('touchStart', start);
  await page.waitForTimeout(holdMs);
  for (let step = 1; end !== start && step <= STEP_COUNT; step++) {
    await dispatchTouch('touchMove', {
      x: start.x + ((end.x - start.x) * step) / STEP_COUNT,
      y: start.y + ((end.y - start.y) * step) / STEP_COUNT,
    });
  }
  await page.waitForTimeout(REST_MS);
  await dispatchTouch('touchEnd');
  await session.detach();
}
