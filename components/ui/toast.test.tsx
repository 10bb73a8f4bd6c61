import { act, render, screen } from "@testing-library/react-native";
import { Dimensions, Platform } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import { showToast, ToastHost } from "./toast";

/** The height that the library assumes until the first layout, which Jest lacks. */
const TOAST_HEIGHT = 50;

jest.useFakeTimers();

it.each([
  { top: 20, bottom: 0 },
  { top: 59, bottom: 34 },
  { top: 24, bottom: 48 },
])("positions a toast above the tab bar with safe area insets %j", async (insets) => {
  render(
    <SafeAreaInsetsContext value={{ ...insets, left: 0, right: 0 }}>
      <ToastHost />
    </SafeAreaInsetsContext>,
  );

  await act(async () => showToast({ message: "Saved." }));
  act(() => jest.advanceTimersByTime(1000));

  const [{ translateY }] = screen.getByTestId("toast-pressable").props.jestAnimatedStyle.value.transform;
  const toastBottomY = screen.root.props.style.top + translateY + TOAST_HEIGHT;
  const safeAreaBottomY = Dimensions.get("window").height - insets.bottom;
  expect(safeAreaBottomY - toastBottomY).toBe(Platform.select({ ios: 64, android: 72 }));
});

it("hides an expired toast from screen readers while it is still mounted", async () => {
  render(<ToastHost />);
  await act(async () => showToast({ message: "Saved." }));

  act(() => jest.advanceTimersByTime(3000));

  expect(screen.getByText("Saved.", { includeHiddenElements: true })).toBeOnTheScreen();
  expect(screen.queryByRole("alert")).toBeNull();
});
