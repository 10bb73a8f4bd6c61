import { z } from "zod";

export const LIVE_UPDATES_PATH = "/events";
export const HEARTBEAT_INTERVAL_MS = 25_000;

/** The only message that the app sends. */
export const liveAuthenticationSchema = z.object({ token: z.string() });

/** The names are the app's cache tags. */
export const liveResourceSchema = z.enum([
  "Account",
  "Business",
  "Client",
  "Hours",
  "Inbox",
  "SavedBusiness",
  "Schedule",
  "Service",
  "Staff",
]);

export const liveMessageSchema = z.discriminatedUnion("type", [
  /** The token was accepted. Every later change is announced. */
  z.object({ type: z.literal("ready") }),
  z.object({ type: z.literal("refetch"), resources: z.array(liveResourceSchema) }),
  /** The WebSocket API hides ping frames, so the app needs a message to detect a dead connection. */
  z.object({ type: z.literal("heartbeat") }),
]);

export type LiveResource = z.infer<typeof liveResourceSchema>;
export type LiveMessage = z.infer<typeof liveMessageSchema>;
