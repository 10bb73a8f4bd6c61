import AsyncStorage from "@react-native-async-storage/async-storage";
import type { DeviceAdapters } from "@/lib/device/device-adapters";
import { createFakeContactPicker, type FakeContactPicker } from "./fake-contact-picker";
import { fakeDateTimePicker } from "./fake-date-time-picker";
import { createFakeDeviceCalendar, type FakeDeviceCalendar } from "./fake-device-calendar";
import { createFakePhotoPicker, type FakePhotoPicker } from "./fake-photo-picker";
import { createFakePrinter, type FakePrinter } from "./fake-printer";
import { createFakePush, type FakePush } from "./fake-push";
import { createFakeQrScanner, type FakeQrScanner } from "./fake-qr-scanner";
import { createFakeShare, type FakeShare } from "./fake-share";
import { createFakeSmsComposer, type FakeSmsComposer } from "./fake-sms-composer";
import { createFakeSystemAppearance, type FakeSystemAppearance } from "./fake-system-appearance";
import { unsupportedPasskeys } from "./unsupported-passkeys";

/** The fakes that record calls or have a result to set expose that state as plain properties. */
export interface FakeAdapters extends DeviceAdapters {
  contactPicker: FakeContactPicker;
  deviceCalendar: FakeDeviceCalendar;
  printer: FakePrinter;
  push: FakePush;
  qrScanner: FakeQrScanner;
  photoPicker: FakePhotoPicker;
  share: FakeShare;
  smsComposer: FakeSmsComposer;
  systemAppearance: FakeSystemAppearance;
}

export function createFakeAdapters(): FakeAdapters {
  return {
    contactPicker: createFakeContactPicker(),
    dateTimePicker: fakeDateTimePicker,
    deviceCalendar: createFakeDeviceCalendar(),
    printer: createFakePrinter(),
    passkeys: unsupportedPasskeys,
    push: createFakePush(),
    qrScanner: createFakeQrScanner(),
    photoPicker: createFakePhotoPicker(),
    secureStorage: AsyncStorage,
    share: createFakeShare(),
    smsComposer: createFakeSmsComposer(),
    systemAppearance: createFakeSystemAppearance(),
  };
}
