import type { BookingEvent, BookingStatus } from "@/shared/schemas/booking";

type BookingChange = Pick<BookingEvent, "before" | "after">;

const STATUS_PARTICIPLES: Record<BookingStatus, string> = {
  confirmed: "reopened",
  cancelled: "cancelled",
  completed: "completed",
  no_show: "marked as no-show",
};

/** Names the most significant difference between `before` and `after`. */
export function getChangeParticiple({ before, after }: BookingChange): string {
  if (!before) return "created";
  if (before.startAt !== after.startAt) return "moved";
  if (before.staffId !== after.staffId) return "reassigned";
  return before.status === after.status ? "changed" : STATUS_PARTICIPLES[after.status];
}

/** Returns `Booking moved` or `4 bookings cancelled`: the title of the team's inbox item, push and email. */
export function formatEventTitle(change: BookingChange, bookingCount: number): string {
  return `${bookingCount === 1 ? "Booking" : `${bookingCount} bookings`} ${getChangeParticiple(change)}`;
}
