import type { Pool } from "pg";
import { createDatabase } from "@/server/db/database";
import { PushUnavailableError, type PushGateway, type PushMessage } from "@/server/push/push-gateway";
import { listPushTokens, storePushToken } from "@/server/push/push-tokens";

export interface RecordedPush extends PushMessage {
  userId: string;
}

export interface FakePushGateway extends PushGateway {
  /** Returns the sent messages, oldest first: all of them, or those sent to `userId`. */
  listPushes(userId?: string): RecordedPush[];
  setFailing(isFailing: boolean): void;
}

/** Stores tokens as the production gateway does, and records messages in memory instead of sending them. */
export function createFakePushGateway(pool: Pool): FakePushGateway {
  const db = createDatabase(pool);
  const pushes: RecordedPush[] = [];
  let shouldFail = false;

  return {
    register: (userId, token) => storePushToken(pool, userId, token),

    async send(userId, title, body, data) {
      if (shouldFail) throw new Error("fake push gateway is set to fail");
      if ((await listPushTokens(db, userId)).length === 0)
        throw new PushUnavailableError(`user ${userId} has no push token`);
      pushes.push({ userId, title, body, data });
    },

    listPushes: (userId) => pushes.filter((push) => userId === undefined || push.userId === userId),

    setFailing(isFailing) {
      shouldFail = isFailing;
    },
  };
}
