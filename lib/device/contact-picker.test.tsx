import { presentContactPickerAsync, requestPermissionsAsync } from "expo-contacts/legacy";
import { Platform } from "react-native";
import { nativeContactPicker } from "./contact-picker";

jest.mock("expo-contacts/legacy", () => ({ presentContactPickerAsync: jest.fn(), requestPermissionsAsync: jest.fn() }));

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(requestPermissionsAsync).mockResolvedValue({ granted: true });
});

it("returns the name, phone numbers and email addresses of the chosen contact", async () => {
  jest.mocked(presentContactPickerAsync).mockResolvedValue({
    name: "Mia Kranz",
    phoneNumbers: [{ number: "030 23125042" }, { label: "fax" }],
    emails: [{ email: "mia@example.com" }],
  });

  expect(await nativeContactPicker.pickContact()).toEqual({
    name: "Mia Kranz",
    phones: ["030 23125042"],
    emails: ["mia@example.com"],
  });
});

it("uses the company of a contact that has nothing else", async () => {
  jest.mocked(presentContactPickerAsync).mockResolvedValue({ company: "Kranz GmbH" });

  expect(await nativeContactPicker.pickContact()).toEqual({ name: "Kranz GmbH", phones: [], emails: [] });
});

it("returns cancelled if the picker is closed", async () => {
  jest.mocked(presentContactPickerAsync).mockResolvedValue(null);

  expect(await nativeContactPicker.pickContact()).toBe("cancelled");
});

it("requests permission only on Android", async () => {
  await nativeContactPicker.pickContact();

  expect(requestPermissionsAsync).toHaveBeenCalledTimes(Platform.select({ android: 1, ios: 0 }));
});

it("is stopped by a denied permission only on Android", async () => {
  jest.mocked(requestPermissionsAsync).mockResolvedValue({ granted: false });

  expect(await nativeContactPicker.pickContact()).toBe(Platform.select({ android: "denied", ios: "cancelled" }));
});
