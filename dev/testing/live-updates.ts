import { WebSocket as NodeWebSocket } from "ws";

/** Stays in the connecting state, so that a screen changes only through what its test does. */
class IdleWebSocket {
  close(): void {}
}

/** A phone's WebSocket reports a failure by closing. That of `ws` also throws, unless it has an error listener. */
class PhoneWebSocket extends NodeWebSocket {
  constructor(url: string) {
    super(url);
    this.on("error", () => this.terminate());
  }
}

export function disableLiveUpdates(): void {
  Object.assign(globalThis, { WebSocket: IdleWebSocket });
}

/** Connects the app of the current screen test to the server's live updates. Call it before `renderApp`. */
export function enableLiveUpdates(): void {
  Object.assign(globalThis, { WebSocket: PhoneWebSocket });
}
