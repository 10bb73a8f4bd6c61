import type { LocalDate } from "@/shared/scheduling/local-date";
import type { Booking } from "@/shared/schemas/booking";
import type { CalendarColumn } from "@/shared/schemas/calendar";
import { listRemainingBookings } from "./summarize-day";

interface BookedDay {
  date: LocalDate;
  bookings: Booking[];
}

/** Returns the first date with bookings that have not ended at `nowMs`. `columns` are ordered by date. */
export function findFirstBookedDay(columns: CalendarColumn[], nowMs: number): BookedDay | undefined {
  const date = columns.find((column) => listRemainingBookings([column], nowMs).length > 0)?.date;
  if (date === undefined) return undefined;
  const dayColumns = columns.filter((column) => column.date === date);
  return { date, bookings: listRemainingBookings(dayColumns, nowMs) };
}
