import { parseJson } from "@/shared/input/parse-json";
import {
  HEARTBEAT_INTERVAL_MS,
  LIVE_UPDATES_PATH,
  liveMessageSchema,
  liveResourceSchema,
  type LiveResource,
} from "@/shared/schemas/live";

const READY_TIMEOUT_MS = 10_000;
const IDLE_TIMEOUT_MS = HEARTBEAT_INTERVAL_MS + 10_000;
const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/** What is likely to change in the moment between a screen's own request and the first connection. */
const VOLATILE_RESOURCES: LiveResource[] = ["Inbox", "Schedule"];

interface LiveConnectionOptions {
  apiBaseUrl: string;
  token: string;
  onStale(resources: LiveResource[]): void;
  /** Called each time the socket closes, times out or fails to connect. */
  onDrop(): void;
}

/** Doubles with each failure. The jitter spreads out the apps that lost the same server. */
function getRetryDelayMs(failureCount: number): number {
  const maxDelayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return maxDelayMs * (0.5 + Math.random() / 2);
}

/** Keeps a WebSocket to the server open, reconnecting after each drop, until the returned function is called. */
export function openLiveConnection({ apiBaseUrl, token, onStale, onDrop }: LiveConnectionOptions): () => void {
  let socket: WebSocket;
  /** The timeout of the open socket, or the delay before the next attempt. */
  let timer: ReturnType<typeof setTimeout>;
  let failureCount = 0;

  function restartTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function openSocket(): void {
    socket = new WebSocket(apiBaseUrl.replace(/^http/, "ws").replace(/\/$/, "") + LIVE_UPDATES_PATH);
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = (event) => handleMessage(event.data);
    socket.onclose = handleDrop;
    restartTimer(handleDrop, READY_TIMEOUT_MS);
  }

  function closeSocket(): void {
    clearTimeout(timer);
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
    // On Android, `close` has no effect during the handshake. The server closes a socket that sends no token.
    socket.onopen = null;
  }

  function handleMessage(text: string): void {
    restartTimer(handleDrop, IDLE_TIMEOUT_MS);
    const message = parseJson(text, liveMessageSchema);
    if (message?.type === "refetch") onStale(message.resources);
    if (message?.type === "ready") {
      onStale(failureCount > 0 ? liveResourceSchema.options : VOLATILE_RESOURCES);
      failureCount = 0;
    }
  }

  function handleDrop(): void {
    closeSocket();
    failureCount += 1;
    restartTimer(openSocket, getRetryDelayMs(failureCount));
    onDrop();
  }

  openSocket();
  return closeSocket;
}
