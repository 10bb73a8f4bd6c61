import { defineConfig } from "vitest/config";

export default defineConfig({
  resolve: { alias: { "@": import.meta.dirname } },
  cacheDir: ".cache/vitest",
  test: {
    // Each worker can hold about 30 connections, and PostgreSQL allows 100 by default.
    maxWorkers: 3,
    testTimeout: 30_000,
    hookTimeout: 60_000,
    projects: [
      {
        extends: true,
        // Screen tests end in .test.tsx and run in Jest.
        test: { name: "unit", include: ["{app,constants,lib,shared}/**/*.test.ts"] },
      },
      {
        extends: true,
        test: {
          name: "server",
          include: ["{bench,dev,server}/**/*.test.ts"],
          globalSetup: "dev/testing/vitest-global-setup.ts",
          // These tests mock no module and each file has its own database, so a worker loads the server's code once.
          isolate: false,
        },
      },
    ],
  },
});
