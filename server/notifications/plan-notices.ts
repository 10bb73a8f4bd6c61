import type { BookingRow, inboxItems } from "@/drizzle/schema";
import type { MessageJob } from "@/server/jobs/job-payloads";
import { bookingEventTypeSchema, type BookingEventType } from "@/shared/schemas/booking";
import { isAppointmentChange } from "./is-appointment-change";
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

/** Plans one inbox item and one push per recipient, however many of their bookings the action changed. */
export function planTeamNotices(action: BookingAction, team: TeamRecipient[]): TeamNotices {
  const { businessId, actorId, now } = action;
  const notices: TeamNotices = { inboxItems: [], jobs: [] };
  for (const recipient of team) {
    const eventIds = action.changes
      .filter((change) => isTeamRecipient(recipient, change))
      .map(({ eventId }) => eventId);
    const [firstEventId] = eventIds;
    if (!firstEventId) continue;

    const { userId } = recipient;
    const readAt = userId === actorId ? now : null;
    notices.inboxItems.push({ userId, businessId, eventId: firstEventId, bookingCount: eventIds.length, readAt });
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
  return isAppointmentChange(before, after) ? "changed" : null;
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
