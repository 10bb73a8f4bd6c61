import { jest } from "@jest/globals";
import { act } from "@testing-library/react-native";
import { AppState, type AppStateStatus } from "react-native";

/** Moves the app of a screen test to the background or the foreground. */
export function setAppState(status: AppStateStatus): void {
  AppState.currentState = status;
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  act(() => {
    for (const [eventName, listener] of calls) if (eventName === "change") listener(status);
  });
}
