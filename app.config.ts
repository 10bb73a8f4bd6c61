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
    // Libraries and the project template add these. The system pickers and dialogs that the app opens need none.
    blockedPermissions: [
      "READ_CALENDAR",
      "WRITE_CALENDAR",
      "WRITE_CONTACTS",
      "READ_EXTERNAL_STORAGE",
      "WRITE_EXTERNAL_STORAGE",
      "SYSTEM_ALERT_WINDOW",
      "RECEIVE_BOOT_COMPLETED",
    ].map((name) => `android.permission.${name}`),
    // Without this file Android issues no push token, and notifications arrive by email.
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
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
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: "#4A7C59", defaultChannel: "bookings" }],
    [
      "expo-camera",
      {
        cameraPermission: "Dayleaf uses the camera to scan a business’s QR code.",
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      "expo-image-picker",
      { photosPermission: "Dayleaf uses the photo you choose as a profile picture.", microphonePermission: false },
    ],
    ["expo-contacts", { contactsPermission: "Dayleaf fills in a client’s details from the contact you choose." }],
    [
      "expo-calendar",
      { calendarPermission: "Dayleaf adds your appointments to your calendar.", remindersPermission: false },
    ],
    // The app is in English. Android would mirror it for a right-to-left system language, but not its drag geometry.
    ["expo-localization", { supportsRTL: false }],
    ["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: false }],
  ],
};

export default config;
