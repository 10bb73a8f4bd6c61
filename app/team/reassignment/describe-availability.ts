import type { ReassignableBooking } from "@/shared/schemas/reassignment";

type BookingAvailability = Pick<ReassignableBooking, "freeColleagues">;

interface AvailabilitySummary {
  freeCount: number;
  description: string;
}

/** Returns `all 3` or `2 of 3`. */
function formatShare(count: number, totalCount: number): string {
  return count === totalCount ? `all ${totalCount}` : `${count} of ${totalCount}`;
}

function describeFreeCount(freeCount: number, bookingCount: number): string {
  if (bookingCount === 1) return freeCount === 1 ? "Free" : "Not free";
  return freeCount === 0 ? "Not free for any" : `Free for ${formatShare(freeCount, bookingCount)}`;
}

/** Summarizes how many of `bookings` the colleague `staffId` can take. */
export function describeColleagueAvailability(bookings: BookingAvailability[], staffId: string): AvailabilitySummary {
  const matches = bookings.flatMap(({ freeColleagues }) => freeColleagues).filter((match) => match.staffId === staffId);
  const description = describeFreeCount(matches.length, bookings.length);
  const caveat = bookings.length === 1 ? "doesn’t offer this service" : "doesn’t offer every service";
  const offersAll = matches.every(({ offersService }) => offersService);
  return { freeCount: matches.length, description: offersAll ? description : `${description} · ${caveat}` };
}

/** Summarizes how many of `bookings` have a free colleague who offers their service. */
export function describeTeamAvailability(bookings: BookingAvailability[]): AvailabilitySummary {
  const freeCount = bookings.filter(({ freeColleagues }) =>
    freeColleagues.some(({ offersService }) => offersService),
  ).length;
  if (freeCount === 0) return { freeCount, description: "Nobody who offers the service is free" };
  return { freeCount, description: `Someone is free for ${formatShare(freeCount, bookings.length)}` };
}

/** Returns `any` for several bookings and a colleague's id for one, if someone who offers the service is free. */
export function suggestTargetStaffId(bookings: BookingAvailability[]): string | undefined {
  const colleague = bookings.flatMap(({ freeColleagues }) => freeColleagues).find(({ offersService }) => offersService);
  return colleague && bookings.length > 1 ? "any" : colleague?.staffId;
}
