import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync, statSync } from "node:fs";
import { join } from "node:path";

const OUTPUT_DIRECTORY = ".cache/bundles";
const SERVER_BUNDLE_PATH = "dist/server.mjs";
const DEV_SOURCE_PATTERN = /^(\.\.)?\/(dev|e2e|bench)\//;
const ENTRY_POINT_PATTERN = /^(\.\.\/server)?\/index\.ts$/;

/** Bundles the app for iOS and Android and returns the paths of the two bundles. */
function exportPhoneBundles(): string[] {
  // The Hermes compiler has no build for Linux on Arm, and the check needs only the module list.
  const options = ["-p", "ios", "-p", "android", "--no-bytecode", "--source-maps", "--output-dir", OUTPUT_DIRECTORY];
  execFileSync(process.execPath, [require.resolve("expo/bin/cli"), "export", ...options], {
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_PUBLIC_API_URL: "https://dayleaf.example" },
  });
  return ["ios", "android"].flatMap((platform) => {
    const directory = join(OUTPUT_DIRECTORY, "_expo/static/js", platform);
    return readdirSync(directory).flatMap((fileName) => (fileName.endsWith(".js") ? join(directory, fileName) : []));
  });
}

for (const bundlePath of [SERVER_BUNDLE_PATH, ...exportPhoneBundles()]) {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8"));
  if (!sources.some((source) => ENTRY_POINT_PATTERN.test(source))) {
    throw new Error(`${bundlePath}.map lists no entry point, so its paths have an unexpected format`);
  }
  const devSources = sources.filter((source) => DEV_SOURCE_PATTERN.test(source));
  if (devSources.length > 0) throw new Error(`${bundlePath} contains development code: ${devSources.join(", ")}`);
  console.log(`${bundlePath}: ${(statSync(bundlePath).size / 1e6).toFixed(2)} MB, no development code`);
}
