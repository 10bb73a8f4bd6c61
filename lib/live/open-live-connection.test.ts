import { afterEach, beforeEach, expect, it, vi } from "vitest";
import { liveResourceSchema } from "@/shared/schemas/live";
import { openLiveConnection } from "./open-live-connection";

let sockets;

class FakeWebSocket {
  send = vi.fn();
  close = vi.fn();

  constructor(readonly url: string) {
    sockets.push(this);
  }

  receiveMessage(message) {
    this.onmessage({ data: JSON.stringify(message) });
  }
}

function openConnection() {
  const handlers = { onStale: vi.fn(), onDrop: vi.fn() };
  const closeConnection = openLiveConnection({ apiBaseUrl: "https://dayleaf.example", token: "abc", ...handlers });
  return { ...handlers, closeConnection };
}

beforeEach(() => {
  sockets = [];
  vi.useFakeTimers();
  vi.stubGlobal("WebSocket", FakeWebSocket);
  vi.spyOn(Math, "random").mockReturnValue(1);
});

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllGlobals();
  vi.restoreAllMocks();
});

it("sends the token in the first message and not in the URL", () => {
  openConnection();

  sockets[0].onopen();

  expect(sockets[0].url).toBe("wss://dayleaf.example/events");
  expect(sockets[0].send.mock.calls).toEqual([['{"token":"abc"}']]);
});

it("reports the resources that the server names", () => {
  const { onStale } = openConnection();

  sockets[0].receiveMessage({ type: "refetch", resources: ["Staff"] });

  expect(onStale.mock.calls).toEqual([[["Staff"]]]);
});

it("ignores a message of an unknown type", () => {
  const { onStale } = openConnection();

  sockets[0].receiveMessage({ type: "unknown" });

  expect(onStale).not.toHaveBeenCalled();
});

it("reports the inbox and the schedule after the first connection", () => {
  const { onStale } = openConnection();

  sockets[0].receiveMessage({ type: "ready" });

  expect(onStale.mock.calls).toEqual([[["Inbox", "Schedule"]]]);
});

it("reports every resource after reconnecting", () => {
  const { onStale } = openConnection();
  sockets[0].onclose();
  vi.advanceTimersToNextTimer();

  sockets[1].receiveMessage({ type: "ready" });

  expect(onStale.mock.calls).toEqual([[liveResourceSchema.options]]);
});

it("doubles the retry delay up to 30 s", () => {
  openConnection();

  const delaysSec = Array.from({ length: 7 }, () => {
    const droppedAtMs = Date.now();
    sockets.at(-1).onclose();
    vi.advanceTimersToNextTimer();
    return (Date.now() - droppedAtMs) / 1000;
  });

  expect(delaysSec).toEqual([1, 2, 4, 8, 16, 30, 30]);
});

it("drops a socket that is not ready within 10 s", () => {
  const { onDrop } = openConnection();

  vi.advanceTimersByTime(10_000);

  expect(onDrop).toHaveBeenCalledOnce();
});

it("drops a socket that misses a heartbeat", () => {
  const { onDrop } = openConnection();
  sockets[0].receiveMessage({ type: "ready" });

  vi.advanceTimersByTime(35_000);

  expect(onDrop).toHaveBeenCalledOnce();
});

it("keeps a socket that receives heartbeats", () => {
  const { onDrop } = openConnection();
  sockets[0].receiveMessage({ type: "ready" });

  vi.advanceTimersByTime(25_000);
  sockets[0].receiveMessage({ type: "heartbeat" });
  vi.advanceTimersByTime(25_000);

  expect(onDrop).not.toHaveBeenCalled();
});

it("does not reconnect once it is closed", () => {
  const { closeConnection } = openConnection();
  sockets[0].onclose();

  closeConnection();

  expect(vi.getTimerCount()).toBe(0);
});
