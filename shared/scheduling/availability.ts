import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";
import { violatesAutoBreakRule } from "./auto-break";
import type { BookingWindow } from "./booking-window";
import { hasOverlap, subtractIntervals, type Interval } from "./interval";
import { addDaysToDate, buildDateRange, listDates, type DateRange, type LocalDate } from "./local-date";
import { getOccupiedInterval, type BookingLength, type StaffSchedule } from "./schedule";
import { toLocalDate } from "./time-zone";
import { getWorkDay, joinWorkDays, type WorkDay } from "./working-time";

export interface SlotOptions extends BookingLength {
  slotStepMin: number;
  bookingWindow: BookingWindow;
}

export interface DayAvailability {
  date: LocalDate;
  /** False if nobody works on `date`. An open day without slots is fully booked. */
  isOpen: boolean;
  /** Start instants in epoch milliseconds, ascending. */
  slots: number[];
}

/** One staff member's schedule for a range of dates, as elapsed time. */
interface Timeline {
  schedule: StaffSchedule;
  workDays: WorkDay[];
  workingIntervals: Interval[];
  /** `workingIntervals` without the confirmed bookings. */
  freeIntervals: Interval[];
}

function buildTimeline(schedule: StaffSchedule, dates: LocalDate[]): Timeline {
  const workDays = dates.map((date) => getWorkDay(schedule, date));
  const workingIntervals = joinWorkDays(workDays, schedule.timeOff);
  const confirmedBookings = schedule.bookings.filter(({ status }) => status === "confirmed");
  const freeIntervals = subtractIntervals(workingIntervals, confirmedBookings);
  return { schedule, workDays, workingIntervals, freeIntervals };
}

/** Returns the starts on the grid of `shift` at which the whole booking fits into one of `freeIntervals`. */
function listGridStarts(shift: Interval, freeIntervals: Interval[], options: SlotOptions): number[] {
  const stepMs = options.slotStepMin * millisecondsInMinute;
  const starts: number[] = [];
  for (const freeInterval of freeIntervals) {
    if (!hasOverlap(freeInterval, shift)) continue;
    const earliestMs = Math.max(shift.startMs, freeInterval.startMs, options.bookingWindow.earliestStartMs);
    let startMs = shift.startMs + Math.ceil((earliestMs - shift.startMs) / stepMs) * stepMs;
    while (startMs < shift.endMs && getOccupiedInterval(startMs, options).endMs <= freeInterval.endMs) {
      starts.push(startMs);
      startMs += stepMs;
    }
  }
  return starts;
}

function listShiftSlots({ schedule, freeIntervals }: Timeline, shift: Interval, options: SlotOptions): number[] {
  const starts = listGridStarts(shift, freeIntervals, options);
  if (!schedule.autoBreakRule) return starts;

  const searchInterval = { startMs: shift.startMs - millisecondsInDay, endMs: shift.endMs + millisecondsInDay };
  const nearbyBookings = schedule.bookings.filter((booking) => hasOverlap(booking, searchInterval));
  return starts.filter(
    (startMs) => !violatesAutoBreakRule(nearbyBookings, schedule.autoBreakRule, getOccupiedInterval(startMs, options)),
  );
}

function getDayAvailability(timelines: Timeline[], date: LocalDate, options: SlotOptions): DayAvailability {
  if (date > options.bookingWindow.lastDate) return { date, isOpen: false, slots: [] };

  const slots = new Set<number>();
  let isOpen = false;
  for (const timeline of timelines) {
    for (const shift of timeline.workDays.find((workDay) => workDay.date === date)?.shifts ?? []) {
      isOpen ||= timeline.workingIntervals.some((workingInterval) => hasOverlap(workingInterval, shift));
      for (const startMs of listShiftSlots(timeline, shift, options)) slots.add(startMs);
    }
  }
  return { date, isOpen, slots: [...slots].sort((first, second) => first - second) };
}

/** Returns, for each date, the union of the slots that `schedules` offer to clients. */
export function listAvailability(
  schedules: StaffSchedule[],
  dateRange: DateRange,
  options: SlotOptions,
): DayAvailability[] {
  const dates = listDates(dateRange);
  // A booking that starts before midnight can run into a shift of the next date.
  const timelineDates = [...dates, addDaysToDate(dateRange.lastDate, 1)];
  const timelines = schedules.map((schedule) => buildTimeline(schedule, timelineDates));
  return dates.map((date) => getDayAvailability(timelines, date, options));
}

export function isSlotAvailable(schedule: StaffSchedule, startMs: number, options: SlotOptions): boolean {
  const dateRange = buildDateRange(toLocalDate(startMs, schedule.timeZone), 1);
  return listAvailability([schedule], dateRange, options).some(({ slots }) => slots.includes(startMs));
}
