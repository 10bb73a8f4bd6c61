import { millisecondsInMinute } from "date-fns/constants";
import type { AutoBreakRule } from "@/shared/schemas/hours";
import { sortIntervals, type Interval } from "./interval";
import type { ScheduledBooking } from "./schedule";

/** Consecutive confirmed or completed bookings whose gaps are shorter than the rule's `breakMin`. */
interface BookingSequence {
  bookings: ScheduledBooking[];
  endMs: number;
}

function listBookingSequences(bookings: ScheduledBooking[], rule: AutoBreakRule): BookingSequence[] {
  const sequences: BookingSequence[] = [];
  for (const booking of sortIntervals(bookings.filter(({ status }) => status !== "no_show"))) {
    const sequence = sequences.at(-1);
    if (sequence && booking.startMs - sequence.endMs < rule.breakMin * millisecondsInMinute) {
      sequence.bookings.push(booking);
      sequence.endMs = Math.max(sequence.endMs, booking.endMs);
    } else {
      sequences.push({ bookings: [booking], endMs: booking.endMs });
    }
  }
  return sequences;
}

function isBreakDue(bookings: ScheduledBooking[], rule: AutoBreakRule): boolean {
  const bookedMs = bookings.reduce((totalMs, { startMs, endMs }) => totalMs + endMs - startMs, 0);
  return bookedMs >= rule.afterMin * millisecondsInMinute;
}

/** Returns the break that follows each booking sequence whose booked time reaches `rule.afterMin`. */
export function listAutoBreaks(bookings: ScheduledBooking[], rule: AutoBreakRule | null): Interval[] {
  if (!rule) return [];
  return listBookingSequences(bookings, rule)
    .filter((sequence) => isBreakDue(sequence.bookings, rule))
    .map(({ endMs }) => ({ startMs: endMs, endMs: endMs + rule.breakMin * millisecondsInMinute }));
}

/** Returns true if, with `interval` booked, a booking of its sequence starts after a break has become due. */
export function violatesAutoBreakRule(
  bookings: ScheduledBooking[],
  rule: AutoBreakRule | null,
  interval: Interval,
): boolean {
  if (!rule) return false;
  const candidate: ScheduledBooking = { ...interval, status: "confirmed" };
  return listBookingSequences([...bookings, candidate], rule).some(
    (sequence) => sequence.bookings.includes(candidate) && isBreakDue(sequence.bookings.slice(0, -1), rule),
  );
}
