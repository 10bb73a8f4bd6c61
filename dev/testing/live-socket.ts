import { on, once } from "node:events";
import { onTestFinished } from "vitest";
import { WebSocket, type ClientOptions } from "ws";
import { LIVE_UPDATES_PATH, type LiveMessage } from "@/shared/schemas/live";
import type { TestUser } from "./fixtures";

interface LiveSocket {
  socket: WebSocket;
  /** Resolves to the next unread message, or to undefined once the socket has closed. */
  readMessage(): Promise<LiveMessage | undefined>;
  closeCode: Promise<number>;
}

/** Opens `/events` without sending a token. The socket closes when the calling Vitest test ends. */
export async function openLiveSocket(serverUrl: string, options?: ClientOptions): Promise<LiveSocket> {
  const socket = new WebSocket(serverUrl + LIVE_UPDATES_PATH, options);
  const messages = on(socket, "message", { close: ["close"] });
  const closeCode = new Promise<number>((resolve) => socket.once("close", resolve));
  onTestFinished(() => socket.terminate());
  await once(socket, "open");
  return {
    socket,
    closeCode,
    async readMessage() {
      const { done, value } = await messages.next();
      return done ? undefined : JSON.parse(String(value[0]));
    },
  };
}

/** Opens `/events` as `user` and waits until the server has accepted or closed the socket. */
export async function openUserSocket(serverUrl: string, user: TestUser, options?: ClientOptions): Promise<LiveSocket> {
  const liveSocket = await openLiveSocket(serverUrl, options);
  liveSocket.socket.send(JSON.stringify({ token: user.session.token }));
  await liveSocket.readMessage();
  return liveSocket;
}
