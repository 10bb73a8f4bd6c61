import { subMinutes } from "date-fns/subMinutes";
import { and, eq, gt, isNull, lt, ne, or, sql } from "drizzle-orm";
import { bookings, staffMembers, type StaffMemberRow } from "@/drizzle/schema";
import { namedBookingColumns } from "@/server/bookings/queries";
import type { NamedBookingRow } from "@/server/bookings/serialize-booking";
import type { Database } from "@/server/db/database";
import { definePreparedQuery } from "@/server/db/define-prepared-query";
import { hideParameter } from "@/server/db/hide-parameter";
import { matchesAnyId } from "@/server/db/matches-any-id";
import type { Interval } from "@/shared/scheduling/interval";
import { MAX_OCCUPIED_MIN } from "@/shared/schemas/service";

const getStaffQuery = definePreparedQuery((db) =>
  db
    .select()
    .from(staffMembers)
    .where(
      and(
        eq(staffMembers.businessId, sql.placeholder("businessId")),
        or(isNull(staffMembers.removedAt), gt(staffMembers.removedAt, sql.placeholder("earliestStart"))),
      ),
    )
    .orderBy(staffMembers.sequenceNumber)
    .prepare("calendar_staff"),
);

const getBookingsQuery = definePreparedQuery((db) =>
  db
    // For many rows, one join is faster than the two subqueries of `namedBookingColumns`.
    .select({ ...namedBookingColumns, staffName: staffMembers.name, staffColour: staffMembers.colour })
    .from(bookings)
    .innerJoin(staffMembers, eq(staffMembers.id, bookings.staffId))
    .where(
      and(
        matchesAnyId(staffMembers.id, "staffIds"),
        gt(bookings.startAt, hideParameter("earliestStart", "timestamptz")),
        lt(bookings.startAt, hideParameter("until", "timestamptz")),
        gt(bookings.occupiedUntil, hideParameter("from", "timestamptz")),
        ne(bookings.status, "cancelled"),
      ),
    )
    .orderBy(bookings.startAt, bookings.createdAt)
    .prepare("calendar_bookings"),
);

/** Returns the current staff, and those who were removed late enough to have a booking that overlaps the interval. */
export function listCalendarStaffRows(
  db: Database,
  businessId: string,
  { startMs }: Interval,
): Promise<StaffMemberRow[]> {
  return getStaffQuery(db).execute({ businessId, earliestStart: subMinutes(startMs, MAX_OCCUPIED_MIN) });
}

export function listOverlappingBookings(
  db: Database,
  staffIds: string[],
  { startMs, endMs }: Interval,
): Promise<NamedBookingRow[]> {
  const earliestStart = subMinutes(startMs, MAX_OCCUPIED_MIN);
  return getBookingsQuery(db).execute({ staffIds, earliestStart, from: new Date(startMs), until: new Date(endMs) });
}
