import type { BookingRow, inboxItems } from "@/drizzle/schema";
import type { MessageJob } from "@/server/jobs/job-payloads";
import { bookingEventTypeSchema, type BookingEventType } from "@/shared/schemas/booking";
import { isMove } from "./is-move";
import type { ClientRecipient, TeamRecipient } from "./recipients";

export interface RecordedChange {
  eventId: string;
  before: BookingRow | null;
  after: BookingRow;
}

interface BookingAction {
  businessId: string;
  actorId: string;
  changes: RecordedChange[];
  now: Date;
}

interface TeamNotices {
  inboxItems: (typeof inboxItems.$inferInsert)[];
  jobs: MessageJob[];
}

function isTeamRecipient({ role, staffId }: TeamRecipient, { before, after }: RecordedChange): boolean {
  return role === "owner" || staffId === after.staffId || staffId === before?.staffId;
}

/** Reduces the changes of each series to its first event and a count. A single booking counts 1. */
function groupBySeries(changes: RecordedChange[]): { eventId: string; bookingCount: number }[] {
  const groups = new Map<string, { eventId: string; bookingCount: number }>();
  for (const { eventId, after } of changes) {
    const key = after.seriesId ?? after.id;
    const group = groups.get(key) ?? { eventId, bookingCount: 0 };
    groups.set(key, { ...group, bookingCount: group.bookingCount + 1 });
  }
  return [...groups.values()];
}

/** Plans one push per recipient, and one inbox item per recipient and booking or series. */
export function planTeamNotices(action: BookingAction, team: TeamRecipient[]): TeamNotices {
  const { businessId, actorId, now } = action;
  const notices: TeamNotices = { inboxItems: [], jobs: [] };
  for (const recipient of team) {
    const changes = action.changes.filter((change) => isTeamRecipient(recipient, change));
    if (changes.length === 0) continue;

    const { userId } = recipient;
    const readAt = userId === actorId ? now : null;
    const eventIds = changes.map(({ eventId }) => eventId);
    notices.inboxItems.push(...groupBySeries(changes).map((group) => ({ ...group, userId, businessId, readAt })));
    notices.jobs.push({ task: "send_team_push", payload: { businessId, actorId, userId, eventIds } });
  }
  return notices;
}

/** Returns what the change means to the client, or null if it does not affect their upcoming appointments. */
function getClientEventType({ before, after }: RecordedChange, clientId: string, now: Date): BookingEventType | null {
  if (after.endAt <= now && (!before || before.endAt <= now)) return null;

  const wasBooked = before?.clientId === clientId;
  const isBooked = after.clientId === clientId && after.status !== "cancelled";
  if (!wasBooked) return isBooked ? "created" : null;
  if (!isBooked) return "cancelled";
  return isMove(before, after) ? "changed" : null;
}

/** A booking that was given to another client is listed under both. */
function groupByClientId(changes: RecordedChange[]): Map<string, RecordedChange[]> {
  const groups = new Map<string, RecordedChange[]>();
  for (const change of changes) {
    for (const clientId of new Set([change.before?.clientId, change.after.clientId])) {
      if (clientId) groups.set(clientId, [...(groups.get(clientId) ?? []), change]);
    }
  }
  return groups;
}

/** Plans one email per client, and one push if somebody else made the change. */
export function planClientJobs(action: BookingAction, clients: ClientRecipient[]): MessageJob[] {
  const { businessId, actorId, now } = action;
  const changesByClientId = groupByClientId(action.changes);
  const jobs: MessageJob[] = [];
  for (const client of clients) {
    const changes = changesByClientId.get(client.id) ?? [];
    for (const type of bookingEventTypeSchema.options) {
      const eventIds = changes
        .filter((change) => getClientEventType(change, client.id, now) === type)
        .map(({ eventId }) => eventId);
      if (eventIds.length === 0) continue;

      const payload = { businessId, actorId, clientId: client.id, type, eventIds };
      if (client.email) jobs.push({ task: "send_client_email", payload });
      if (client.userId && client.userId !== actorId) jobs.push({ task: "send_client_push", payload });
    }
  }
  return jobs;
}
