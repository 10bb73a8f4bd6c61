import { act } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";
import { State } from "react-native-gesture-handler";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";

interface ActivePan {
  /** `translation` is measured from where the pan started. */
  moveBy(translation: { x?: number; y?: number }): Promise<void>;
  release(): Promise<void>;
}

/** Activates a pan gesture and leaves the finger down, which the library's `fireGestureHandler` cannot do. */
export async function startPan(testId: string): Promise<ActivePan> {
  const { handlerTag } = getByGestureTestId(testId);
  let event = { handlerTag, x: 10, y: 10, translationX: 0, translationY: 0, velocityX: 0 };

  function emitEvent(name: string, states: { state: State; oldState?: State }): Promise<void> {
    return act(async () => DeviceEventEmitter.emit(name, { ...event, ...states }));
  }

  await emitEvent("onGestureHandlerStateChange", { oldState: State.BEGAN, state: State.ACTIVE });
  return {
    moveBy({ x = 0, y = 0 }) {
      event = { ...event, translationX: x, translationY: y };
      return emitEvent("onGestureHandlerEvent", { state: State.ACTIVE });
    },
    release: () => emitEvent("onGestureHandlerStateChange", { oldState: State.ACTIVE, state: State.END }),
  };
}
