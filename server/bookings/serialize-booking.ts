import type { BookingRow } from "@/drizzle/schema";
import type { Database } from "@/server/db/database";
import { loadWorkSchedules } from "@/server/schedule/load-schedules";
import type { WorkSchedule } from "@/shared/scheduling/schedule";
import { isOutsideHours } from "@/shared/scheduling/working-time";
import type { Booking } from "@/shared/schemas/booking";
import { getOccupiedDateRange, toOccupiedInterval } from "./booking-times";

/** A booking row with the current names of its staff member and client, and the client's phone number. */
export type NamedBookingRow = BookingRow & Pick<Booking, "staffName" | "staffColour" | "clientName" | "clientPhone">;

/** Returns the booking as the team sees it. */
export function toBooking(row: NamedBookingRow, { isInWorkingTime }: { isInWorkingTime: boolean }): Booking {
  return {
    id: row.id,
    businessId: row.businessId,
    serviceId: row.serviceId,
    serviceName: row.serviceName,
    staffId: row.staffId,
    staffName: row.staffName,
    staffColour: row.staffColour,
    clientId: row.clientId,
    clientName: row.clientName,
    clientPhone: row.clientPhone,
    seriesId: row.seriesId,
    bufferMin: row.bufferMin,
    priceMinor: row.priceMinor,
    currency: row.currency,
    status: row.status,
    source: row.source,
    note: row.note,
    staffNote: row.staffNote,
    version: row.version,
    startAt: row.startAt.toISOString(),
    endAt: row.endAt.toISOString(),
    createdAt: row.createdAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
    isOutsideHours: row.status === "confirmed" && !isInWorkingTime,
  };
}

/** As `toBooking`, with the working time taken from `schedules`. They must cover the dates of a confirmed booking. */
export function serializeBooking(row: NamedBookingRow, schedules: WorkSchedule[]): Booking {
  const schedule = schedules.find(({ staffId }) => staffId === row.staffId);
  return toBooking(row, { isInWorkingTime: !schedule || !isOutsideHours(schedule, toOccupiedInterval(row)) });
}

/** Loads the working time that `serializeBooking` needs for `rows`, which belong to one business. */
export async function loadBookingSchedules(
  db: Database,
  rows: BookingRow[],
  timeZone: string,
): Promise<WorkSchedule[]> {
  const confirmedRows = rows.filter(({ status }) => status === "confirmed");
  if (confirmedRows.length === 0) return [];
  const staffIds = [...new Set(confirmedRows.map(({ staffId }) => staffId))];
  return loadWorkSchedules(db, { staffIds, timeZone, dateRange: getOccupiedDateRange(confirmedRows, timeZone) });
}

/** Returns the booking as its client sees it. */
export function omitStaffNote({ staffNote, ...booking }: Booking): Booking {
  return booking;
}
