import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { THEMES } from "@/constants/theme";
import { nativeDateTimePicker, type PickerProps } from "./date-time-picker";

// Only Android's native modules are mocked, so the library's JavaScript validates and converts the props.
const mockOpenDialog = jest.fn();
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker", () => ({
  open: (options: unknown) => mockOpenDialog(options),
}));
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker", () => ({
  open: (options: unknown) => mockOpenDialog(options),
}));
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker", () => ({}));
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker", () => ({}));

/** Opens the platform's picker. Returns what the native side received, and a function that answers as it would. */
function openPicker(mode: PickerProps["mode"], value: string) {
  const onChange = jest.fn();
  if (nativeDateTimePicker.presentation === "inline") {
    render(<nativeDateTimePicker.InlinePicker mode={mode} value={value} onChange={onChange} theme={THEMES.light} />);
    const { date, timeZoneName } = screen.root.props;
    return {
      onChange,
      nativeProps: { instant: new Date(date).toISOString(), timeZoneName },
      selectInstant: (instant: string) =>
        fireEvent(screen.root, "change", { nativeEvent: { timestamp: Date.parse(instant) } }),
    };
  }

  let resolveDialog: (result: unknown) => void;
  mockOpenDialog.mockReturnValue(new Promise((resolve) => (resolveDialog = resolve)));
  nativeDateTimePicker.openDialog({ mode, value, onChange });
  const [options] = mockOpenDialog.mock.lastCall;
  return {
    onChange,
    nativeProps: { instant: new Date(options.value).toISOString(), timeZoneName: options.timeZoneName },
    selectInstant: (instant: string) => resolveDialog({ action: `${mode}SetAction`, timestamp: Date.parse(instant) }),
  };
}

it.each([
  ["date", "2027-03-28", "2027-03-28T12:00:00.000Z"],
  ["time", "02:30", "2000-01-01T02:30:00.000Z"],
] as const)("shows the %s %s in UTC, whatever the phone's zone", (mode, value, expectedInstant) => {
  const { nativeProps } = openPicker(mode, value);

  expect(nativeProps).toEqual({ instant: expectedInstant, timeZoneName: "UTC" });
});

it.each([
  ["date", "2027-03-28", "2027-10-31T12:00:00Z", "2027-10-31"],
  ["time", "09:00", "2000-01-01T23:55:00Z", "23:55"],
] as const)("reports the selected %s as a wall-clock value", async (mode, value, selectedInstant, expectedValue) => {
  const { onChange, selectInstant } = openPicker(mode, value);

  selectInstant(selectedInstant);

  await waitFor(() => expect(onChange).toHaveBeenCalledWith(expectedValue));
});
