import "@/lib/intl-polyfills";
import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { createElement } from "react";
import { App } from "@/app/app";
import { nativeContactPicker } from "@/lib/device/contact-picker";
import { nativeDateTimePicker } from "@/lib/device/date-time-picker";
import type { DeviceAdapters } from "@/lib/device/device-adapters";
import { nativeDeviceCalendar } from "@/lib/device/device-calendar";
import { nativePasskeys } from "@/lib/device/passkeys";
import { nativePhotoPicker } from "@/lib/device/photo-picker";
import { nativePrinter } from "@/lib/device/printer";
import { nativePush } from "@/lib/device/push";
import { nativeQrScanner } from "@/lib/device/qr-scanner";
import { nativeSecureStorage } from "@/lib/device/secure-storage";
import { nativeShare } from "@/lib/device/share";
import { nativeSmsComposer } from "@/lib/device/sms-composer";
import { nativeSystemAppearance } from "@/lib/device/system-appearance";

const apiBaseUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiBaseUrl) throw new Error("EXPO_PUBLIC_API_URL must be set when the app is bundled");

const adapters: DeviceAdapters = {
  contactPicker: nativeContactPicker,
  dateTimePicker: nativeDateTimePicker,
  deviceCalendar: nativeDeviceCalendar,
  printer: nativePrinter,
  passkeys: nativePasskeys,
  push: nativePush,
  qrScanner: nativeQrScanner,
  photoPicker: nativePhotoPicker,
  secureStorage: nativeSecureStorage,
  share: nativeShare,
  smsComposer: nativeSmsComposer,
  systemAppearance: nativeSystemAppearance,
};

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { apiBaseUrl, adapters }));
