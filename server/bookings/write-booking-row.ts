import { eq } from "drizzle-orm";
import { bookings, type BookingRow } from "@/drizzle/schema";
import { getFirstRow } from "@/server/db/get-first-row";
import type { ScheduleTransaction } from "@/server/schedule/run-schedule-transaction";
import type { Service } from "@/shared/schemas/service";
import type { BookingTimes } from "./booking-times";

type NewBookingValues = BookingTimes &
  Pick<BookingRow, "staffId" | "clientId" | "source"> &
  Partial<Pick<BookingRow, "note" | "staffNote" | "priceMinor" | "seriesId">>;

/** Stores a booking with a copy of the name, price and currency of `service`, which later edits do not change. */
export async function insertBookingRow(
  { db, now }: ScheduleTransaction,
  service: Service,
  values: NewBookingValues,
): Promise<BookingRow> {
  const row = {
    ...values,
    businessId: service.businessId,
    serviceId: service.id,
    serviceName: service.name,
    priceMinor: values.priceMinor ?? service.priceMinor,
    currency: service.currency,
    createdAt: now,
    updatedAt: now,
  };
  return getFirstRow(await db.insert(bookings).values(row).returning());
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
