import type { ContactPickerAdapter, ContactPickerResult } from "@/lib/device/contact-picker";

export interface FakeContactPicker extends ContactPickerAdapter {
  result: ContactPickerResult;
}

export function createFakeContactPicker(): FakeContactPicker {
  const contactPicker: FakeContactPicker = {
    result: { name: "Nora Lindqvist", phones: ["+49 171 3920042", "+49 30 23125142"], emails: ["nora@example.com"] },
    pickContact: async () => contactPicker.result,
  };
  return contactPicker;
}
