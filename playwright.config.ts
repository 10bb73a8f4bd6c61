import { defineConfig } from "@playwright/test";
import { findChromium } from "./dev/find-chromium";
import { TEST_TIME_ZONE } from "./dev/testing/test-time";

export default defineConfig({
  globalSetup: "./e2e/support/build-preview.ts",
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    launchOptions: { executablePath: findChromium(), args: ["--disable-quic", "--disable-gpu"] },
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: "en-US",
    timezoneId: TEST_TIME_ZONE,
    actionTimeout: 15_000,
    screenshot: "only-on-failure",
  },
  projects: [
    { name: "e2e", testDir: "e2e", testMatch: "*.test.ts" },
    { name: "screenshots", testDir: "e2e/screenshots", testMatch: "*.capture.ts", timeout: 240_000 },
  ],
});
