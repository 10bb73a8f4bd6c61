import { randomUUID } from "node:crypto";
import type { BookingRow } from "@/drizzle/schema";
import { awaitPipelined } from "@/server/db/await-pipelined";
import { enqueueJobs } from "@/server/jobs/message-queue";
import { planClientJobs, planTeamNotices, type RecordedChange } from "@/server/notifications/plan-notices";
import { listClientRecipients, listTeamRecipients } from "@/server/notifications/recipients";
import { updateReminders } from "@/server/reminders/replace-reminders";
import type { ScheduleTransaction } from "@/server/schedule/run-schedule-transaction";
import type { BookingEventType, BookingSnapshot } from "@/shared/schemas/booking";

export interface BookingChange {
  /** Null for a new booking. */
  before: BookingRow | null;
  after: BookingRow;
}

export interface BookingChangeSet {
  type: BookingEventType;
  /** The changes of one action, earliest booking first. Each recipient gets one message for all of them. */
  changes: BookingChange[];
  actorId: string;
  /** Defaults to true. */
  notifyClient?: boolean;
}

/** Takes its rows as JSON, so that one prepared statement serves any number of them. */
const INSERT_EVENTS_STATEMENT = {
  name: "insert_booking_events",
  text: `
    with inserted_events as (
      insert into booking_events (id, booking_id, booking_version, type, actor_id, at, before, after)
      select * from json_to_recordset($1) as event(
        id uuid, "bookingId" uuid, "bookingVersion" int, type text, "actorId" uuid, at timestamptz,
        before jsonb, after jsonb
      )
    )
    insert into inbox_items (user_id, business_id, event_id, booking_count, read_at)
    select * from json_to_recordset($2) as item(
      "userId" uuid, "businessId" uuid, "eventId" uuid, "bookingCount" int, "readAt" timestamptz
    )`,
};

function toSnapshot({ serviceId, staffId, startAt, endAt, status, priceMinor }: BookingRow): BookingSnapshot {
  return { serviceId, staffId, startAt: startAt.toISOString(), endAt: endAt.toISOString(), status, priceMinor };
}

/**
 * Writes the events, inbox items, reminders and message jobs of `changeSet`.
 * Every write to `bookings` calls this in its own transaction, so a change and its consequences commit together.
 */
export async function recordBookingChanges(
  transaction: ScheduleTransaction,
  changeSet: BookingChangeSet,
): Promise<void> {
  const { db, business, now } = transaction;
  const { type, actorId, notifyClient = true } = changeSet;
  const changes: RecordedChange[] = changeSet.changes.map((change) => ({ ...change, eventId: randomUUID() }));
  const bookingRows = changes.flatMap(({ before, after }) => (before ? [before, after] : [after]));
  const staffIds = bookingRows.map(({ staffId }) => staffId);
  const clientIds = bookingRows.flatMap(({ clientId }) => clientId ?? []);
  const [team, clients] = await awaitPipelined([
    listTeamRecipients(db, business.id, staffIds),
    listClientRecipients(db, clientIds),
  ]);

  const events = changes.map(({ eventId, before, after }) => ({
    id: eventId,
    bookingId: after.id,
    bookingVersion: after.version,
    type,
    actorId,
    at: now,
    before: before && toSnapshot(before),
    after: toSnapshot(after),
  }));
  const action = { businessId: business.id, actorId, changes, now };
  const { inboxItems, jobs: teamJobs } = planTeamNotices(action, team);
  const clientJobs = notifyClient ? planClientJobs(action, clients) : [];

  await awaitPipelined([
    db.$client.query({ ...INSERT_EVENTS_STATEMENT, values: [JSON.stringify(events), JSON.stringify(inboxItems)] }),
    enqueueJobs(db, [...teamJobs, ...clientJobs]),
    updateReminders(transaction, changes, clients),
  ]);
}
