import { execFileSync } from "node:child_process";
import { expect, it } from "vitest";

const output = execFileSync(
  process.execPath,
  ["node_modules/expo/bin/cli", "config", "--type", "introspect", "--json"],
  {
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_PUBLIC_API_URL: "https://dayleaf.example" },
  },
);
const config = JSON.parse(String(output));
const { manifest } = config._internal.modResults.android.manifest;

it("requests only the Android permissions that the app uses", () => {
  const permissions = manifest["uses-permission"]
    .map((entry) => entry.$)
    .filter((attributes) => attributes["tools:node"] !== "remove");

  expect(permissions.map((attributes) => attributes["android:name"]).sort()).toEqual([
    "android.permission.CAMERA",
    "android.permission.INTERNET",
    "android.permission.READ_CONTACTS",
    "android.permission.VIBRATE",
  ]);
});

it("explains only the iOS permissions that the app uses", () => {
  const descriptions = Object.entries(config.ios.infoPlist).filter(([key]) => key.endsWith("UsageDescription"));

  expect(Object.fromEntries(descriptions)).toEqual({
    NSCalendarsFullAccessUsageDescription: "Dayleaf adds your appointments to your calendar.",
    NSCalendarsUsageDescription: "Dayleaf adds your appointments to your calendar.",
    NSCameraUsageDescription: "Dayleaf uses the camera to scan a business’s QR code.",
    NSContactsUsageDescription: "Dayleaf fills in a client’s details from the contact you choose.",
    NSPhotoLibraryUsageDescription: "Dayleaf uses the photo you choose as a profile picture.",
    // expo-dev-client adds this entry to find Metro, and removes it from release builds.
    NSLocalNetworkUsageDescription: expect.stringContaining("Expo Dev Launcher"),
  });
});

it("turns Android backup off", () => {
  expect(manifest.application[0].$["android:allowBackup"]).toBe("false");
});

it("associates the server's host for links and passkeys", () => {
  expect(config.ios.associatedDomains).toEqual(["applinks:dayleaf.example", "webcredentials:dayleaf.example"]);
});
