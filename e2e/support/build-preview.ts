import { execFileSync } from "node:child_process";
import { resolve } from "node:path";

export const PREVIEW_OUTPUT_DIRECTORY = resolve("dev/preview/dist");

/** Bundles the preview once. Each worker's server then serves it from the API's origin. */
export default function buildPreview() {
  execFileSync(process.execPath, [require.resolve("expo/bin/cli"), "export", "--platform", "web", "--no-minify"], {
    cwd: "dev/preview",
    env: { ...process.env, EXPO_PUBLIC_API_URL: undefined, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  });
}
