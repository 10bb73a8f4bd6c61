import { useIsFocused } from "@react-navigation/native";
import { renderHook } from "@testing-library/react-native";
import { DeviceEventEmitter, Platform } from "react-native";
import { useAndroidBack } from "./use-android-back";

jest.mock("@react-navigation/native", () => ({ useIsFocused: jest.fn() }));
jest.mock("react-native/Libraries/Utilities/BackHandler", () =>
  jest.requireActual("react-native/Libraries/Utilities/BackHandler.android"),
);

const closeOverlay = jest.fn();

beforeEach(() => {
  closeOverlay.mockClear();
  jest.replaceProperty(Platform, "OS", "android");
  jest.mocked(useIsFocused).mockReturnValue(true);
});

function renderOverlay(name: string) {
  return renderHook(() => useAndroidBack(true, () => closeOverlay(name)));
}

it("closes the dialog above a sheet, even after the sheet has rendered again", () => {
  const sheet = renderOverlay("sheet");
  renderOverlay("dialog");
  sheet.rerender({});

  DeviceEventEmitter.emit("hardwareBackPress");

  expect(closeOverlay.mock.calls).toEqual([["dialog"]]);
});

it("ignores the press while another screen is focused", () => {
  jest.mocked(useIsFocused).mockReturnValue(false);
  renderOverlay("dialog");

  DeviceEventEmitter.emit("hardwareBackPress");

  expect(closeOverlay).not.toHaveBeenCalled();
});
