import axios from "axios";
import { eq } from "drizzle-orm";
import type { Pool } from "pg";
import { z } from "zod";
import { sessions } from "@/drizzle/schema";
import { createDatabase, type Database } from "@/server/db/database";
import { listUnreadCounts } from "@/server/inbox/list-unread-counts";
import { sumUnreadCounts } from "@/shared/schemas/inbox";
import { buildAndroidNotification, buildIosNotification, type RelayNotification } from "./build-relay-notification";
import { PushUnavailableError, type PushGateway } from "./push-gateway";
import { listPushTokens, storePushToken } from "./push-tokens";

const RELAY_TIMEOUT_MS = 5000;

/** The errors of APNs and FCM for a token that will never work again. */
const EXPIRED_TOKEN_PATTERN = /Unregistered|ExpiredToken|NotRegistered|Requested entity was not found/i;

/**
 * gorush answers 200 even if a push fails. It lists the failure in `logs`, but only with `core.sync` enabled and its
 * local queue. It drops a push for a disabled platform, which shows only as a `counts` of 0.
 */
const relayResponseSchema = z.object({
  counts: z.int().optional(),
  logs: z.array(z.object({ type: z.string(), error: z.string().default("") })).nullish(),
});

interface RelayOptions {
  /** The base URL of gorush. Without it every send rejects. */
  relayUrl?: string;
  appId: string;
}

class PushRejectedError extends Error {
  constructor(readonly code: string) {
    super(`push relay did not deliver: ${code}`);
  }
}

async function countUnreadItems(db: Database, userId: string): Promise<number> {
  return sumUnreadCounts(await listUnreadCounts(db, userId));
}

/** Returns the reason why `notification` was not delivered, or undefined if it was. */
async function postNotification(relayUrl: string, notification: RelayNotification): Promise<string | undefined> {
  const response = await axios.post(
    "/api/push",
    { notifications: [notification] },
    { baseURL: relayUrl, timeout: RELAY_TIMEOUT_MS },
  );
  const { counts, logs } = relayResponseSchema.parse(response.data);
  return counts === 0 ? "PlatformDisabled" : logs?.find(({ type }) => type === "failed-push")?.error;
}

export function createRelayPushGateway(pool: Pool, { relayUrl, appId }: RelayOptions): PushGateway {
  const db = createDatabase(pool);
  return {
    register: (userId, token) => storePushToken(pool, userId, token),

    async send(userId, title, body, data) {
      if (!relayUrl) throw new PushUnavailableError("PUSH_RELAY_URL is not set");
      const tokens = await listPushTokens(db, userId);
      if (tokens.length === 0) throw new PushUnavailableError(`user ${userId} has no push token`);

      const message = { title, body, data };
      // One request per device, because gorush masks the tokens in its failure logs.
      const deliveries = tokens.map(async ({ value: token, platform }) => {
        const notification =
          platform === "ios"
            ? buildIosNotification(token, message, { appId, badgeCount: await countUnreadItems(db, userId) })
            : buildAndroidNotification(token, message);
        const failureReason = await postNotification(relayUrl, notification);
        if (failureReason === undefined) return;
        if (EXPIRED_TOKEN_PATTERN.test(failureReason)) {
          await db.update(sessions).set({ pushToken: null }).where(eq(sessions.pushToken, token));
        }
        throw new PushRejectedError(failureReason);
      });

      const failures = (await Promise.allSettled(deliveries)).filter((result) => result.status === "rejected");
      if (failures.length === tokens.length) throw failures[0]?.reason;
    },
  };
}
