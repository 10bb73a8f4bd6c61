import type { ContactPickerAdapter } from "./contact-picker";
import type { DateTimePickerAdapter } from "./date-time-picker";
import type { DeviceCalendarAdapter } from "./device-calendar";
import type { PasskeysAdapter } from "./passkeys";
import type { PhotoPickerAdapter } from "./photo-picker";
import type { PrinterAdapter } from "./printer";
import type { PushAdapter } from "./push";
import type { QrScannerAdapter } from "./qr-scanner";
import type { SecureStorageAdapter } from "./secure-storage";
import type { ShareAdapter } from "./share";
import type { SmsComposerAdapter } from "./sms-composer";
import type { SystemAppearanceAdapter } from "./system-appearance";

/** The phone capabilities that a browser or a test cannot provide. The entry point passes them to `App`. */
export interface DeviceAdapters {
  contactPicker: ContactPickerAdapter;
  dateTimePicker: DateTimePickerAdapter;
  deviceCalendar: DeviceCalendarAdapter;
  printer: PrinterAdapter;
  passkeys: PasskeysAdapter;
  push: PushAdapter;
  qrScanner: QrScannerAdapter;
  photoPicker: PhotoPickerAdapter;
  secureStorage: SecureStorageAdapter;
  share: ShareAdapter;
  smsComposer: SmsComposerAdapter;
  systemAppearance: SystemAppearanceAdapter;
}
