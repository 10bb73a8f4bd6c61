import { act, render, screen, within } from "@testing-library/react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import { showToast, ToastHost } from "./toast";

jest.useFakeTimers();

const UNDO_ACTION = { label: "Undo", onPress: () => undefined };

async function renderToast(content: Parameters<typeof showToast>[0]) {
  render(
    <SafeAreaInsetsContext value={{ top: 59, bottom: 34, left: 0, right: 0 }}>
      <ToastHost />
    </SafeAreaInsetsContext>,
  );
  await act(async () => showToast(content));
}

it("positions a toast above the tab bar and the bottom inset", async () => {
  await renderToast({ message: "Saved." });

  expect(screen.root).toHaveStyle({ bottom: 118 });
});

it("exposes the action to screen readers as an element of its own", async () => {
  await renderToast({ message: "Moved.", action: UNDO_ACTION });

  const accessibleElements = screen.root.findAll(({ type, props }) => type === "View" && props.accessible);

  expect(accessibleElements.map(({ props }) => props.role)).toEqual(["alert", "button"]);
  expect(within(screen.getByRole("alert")).queryByRole("button")).toBeNull();
});

it("keeps an action available for ten seconds", async () => {
  await renderToast({ message: "Moved.", action: UNDO_ACTION });

  act(() => jest.advanceTimersByTime(9900));

  expect(screen.getByRole("button", { name: "Undo" })).toBeOnTheScreen();
});

it("hides an expired toast from screen readers while it is still mounted", async () => {
  await renderToast({ message: "Saved." });

  act(() => jest.advanceTimersByTime(3000));

  expect(screen.getByText("Saved.", { includeHiddenElements: true })).toBeOnTheScreen();
  expect(screen.queryByRole("alert")).toBeNull();
});
