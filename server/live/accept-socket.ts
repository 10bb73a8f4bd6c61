import type { WebSocket } from "ws";
import { verifySessionToken } from "@/server/auth/session-token";
import type { ServerContext } from "@/server/context";
import { UnauthorizedError } from "@/server/http/errors";
import { parseJson } from "@/shared/input/parse-json";
import { liveAuthenticationSchema } from "@/shared/schemas/live";
import type { Broadcaster } from "./broadcaster";
import type { SocketLimits } from "./limits";
import { closeSocket, sendMessage, startHeartbeat } from "./socket";
import { loadSubscriptions, type Subscription } from "./subscriptions";

async function authenticateMessage({ db, config, clock }: ServerContext, text: string): Promise<Subscription> {
  const message = parseJson(text, liveAuthenticationSchema);
  if (!message) throw new UnauthorizedError("first message has no token");
  const { sessionId } = await verifySessionToken(message.token, config.authSecret, clock.getNow());
  const subscription = (await loadSubscriptions(db, [sessionId])).get(sessionId);
  if (!subscription) throw new UnauthorizedError(`session ${sessionId} has ended`);
  return subscription;
}

/** Adds `socket` to `broadcaster` once it has sent a valid token. A socket may send no other message. */
export function acceptSocket(
  context: ServerContext,
  socket: WebSocket,
  broadcaster: Broadcaster,
  limits: SocketLimits,
): void {
  const timer = setTimeout(() => closeSocket(socket, "authentication_timeout"), limits.authenticationTimeoutMs);

  function subscribeSocket(subscription: Subscription): void {
    if (socket.readyState !== socket.OPEN) return;
    if (broadcaster.countSockets(subscription.userId) >= limits.maxSocketsPerUser) {
      return closeSocket(socket, "too_many_connections");
    }
    broadcaster.addSocket(socket, subscription);
    startHeartbeat(socket, limits.heartbeatIntervalMs);
    sendMessage(socket, { type: "ready" });
  }

  function rejectSocket(error: unknown): void {
    if (error instanceof UnauthorizedError) return closeSocket(socket, "unauthorized");
    context.logger.warn({ error }, "socket authentication failed");
    closeSocket(socket, "unavailable");
  }

  socket.once("message", (data) => {
    clearTimeout(timer);
    socket.once("message", () => closeSocket(socket, "unexpected_message"));
    authenticateMessage(context, data.toString()).then(subscribeSocket, rejectSocket);
  });
  socket.once("close", () => clearTimeout(timer));
  // `ws` closes the socket after a protocol error. Without a listener, the error is an uncaught exception.
  socket.on("error", (error) => context.logger.debug({ error }, "socket protocol error"));
}
