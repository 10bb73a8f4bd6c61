import { join } from "node:path";
import { expect, test as base, type Page } from "@playwright/test";
import { static as serveStatic } from "express";
import { buildSessionStorage } from "@/dev/build-session-storage";
import { findFreePort } from "@/dev/find-free-port";
import type { TestUser } from "@/dev/testing/fixtures";
import { startTestServer, type TestServer } from "@/dev/testing/start-test-server";
import { TEST_NOW } from "@/dev/testing/test-time";
import type { Workspace } from "@/lib/store/session-slice";
import { PREVIEW_OUTPUT_DIRECTORY } from "./build-preview";

export { expect };

/** Each worker has its own server and database, so a test can move the clock. An uncaught page error fails the test. */
export const test = base.extend<object, { server: TestServer }>({
  server: [
    async ({}, provide) => {
      const port = await findFreePort();
      const origin = `http://localhost:${port}`;
      const server = await startTestServer({
        port,
        config: { publicUrl: origin, passkeyOrigin: origin },
        extraMiddleware: [serveStatic(PREVIEW_OUTPUT_DIRECTORY)],
      });
      await provide(server);
      await server.stop();
    },
    { scope: "worker", timeout: 60_000 },
  ],

  baseURL: ({ server }, provide) => provide(server.context.config.publicUrl),

  page: async ({ page, server }, provide) => {
    const pageErrors: Error[] = [];
    page.on("pageerror", (error) => pageErrors.push(error));
    server.setNow(TEST_NOW);
    server.pushGateway.setFailing(false);
    await provide(page);
    expect(pageErrors).toEqual([]);
  },
});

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

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true });
}

export function getTextbox(page: Page, name: string) {
  return page.getByRole("textbox", { name, exact: true });
}

export function openTab(page: Page, name: string) {
  return page.getByRole("tab", { name: new RegExp(`^${name}\\b`) }).tap();
}

/** Completes the email and code steps, reading the code from the mailbox. */
export async function signInWithCode(page: Page, server: TestServer, email: string) {
  await getTextbox(page, "Email").fill(email);
  await getButton(page, "Send code").tap();
  await getTextbox(page, "Sign-in code").waitFor();
  const codes = server.mailbox.listEmails(email).flatMap(({ subject }) => /\b\d{6}\b/.exec(subject) ?? []);
  await getTextbox(page, "Sign-in code").fill(codes.at(-1));
}
