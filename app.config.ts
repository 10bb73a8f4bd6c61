import type { ExpoConfig } from "expo/config";

/** Must equal the server's APP_ID. */
const appId = process.env.APP_ID ?? "app.dayleaf";

/** The server's host also serves the links and the passkey association files. Both require HTTPS. */
const apiUrl = new URL(process.env.EXPO_PUBLIC_API_URL ?? "http://localhost:3000");
const associatedHosts = apiUrl.protocol === "https:" ? [apiUrl.hostname] : [];

const config: ExpoConfig = {
  name: "Dayleaf",
  slug: "dayleaf",
  version: "1.0.0",
  scheme: "dayleaf",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  primaryColor: "#4A7C59",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    associatedDomains: associatedHosts.flatMap((host) => [`applinks:${host}`, `webcredentials:${host}`]),
  },
  android: {
    package: appId,
    // A backup would copy the session token and the cached client data off the phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/android-icon-foreground.png",
      backgroundImage: "./assets/android-icon-background.png",
      monochromeImage: "./assets/android-icon-monochrome.png",
    },
    intentFilters: associatedHosts.map((host) => ({
      action: "VIEW",
      autoVerify: true,
      category: ["BROWSABLE", "DEFAULT"],
      data: ["/b/", "/invite", "/appointments/"].map((pathPrefix) => ({ scheme: "https", host, pathPrefix })),
    })),
  },
  plugins: [
    ["expo-splash-screen", { image: "./assets/splash-icon.png", imageWidth: 140, backgroundColor: "#2D5A3D" }],
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: "#4A7C59" }],
    [
      "expo-camera",
      {
        cameraPermission: "Dayleaf uses the camera to scan a business’s QR code.",
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    ["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: false }],
  ],
};

export default config;
