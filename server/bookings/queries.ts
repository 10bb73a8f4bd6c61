import { subMinutes } from "date-fns/subMinutes";
import { and, eq, getTableColumns, gt, sql, type SQL } from "drizzle-orm";
import { bookings, type BusinessRow } from "@/drizzle/schema";
import type { Database } from "@/server/db/database";
import { definePreparedQuery } from "@/server/db/define-prepared-query";
import { getFirstRow } from "@/server/db/get-first-row";
import { ERASED_CLIENT_NAME } from "@/shared/format/erased-names";
import type { Booking } from "@/shared/schemas/booking";
import { MAX_OCCUPIED_MIN } from "@/shared/schemas/service";
import { loadBookingSchedules, serializeBooking } from "./serialize-booking";

/** Selects the client's name from `bookings`, or null for a walk-in. */
export const bookingClientName = sql<string | null>`coalesce(
  (select name from clients where id = bookings.client_id),
  case when bookings.is_client_erased then ${ERASED_CLIENT_NAME} end
)`;

/** Selects a `NamedBookingRow` from `bookings`. */
export const namedBookingColumns = {
  ...getTableColumns(bookings),
  staffName: sql<string>`(select name from staff_members where id = bookings.staff_id)`,
  staffColour: sql<string>`(select colour from staff_members where id = bookings.staff_id)`,
  clientName: bookingClientName,
  clientPhone: sql<string | null>`(select phone from clients where id = bookings.client_id)`,
};

/** Matches confirmed bookings that have not ended at `now`. */
export function isUpcomingBooking(now: Date): SQL {
  const hasRecentStart = gt(bookings.startAt, subMinutes(now, MAX_OCCUPIED_MIN));
  return sql`(${eq(bookings.status, "confirmed")} and ${hasRecentStart} and ${gt(bookings.endAt, now)})`;
}

/** Returns the bookings of `business` that match `condition`, earliest first, as the team sees them. */
export async function listBookings(
  db: Database,
  business: BusinessRow,
  condition: SQL | undefined,
): Promise<Booking[]> {
  const rows = await db
    .select(namedBookingColumns)
    .from(bookings)
    .where(and(eq(bookings.businessId, business.id), condition))
    .orderBy(bookings.startAt, bookings.id);
  const schedules = await loadBookingSchedules(db, rows, business.timeZone);
  return rows.map((row) => serializeBooking(row, schedules));
}

const getBookingQuery = definePreparedQuery((db) =>
  db
    .select(namedBookingColumns)
    .from(bookings)
    .where(eq(bookings.id, sql.placeholder("bookingId")))
    .prepare("booking"),
);

/** Returns a booking that is known to exist, as the team sees it. */
export async function loadBooking(db: Database, business: BusinessRow, bookingId: string): Promise<Booking> {
  const row = getFirstRow(await getBookingQuery(db).execute({ bookingId }));
  return serializeBooking(row, await loadBookingSchedules(db, [row], business.timeZone));
}
