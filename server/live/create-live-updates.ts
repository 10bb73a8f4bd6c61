import type { Server as HttpServer } from "node:http";
import { secondsInMinute } from "date-fns/constants";
import { RateLimiterMemory } from "rate-limiter-flexible";
import { WebSocketServer } from "ws";
import type { ServerContext } from "@/server/context";
import { getAddressKey } from "@/server/http/get-address-key";
import { LIVE_UPDATES_PATH } from "@/shared/schemas/live";
import { acceptSocket } from "./accept-socket";
import { createBroadcaster } from "./broadcaster";
import { createChangeListener } from "./change-listener";
import { getIpAddress } from "./get-ip-address";
import { DEFAULT_SOCKET_LIMITS } from "./limits";

const RATE_LIMITED_RESPONSE = `HTTP/1.1 429 Too Many Requests\r\nRetry-After: ${secondsInMinute}\r\nConnection: close\r\n\r\n`;

interface LiveUpdates {
  start(): Promise<void>;
  /** Drops every socket without a closing handshake, which an unreachable phone would delay. */
  stop(): Promise<void>;
}

/** Serves the WebSocket on which apps learn what to refetch after a write in any server process. */
export function createLiveUpdates(
  context: ServerContext,
  httpServer: HttpServer,
  limits = DEFAULT_SOCKET_LIMITS,
): LiveUpdates {
  const broadcaster = createBroadcaster(context);
  const listener = createChangeListener(context, {
    onChange: broadcaster.announceChange,
    onReconnect: broadcaster.announceMissedChanges,
  });
  const rateLimiter = new RateLimiterMemory({ points: context.rateLimits.requestsPerMin, duration: secondsInMinute });
  const socketServer = new WebSocketServer({
    noServer: true,
    path: LIVE_UPDATES_PATH,
    maxPayload: limits.maxMessageBytes,
  });

  httpServer.on("upgrade", (request, stream, head) => {
    stream.on("error", (error) => context.logger.debug({ error }, "upgrade connection failed"));
    const ipAddress = getIpAddress(request, context.config.trustedProxyCount);
    rateLimiter.consume(getAddressKey(ipAddress)).then(
      () =>
        socketServer.handleUpgrade(request, stream, head, (socket) =>
          acceptSocket(context, socket, broadcaster, limits),
        ),
      () => stream.end(RATE_LIMITED_RESPONSE, () => stream.destroy()),
    );
  });

  return {
    start: listener.start,
    async stop() {
      socketServer.close();
      for (const socket of socketServer.clients) socket.terminate();
      await listener.stop();
      await broadcaster.waitUntilIdle();
    },
  };
}
