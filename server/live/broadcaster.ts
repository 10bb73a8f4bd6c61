import { setTimeout as sleep } from "node:timers/promises";
import type { WebSocket } from "ws";
import type { ServerContext } from "@/server/context";
import { liveResourceSchema } from "@/shared/schemas/live";
import type { Change } from "./changes";
import { listStaleResources } from "./list-stale-resources";
import { closeSocket, sendMessage } from "./socket";
import { loadSubscriptions, type Subscription } from "./subscriptions";

/** The changes that arrive during this interval form the next batch, which bounds the query rate under load. */
const BATCH_INTERVAL_MS = 50;

export interface Broadcaster {
  /** Announces changes on `socket` until it closes. */
  addSocket(socket: WebSocket, subscription: Subscription): void;
  countSockets(userId: string): number;
  announceChange(change: Change): void;
  /** Tells every socket to refetch everything. */
  announceMissedChanges(): void;
  waitUntilIdle(): Promise<void>;
}

/**
 * Tells this process's sockets what to refetch. It reloads their subscriptions for each batch of changes, so the code
 * that ends a session, removes a staff member or saves a business does not have to report that.
 */
export function createBroadcaster({ db, logger }: ServerContext): Broadcaster {
  const subscriptionBySocket = new Map<WebSocket, Subscription>();
  const queuedChanges: Change[] = [];
  let draining: Promise<void> | undefined;

  async function deliverChanges(changes: Change[]): Promise<void> {
    const recipients = [...subscriptionBySocket];
    const sessionIds = recipients.map(([, { sessionId }]) => sessionId);
    const currentSubscriptions = await loadSubscriptions(db, sessionIds);

    for (const [socket, previous] of recipients) {
      const current = currentSubscriptions.get(previous.sessionId);
      if (!current) {
        closeSocket(socket, "unauthorized");
      } else if (socket.readyState === socket.OPEN) {
        subscriptionBySocket.set(socket, current);
        const resources = listStaleResources(changes, previous, current);
        if (resources.length > 0) sendMessage(socket, { type: "refetch", resources });
      }
    }
  }

  /** An app refetches when it reconnects, so closing its socket recovers the undelivered changes. */
  function handleDeliveryFailure(error: unknown): void {
    logger.warn({ error }, "live update delivery failed");
    for (const socket of subscriptionBySocket.keys()) closeSocket(socket, "unavailable");
  }

  async function drainQueue(): Promise<void> {
    while (queuedChanges.length > 0) {
      await deliverChanges(queuedChanges.splice(0)).catch(handleDeliveryFailure);
      await sleep(BATCH_INTERVAL_MS);
    }
    draining = undefined;
  }

  return {
    addSocket(socket, subscription) {
      subscriptionBySocket.set(socket, subscription);
      socket.once("close", () => subscriptionBySocket.delete(socket));
    },

    countSockets(userId) {
      return [...subscriptionBySocket.values()].filter((subscription) => subscription.userId === userId).length;
    },

    announceChange(change) {
      if (subscriptionBySocket.size === 0) return;
      queuedChanges.push(change);
      draining ??= drainQueue();
    },

    announceMissedChanges() {
      const resources = liveResourceSchema.options;
      for (const socket of subscriptionBySocket.keys()) sendMessage(socket, { type: "refetch", resources });
    },

    async waitUntilIdle() {
      await draining;
    },
  };
}
