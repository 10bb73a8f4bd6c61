import { defineConfig } from "vitest/config";

export default defineConfig({
  resolve: { alias: { "@": import.meta.dirname } },
  cacheDir: ".cache/vitest",
  test: {
    // Screen tests end in .test.tsx and run in Jest.
    include: ["{app,bench,constants,dev,lib,server,shared}/**/*.test.ts"],
    globalSetup: "dev/testing/vitest-global-setup.ts",
    // Each worker can hold about 30 connections, and PostgreSQL allows 100 by default.
    maxWorkers: 3,
    testTimeout: 30_000,
    hookTimeout: 60_000,
  },
});
