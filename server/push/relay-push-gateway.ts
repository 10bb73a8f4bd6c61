import axios from "axios";
import type { Database } from "@/server/db/database";
import type { PushGateway } from "./push-gateway";
import { listPushTokens, storePushToken } from "./push-tokens";

const RELAY_TIMEOUT_MS = 5000;
const RELAY_PLATFORM_CODES = { ios: 1, android: 2 };

export function createRelayPushGateway(db: Database, relayUrl: string | undefined): PushGateway {
  return {
    register: (userId, token) => storePushToken(db, userId, token),

    async send(userId, title, body, data) {
      if (!relayUrl) throw new Error("PUSH_RELAY_URL is not set");
      const tokens = await listPushTokens(db, userId);
      if (tokens.length === 0) throw new Error(`user ${userId} has no push token`);
      const notifications = tokens.map(({ value, platform }) => ({
        tokens: [value],
        platform: RELAY_PLATFORM_CODES[platform],
        title,
        message: body,
        data,
      }));
      await axios.post("/api/push", { notifications }, { baseURL: relayUrl, timeout: RELAY_TIMEOUT_MS });
    },
  };
}
