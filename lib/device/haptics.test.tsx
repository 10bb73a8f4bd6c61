import { performAndroidHapticsAsync, selectionAsync } from "expo-haptics";
import { Platform } from "react-native";
import { playSelectionHaptic } from "./haptics";

jest.mock("expo-haptics");

afterEach(() => jest.restoreAllMocks());

it("plays the system's touch feedback on Android", () => {
  jest.replaceProperty(Platform, "OS", "android");

  playSelectionHaptic();

  expect(performAndroidHapticsAsync).toHaveBeenCalledWith("clock-tick");
});

it("plays the selection feedback on iOS", () => {
  jest.replaceProperty(Platform, "OS", "ios");

  playSelectionHaptic();

  expect(selectionAsync).toHaveBeenCalledWith();
});
