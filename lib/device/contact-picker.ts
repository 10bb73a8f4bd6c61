// `Contact.presentPicker` of the newer API returns only an id, and reading that contact needs permission on iOS too.
import { presentContactPickerAsync, requestPermissionsAsync } from "expo-contacts/legacy";
import { Platform } from "react-native";

export interface PickedContact {
  name: string;
  /** As stored in the contacts app, in any format. */
  phones: string[];
  emails: string[];
}

export type ContactPickerResult = PickedContact | "cancelled" | "denied";

export interface ContactPickerAdapter {
  pickContact(): Promise<ContactPickerResult>;
}

export const nativeContactPicker: ContactPickerAdapter = {
  async pickContact() {
    // The picker of iOS returns the chosen contact without any permission. That of Android needs READ_CONTACTS.
    if (Platform.OS === "android" && !(await requestPermissionsAsync()).granted) return "denied";
    const contact = await presentContactPickerAsync();
    if (!contact) return "cancelled";
    return {
      name: contact.name || contact.company || "",
      phones: contact.phoneNumbers?.flatMap(({ number }) => number ?? []) ?? [],
      emails: contact.emails?.flatMap(({ email }) => email ?? []) ?? [],
    };
  },
};
