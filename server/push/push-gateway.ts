import type { Device, PushData } from "@/shared/schemas/push";

export interface PushToken {
  value: string;
  platform: Device["platform"];
  sessionId: string;
}

export interface PushMessage {
  title: string;
  body: string;
  data: PushData;
}

export interface PushGateway {
  register(userId: string, token: PushToken): Promise<void>;
  /** Rejects unless at least one of the user's devices accepts the message. */
  send(userId: string, title: string, body: string, data: PushData): Promise<void>;
}

/** No relay is configured, or the user has no registered device. Unlike a failed send, this is not a fault. */
export class PushUnavailableError extends Error {}
