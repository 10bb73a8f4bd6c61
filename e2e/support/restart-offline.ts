import type { Page } from "@playwright/test";

/** Restarts the app with its stored data and an unreachable API. The app's own files still load, as on a phone. */
export async function restartOffline(page: Page) {
  await page.route(/\/(me|health|bookings|businesses)\b/, (route) => route.abort());
  await page.reload();
}
