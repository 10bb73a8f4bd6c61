import type { Locator, Page } from "@playwright/test";

const MOVE_STEP_COUNT = 6;

export interface Point {
  x: number;
  y: number;
}

export async function getCenter(locator: Locator): Promise<Point> {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Puts a finger down with real touch events, which Playwright's own API offers only for a tap. */
export async function startTouch(page: Page, start: Point) {
  const session = await page.context().newCDPSession(page);
  let current = start;
  await session.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: [start] });

  return {
    async moveTo(end: Point) {
      for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
        const x = current.x + ((end.x - current.x) * step) / MOVE_STEP_COUNT;
        const y = current.y + ((end.y - current.y) * step) / MOVE_STEP_COUNT;
        await session.send("Input.dispatchTouchEvent", { type: "touchMove", touchPoints: [{ x, y }] });
      }
      current = end;
    },
    async release() {
      await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
    },
  };
}

/** Holds a finger on a booking of the calendar until it is picked up. */
export async function startBookingDrag(page: Page, booking: Locator) {
  const touch = await startTouch(page, await getCenter(booking));
  await page.getByRole("status").waitFor();
  return touch;
}
