import { eq, sql } from "drizzle-orm";
import { bookingEvents, bookings, businesses, type BusinessRow } from "@/drizzle/schema";
import { actorName } from "@/server/bookings/actor-name";
import { bookingClientName } from "@/server/bookings/queries";
import type { Database } from "@/server/db/database";
import { definePreparedQuery } from "@/server/db/define-prepared-query";
import { matchesAnyId } from "@/server/db/matches-any-id";
import type { BookingEventType, BookingSnapshot } from "@/shared/schemas/booking";

/** A booking as a message describes it. */
export interface Visit extends BookingSnapshot {
  bookingId: string;
  serviceName: string;
  staffName: string;
  currency: string;
}

/** A booking as it was directly after an event, however late the message is sent. */
export interface ChangedVisit extends Visit {
  version: number;
  clientName: string | null;
  /** The client's note. */
  note: string | null;
  before: (BookingSnapshot & { staffName: string }) | null;
  /** These two decide who can open the booking now. */
  currentStaffId: string;
  currentClientId: string | null;
}

/** The events of one action that concern one recipient. */
export interface Notice {
  type: BookingEventType;
  at: Date;
  /** Null once the actor has deleted their account. */
  actorName: string | null;
  business: BusinessRow;
  /** Earliest first. */
  visits: [ChangedVisit, ...ChangedVisit[]];
}

const getEventsQuery = definePreparedQuery((db) =>
  db
    .select({
      event: bookingEvents,
      business: businesses,
      actorName,
      previousStaffName: sql<string>`(select name from staff_members where id = (before->>'staffId')::uuid)`,
      visit: {
        bookingId: bookings.id,
        version: bookingEvents.bookingVersion,
        serviceName: bookings.serviceName,
        staffName: sql<string>`(select name from staff_members where id = (after->>'staffId')::uuid)`,
        currency: bookings.currency,
        clientName: bookingClientName,
        note: bookings.note,
        currentStaffId: bookings.staffId,
        currentClientId: bookings.clientId,
      },
    })
    .from(bookingEvents)
    .innerJoin(bookings, eq(bookings.id, bookingEvents.bookingId))
    .innerJoin(businesses, eq(businesses.id, bookings.businessId))
    .where(matchesAnyId(bookingEvents.id, "eventIds"))
    .orderBy(sql`after->>'startAt'`)
    .prepare("notice_events"),
);

/** Returns undefined if the events have been erased. */
export async function loadNotice(db: Database, eventIds: string[]): Promise<Notice | undefined> {
  const [firstRow, ...otherRows] = await getEventsQuery(db).execute({ eventIds });
  if (!firstRow) return undefined;

  const toVisit = ({ event, visit, previousStaffName }: typeof firstRow): ChangedVisit => ({
    ...visit,
    ...event.after,
    before: event.before && { ...event.before, staffName: previousStaffName },
  });
  const { event, business } = firstRow;
  return {
    type: event.type,
    at: event.at,
    actorName: firstRow.actorName,
    business,
    visits: [toVisit(firstRow), ...otherRows.map(toVisit)],
  };
}
