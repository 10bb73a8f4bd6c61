export interface PushToken {
  value: string;
  platform: "ios" | "android";
  sessionId: string;
}

export interface PushGateway {
  register(userId: string, token: PushToken): Promise<void>;
  /** Rejects unless at least one of the user's devices accepts the message. */
  send(userId: string, title: string, body: string, data: Record<string, unknown>): Promise<void>;
}
