import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";
import { nativeSecureStorage } from "./secure-storage";

jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  deleteItemAsync: jest.fn(),
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

it("stores a value that stays on this device and is readable while it is locked", async () => {
  await nativeSecureStorage.setItem("token", "secret");

  expect(setItemAsync).toHaveBeenCalledWith("token", "secret", {
    keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

it("reads the value of a key", async () => {
  jest.mocked(getItemAsync).mockImplementation(async (key) => (key === "token" ? "secret" : null));

  expect(await nativeSecureStorage.getItem("token")).toBe("secret");
});

it("deletes the value of a key", async () => {
  await nativeSecureStorage.removeItem("token");

  expect(deleteItemAsync).toHaveBeenCalledWith("token", expect.anything());
});
