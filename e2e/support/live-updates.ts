import type { Page } from "@playwright/test";

/** Keeps the screen out of date after another user's change, as on a slow network. Call it before `openApp`. */
export function blockLiveUpdates(page: Page) {
  return page.routeWebSocket("**/events", () => {});
}
