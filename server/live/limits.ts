import { HEARTBEAT_INTERVAL_MS } from "@/shared/schemas/live";

export const DEFAULT_SOCKET_LIMITS = {
  authenticationTimeoutMs: 5000,
  heartbeatIntervalMs: HEARTBEAT_INTERVAL_MS,
  maxMessageBytes: 2048,
  /** Counted in each server process. */
  maxSocketsPerUser: 10,
};

export type SocketLimits = typeof DEFAULT_SOCKET_LIMITS;
