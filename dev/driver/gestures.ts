import type { Locator } from '@playwright/test';

const STEP_COUNT = 10;

/** Sends real touch events. Each path is [from, to], as fractions of the width of `locator`. */
async function dragFingers(locator: Locator, paths: [number, number][]): Promise<void> {
  // Scrolls to `locator` and waits until nothing covers it.
  await locator.hover({ trial: true });
  const box = await locator.boundingBox();
  if (!box) throw new Error('locator must be visible');
  const session = await locator.page().context().newCDPSession(locator.page());
  for (let step = 0; step <= STEP_COUNT; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: paths.map(([from, to], id) => ({
        id,
        x: box.x + box.width * (from + ((to - from) * step) / STEP_COUNT),
        y: box.y + box.height / 2,
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

export function swipeRight(locator: Locator): Promise<void> {
  return dragFingers(locator, [[0.25, 0.85]]);
}

export function swipeLeft(locator: Locator): Promise<void> {
  return dragFingers(locator, [[0.85, 0.25]]);
}

/** Multiplies the distance between two fingers by `scale`. */
export function pinchByScale(locator: Locator, scale: number): Promise<void> {
  const offset = 0.15;
  return dragFingers(locator, [
    [0.5 - offset, 0.5 - offset * scale],
    [0.5 + offset, 0.5 + offset * scale],
  ]);
}
