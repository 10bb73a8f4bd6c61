import { mkdir } from "node:fs/promises";
import { dirname } from "node:path";
import type { Page } from "@playwright/test";
import sharp from "sharp";

const PANEL_GAP = 16;
const SETTLE_DELAY_MS = 450;

export const UNAVAILABLE_RESPONSE = {
  status: 503,
  json: { error: { code: "unavailable", message: "simulated failure", details: {} } },
};

export const PHONE = { width: 390, height: 844 };
const VARIANTS = [
  { colorScheme: "light", ...PHONE },
  { colorScheme: "dark", ...PHONE },
  { colorScheme: "light", width: 320, height: 640 },
  { colorScheme: "dark", width: 768, height: 844 },
] as const;

/** Returns a screenshot taken after the running transitions have ended. */
export async function takeScreenshot(page: Page) {
  await page.waitForTimeout(SETTLE_DELAY_MS);
  return page.screenshot();
}

export function waitUntilLoaded(page: Page) {
  return page.getByRole("progressbar", { name: "Loading" }).first().waitFor({ state: "hidden" });
}

/** As `captureScreen`, without waiting for skeletons to disappear. */
async function captureVariants(page: Page, name: string) {
  const panels = [];
  let left = 0;
  for (const { colorScheme, width, height } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height });
    panels.push({ input: await takeScreenshot(page), left, top: 0 });
    left += width + PANEL_GAP;
  }
  await page.emulateMedia({ colorScheme: "light" });
  await page.setViewportSize(PHONE);

  const path = `screenshots/${name}.png`;
  await mkdir(dirname(path), { recursive: true });
  await sharp({ create: { width: left - PANEL_GAP, height: PHONE.height, channels: 3, background: "gray" } })
    .composite(panels)
    .toFile(path);
}

/** Saves `screenshots/<name>.png`: the loaded screen in light and dark, on a small phone and on a tablet. */
export async function captureScreen(page: Page, name: string) {
  await waitUntilLoaded(page);
  await captureVariants(page, name);
}

/** Captures the loading and error states of the screen that `openScreen` opens, then lets it load. */
export async function captureLoadingAndError(
  page: Page,
  name: string,
  urlPattern: string | RegExp,
  openScreen: () => Promise<void>,
) {
  let releaseRequest;
  const released = new Promise((resolve) => (releaseRequest = resolve));
  await page.route(urlPattern, async (route) => {
    await released;
    await route.fulfill(UNAVAILABLE_RESPONSE);
  });
  await openScreen();
  await captureVariants(page, `${name}-loading`);
  releaseRequest();
  const retryButton = page.getByRole("button", { name: "Retry" }).first();
  await retryButton.waitFor();
  await captureVariants(page, `${name}-error`);
  // A sheet moves after the viewport is resized, and a tap before it arrives scrolls its clipped container.
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.unroute(urlPattern);
  await retryButton.tap();
}
