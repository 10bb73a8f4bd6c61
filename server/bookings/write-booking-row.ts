import { eq, inArray, sql } from "drizzle-orm";
import { bookings, type BookingRow } from "@/drizzle/schema";
import { buildPlaceholders } from "@/server/db/build-placeholders";
import { definePreparedQuery } from "@/server/db/define-prepared-query";
import { getFirstRow } from "@/server/db/get-first-row";
import type { ScheduleTransaction } from "@/server/schedule/run-schedule-transaction";
import type { BookingStatus } from "@/shared/schemas/booking";
import type { Service } from "@/shared/schemas/service";
import type { BookingTimes } from "./booking-times";
import { namedBookingColumns } from "./queries";
import type { BookingChange } from "./record-booking-changes";
import type { NamedBookingRow } from "./serialize-booking";

type NewBookingValues = BookingTimes &
  Pick<BookingRow, "staffId" | "clientId" | "source"> &
  Partial<Pick<BookingRow, "note" | "staffNote" | "priceMinor" | "seriesId">>;

const getInsertQuery = definePreparedQuery((db) =>
  db
    .insert(bookings)
    .values({
      ...buildPlaceholders("businessId", "serviceId", "serviceName", "priceMinor", "currency"),
      ...buildPlaceholders("startAt", "endAt", "occupiedUntil", "bufferMin", "createdAt", "updatedAt"),
      ...buildPlaceholders("staffId", "clientId", "seriesId", "source", "note", "staffNote"),
    })
    .returning(namedBookingColumns)
    .prepare("insert_booking"),
);

/** Stores a booking with a copy of the name, price and currency of `service`, which later edits do not change. */
export async function insertBookingRow(
  { db, now }: ScheduleTransaction,
  service: Service,
  values: NewBookingValues,
): Promise<NamedBookingRow> {
  const { id: serviceId, name: serviceName, businessId, currency } = service;
  const { priceMinor = service.priceMinor, seriesId = null, note = null, staffNote = null } = values;
  const serviceCopy = { businessId, serviceId, serviceName, priceMinor, currency };
  const row = { ...values, ...serviceCopy, seriesId, note, staffNote, createdAt: now, updatedAt: now };
  return getFirstRow(await getInsertQuery(db).execute(row));
}

/** Applies `changes` and increments the booking's `version`. */
export async function updateBookingRow(
  { db, now }: ScheduleTransaction,
  booking: BookingRow,
  changes: Partial<BookingRow>,
): Promise<BookingRow> {
  const values = { ...changes, version: booking.version + 1, updatedAt: now };
  return getFirstRow(await db.update(bookings).set(values).where(eq(bookings.id, booking.id)).returning());
}

/** Sets the `status` of `rows`, which were read in this transaction, and increments their versions in one statement. */
export async function updateBookingStatuses(
  { db, now }: ScheduleTransaction,
  rows: BookingRow[],
  status: BookingStatus,
): Promise<BookingChange[]> {
  const bookingIds = rows.map(({ id }) => id);
  await db
    .update(bookings)
    .set({ status, version: sql`${bookings.version} + 1`, updatedAt: now })
    .where(inArray(bookings.id, bookingIds));
  return rows.map((before) => ({ before, after: { ...before, status, version: before.version + 1, updatedAt: now } }));
}
