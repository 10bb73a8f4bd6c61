import { join } from "node:path";
import type { Page } from "@playwright/test";
import { buildSessionStorage } from "@/dev/build-session-storage";
import type { TestUser } from "@/dev/testing/fixtures";
import type { Workspace } from "@/lib/store/session-slice";
import { PREVIEW_OUTPUT_DIRECTORY } from "./build-preview";

/** Opens the app signed in as `user`, with no cached data: in their first business, unless they have none. */
export async function openApp(page: Page, user: TestUser, workspace?: Workspace) {
  await page.goto("/health");
  await page.evaluate(
    (entries) => {
      localStorage.clear();
      for (const [key, value] of entries) localStorage.setItem(key, value);
    },
    buildSessionStorage(user.session, workspace),
  );
  await page.goto("/");
}

/** Starts the app from the link `path`, as a phone does when the app is installed. */
export async function openAppLink(page: Page, path: string) {
  await page.route(path, (route) => route.fulfill({ path: join(PREVIEW_OUTPUT_DIRECTORY, "index.html") }), {
    times: 1,
  });
  await page.goto(path);
}
