import { and, eq, gte, type SQL } from "drizzle-orm";
import { bookings, type BookingRow } from "@/drizzle/schema";
import type { Member } from "@/server/access/membership";
import { isVisibleBooking, type BookingAccess } from "@/server/bookings/booking-access";
import { ForbiddenError } from "@/server/http/errors";
import type { Booking } from "@/shared/schemas/booking";

/** Throws `ForbiddenError` for the booking's client, who manages one visit at a time. */
export function requireTeamAccess({ booking, member }: BookingAccess): Member {
  if (!member) throw new ForbiddenError(`a client cannot access the series of booking ${booking.id}`);
  return member;
}

/** Matches the bookings of the series of `booking` that `member` may see. Without a `seriesId`, that is `booking`. */
export function isVisibleInSeries(booking: Pick<Booking, "id" | "seriesId">, member: Member): SQL | undefined {
  return and(
    booking.seriesId ? eq(bookings.seriesId, booking.seriesId) : eq(bookings.id, booking.id),
    isVisibleBooking(member),
  );
}

/** Matches `booking` and the later bookings of its series that `member` may see. */
export function isVisibleFollowing(booking: BookingRow, member: Member): SQL | undefined {
  return and(isVisibleInSeries(booking, member), gte(bookings.startAt, booking.startAt));
}
