import type { WebSocket } from "ws";
import type { LiveMessage } from "@/shared/schemas/live";

/** The codes from 4000 are 4000 plus the HTTP status with the same meaning. */
const CLOSE_CODES = {
  unexpected_message: 1008,
  unavailable: 1013,
  unauthorized: 4401,
  authentication_timeout: 4408,
  too_many_connections: 4429,
};

export function closeSocket(socket: WebSocket, reason: keyof typeof CLOSE_CODES): void {
  socket.close(CLOSE_CODES[reason], reason);
}

export function sendMessage(socket: WebSocket, message: LiveMessage): void {
  socket.send(JSON.stringify(message));
}

/** Pings `socket` every `intervalMs`, and terminates it if the previous ping has no answer. */
export function startHeartbeat(socket: WebSocket, intervalMs: number): void {
  let isAwaitingPong = false;
  const timer = setInterval(() => {
    if (isAwaitingPong) return socket.terminate();
    isAwaitingPong = true;
    socket.ping();
    sendMessage(socket, { type: "heartbeat" });
  }, intervalMs);

  socket.on("pong", () => {
    isAwaitingPong = false;
  });
  socket.once("close", () => clearInterval(timer));
}
