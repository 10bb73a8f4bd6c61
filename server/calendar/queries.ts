import { subMinutes } from "date-fns/subMinutes";
import { and, gt, lt, ne, sql } from "drizzle-orm";
import { bookings, timeOff, type TimeOffRow } from "@/drizzle/schema";
import { MAX_OCCUPIED_MIN, namedBookingColumns } from "@/server/bookings/queries";
import type { NamedBookingRow } from "@/server/bookings/serialize-booking";
import type { Database } from "@/server/db/database";
import { definePreparedQuery } from "@/server/db/define-prepared-query";
import { matchesAnyId } from "@/server/db/matches-any-id";
import type { Interval } from "@/shared/scheduling/interval";

const getBookingsQuery = definePreparedQuery((db) =>
  db
    .select(namedBookingColumns)
    .from(bookings)
    .where(
      and(
        matchesAnyId(bookings.staffId, "staffIds"),
        gt(bookings.startAt, sql.placeholder("earliestStart")),
        lt(bookings.startAt, sql.placeholder("until")),
        gt(bookings.occupiedUntil, sql.placeholder("from")),
        ne(bookings.status, "cancelled"),
      ),
    )
    .orderBy(bookings.startAt, bookings.createdAt)
    .prepare("calendar_bookings"),
);

const getTimeOffQuery = definePreparedQuery((db) =>
  db
    .select()
    .from(timeOff)
    .where(
      and(
        matchesAnyId(timeOff.staffId, "staffIds"),
        lt(timeOff.startAt, sql.placeholder("until")),
        gt(timeOff.endAt, sql.placeholder("from")),
      ),
    )
    .orderBy(timeOff.startAt)
    .prepare("calendar_time_off"),
);

export function listOverlappingBookings(
  db: Database,
  staffIds: string[],
  { startMs, endMs }: Interval,
): Promise<NamedBookingRow[]> {
  const earliestStart = subMinutes(startMs, MAX_OCCUPIED_MIN);
  return getBookingsQuery(db).execute({ staffIds, earliestStart, from: new Date(startMs), until: new Date(endMs) });
}

export function listOverlappingTimeOff(
  db: Database,
  staffIds: string[],
  { startMs, endMs }: Interval,
): Promise<TimeOffRow[]> {
  return getTimeOffQuery(db).execute({ staffIds, from: new Date(startMs), until: new Date(endMs) });
}
