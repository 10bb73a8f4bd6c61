import { waitFor } from "@testing-library/react-native";
import { WebSocket as NodeWebSocket } from "ws";

let readySocket: NodeWebSocket | undefined;

/** Stays in the connecting state, so that a screen changes only through what its test does. */
class IdleWebSocket {
  close(): void {}
}

/** A phone's WebSocket reports a failure by closing. That of `ws` also throws, unless it has an error listener. */
class PhoneWebSocket extends NodeWebSocket {
  constructor(url: string) {
    super(url);
    this.on("error", () => this.terminate());
    this.once("message", () => (readySocket = this));
  }
}

export function disableLiveUpdates(): void {
  Object.assign(globalThis, { WebSocket: IdleWebSocket });
}

/** Connects the app of the current screen test to the server's live updates. Call it before `renderApp`. */
export function enableLiveUpdates(): void {
  readySocket = undefined;
  Object.assign(globalThis, { WebSocket: PhoneWebSocket });
}

/** Returns the app's socket once the server has accepted it, so that the app hears of every later change. */
export function waitForLiveConnection(): Promise<NodeWebSocket> {
  return waitFor(() => {
    if (!readySocket) throw new Error("the live connection has not received its ready message");
    return readySocket;
  });
}
