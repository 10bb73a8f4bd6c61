import { expect, test as base } from "@playwright/test";
import { static as serveStatic } from "express";
import { findFreePort } from "@/dev/find-free-port";
import { startTestServer, type TestServer } from "@/dev/testing/start-test-server";
import { TEST_NOW } from "@/dev/testing/test-time";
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
        config: {
          publicUrl: origin,
          passkeyOrigin: origin,
          appStoreUrl: "https://apps.example/dayleaf",
          playStoreUrl: "https://play.example/dayleaf",
        },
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
