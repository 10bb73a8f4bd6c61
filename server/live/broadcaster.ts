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

function getChangedId(change: Change): string {
  return "userId" in change ? change.userId : change.businessId;
}

function isAffected({ userId, memberBusinessIds, clientBusinessIds }: Subscription, changedIds: Set<string>): boolean {
  return [userId, ...memberBusinessIds, ...clientBusinessIds].some((id) => changedIds.has(id));
}

/**
 * Tells this process's sockets what to refetch. It first reloads the subscriptions that a batch of changes affects, so
 * an ended session or a removed staff member learns nothing more.
 */
export function createBroadcaster({ db, logger }: ServerContext): Broadcaster {
  const subscriptionBySocket = new Map<WebSocket, Subscription>();
  const queuedChanges: Change[] = [];
  let draining: Promise<void> | undefined;

  async function deliverChanges(changes: Change[]): Promise<void> {
    const changedIds = new Set(changes.map(getChangedId));
    const recipients = [...subscriptionBySocket].filter(([, subscription]) => isAffected(subscription, changedIds));
    if (recipients.length === 0) return;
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

  function announceChange(change: Change): void {
    if (subscriptionBySocket.size === 0) return;
    queuedChanges.push(change);
    draining ??= drainQueue();
  }

  return {
    addSocket(socket, subscription) {
      subscriptionBySocket.set(socket, subscription);
      socket.once("close", () => subscriptionBySocket.delete(socket));
      // A change can have arrived while `subscription` was loading.
      announceChange({ scope: "subscription", userId: subscription.userId });
    },

    countSockets(userId) {
      return [...subscriptionBySocket.values()].filter((subscription) => subscription.userId === userId).length;
    },

    announceChange,

    announceMissedChanges() {
      for (const [socket, { userId }] of subscriptionBySocket) {
        sendMessage(socket, { type: "refetch", resources: liveResourceSchema.options });
        announceChange({ scope: "subscription", userId });
      }
    },

    async waitUntilIdle() {
      await draining;
    },
  };
}
