import { and, eq, inArray, lte, sql, type SQL } from "drizzle-orm";
import { bookings, clients } from "@/drizzle/schema";
import type { Member } from "@/server/access/membership";
import { isVisibleBooking } from "@/server/bookings/booking-access";
import { isUpcomingBooking } from "@/server/bookings/queries";

/** Who reads a client's figures, and when. */
export interface ClientScope {
  member: Member;
  now: Date;
}

/** Includes confirmed bookings, because many businesses never mark a booking as completed. */
export function isStartedVisit(now: Date): SQL | undefined {
  return and(inArray(bookings.status, ["confirmed", "completed"]), lte(bookings.startAt, now));
}

/** Builds a subquery that computes `aggregate` over the visible, matching bookings of the enclosing query's client. */
function aggregateBookings(member: Member, aggregate: SQL, condition: SQL | undefined): SQL {
  const isCounted = and(isVisibleBooking(member), condition);
  return sql`(select ${aggregate} from bookings where bookings.client_id = clients.id and ${isCounted})`;
}

export function selectLastVisitAt({ member, now }: ClientScope): SQL<Date | null> {
  return aggregateBookings(member, sql`max(start_at)`, isStartedVisit(now)).mapWith(bookings.startAt);
}

export function selectNextVisitAt({ member, now }: ClientScope): SQL<Date | null> {
  return aggregateBookings(member, sql`min(start_at)`, isUpcomingBooking(now)).mapWith(bookings.startAt);
}

export function selectUpcomingBookingCount({ member, now }: ClientScope): SQL<number> {
  return aggregateBookings(member, sql`count(*)`, isUpcomingBooking(now)).mapWith(Number);
}

export function selectVisitCount({ member }: ClientScope): SQL<number> {
  return aggregateBookings(member, sql`count(*)`, eq(bookings.status, "completed")).mapWith(Number);
}

export function selectSpentMinor({ member }: ClientScope): SQL<number> {
  const total = sql`coalesce(sum(price_minor), 0)`;
  return aggregateBookings(member, total, eq(bookings.status, "completed")).mapWith(Number);
}

export function selectNoShowCount({ member }: ClientScope): SQL<number> {
  if (member.role === "owner") return sql`${clients.noShowCount}`.mapWith(Number);
  return aggregateBookings(member, sql`count(*)`, eq(bookings.status, "no_show")).mapWith(Number);
}
