import { bookingEvents, type BookingRow } from "@/drizzle/schema";
import type { ScheduleTransaction } from "@/server/schedule/run-schedule-transaction";
import type { BookingEventType, BookingSnapshot } from "@/shared/schemas/booking";

export interface BookingChange {
  /** Null for a new booking. */
  before: BookingRow | null;
  after: BookingRow;
}

export interface BookingChangeSet {
  type: BookingEventType;
  /** One change, or several to bookings of one series, earliest first. */
  changes: BookingChange[];
  actorId: string;
  /** Defaults to true. */
  notifyClient?: boolean;
}

function toSnapshot({ serviceId, staffId, startAt, endAt, status, priceMinor }: BookingRow): BookingSnapshot {
  return { serviceId, staffId, startAt: startAt.toISOString(), endAt: endAt.toISOString(), status, priceMinor };
}

/** Every write to `bookings` calls this in its own transaction, so a change and its consequences commit together. */
export async function recordBookingChanges(
  { db, now }: ScheduleTransaction,
  changeSet: BookingChangeSet,
): Promise<void> {
  await db.insert(bookingEvents).values(
    changeSet.changes.map(({ before, after }) => ({
      bookingId: after.id,
      bookingVersion: after.version,
      type: changeSet.type,
      actorId: changeSet.actorId,
      at: now,
      before: before && toSnapshot(before),
      after: toSnapshot(after),
    })),
  );
}
