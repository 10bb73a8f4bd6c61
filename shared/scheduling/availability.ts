import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";
import { violatesAutoBreakRule } from "./auto-break";
import type { BookingWindow } from "./booking-window";
import { isWithinAny, hasOverlap, subtractIntervals, type Interval } from "./interval";
import { addDaysToDate, listDates, type DateRange, type LocalDate } from "./local-date";
import { getOccupiedInterval, type BookingLength, type StaffSchedule } from "./schedule";
import { toLocalDate } from "./time-zone";
import { getWorkDay, joinWorkDays } from "./working-time";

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

/** Returns the starts on the grid of `shift` at which the whole booking fits into free working time. */
function listShiftSlots(
  schedule: StaffSchedule,
  shift: Interval,
  workingIntervals: Interval[],
  options: SlotOptions,
): number[] {
  const searchInterval = { startMs: shift.startMs - millisecondsInDay, endMs: shift.endMs + millisecondsInDay };
  const nearbyBookings = schedule.bookings.filter((booking) => hasOverlap(booking, searchInterval));
  const confirmedBookings = nearbyBookings.filter(({ status }) => status === "confirmed");
  const freeIntervals = subtractIntervals(workingIntervals, confirmedBookings);

  const slots: number[] = [];
  for (let startMs = shift.startMs; startMs < shift.endMs; startMs += options.slotStepMin * millisecondsInMinute) {
    const occupied = getOccupiedInterval(startMs, options);
    const isAvailable =
      startMs >= options.bookingWindow.earliestStartMs &&
      isWithinAny(occupied, freeIntervals) &&
      !violatesAutoBreakRule(nearbyBookings, schedule.autoBreakRule, occupied);
    if (isAvailable) slots.push(startMs);
  }
  return slots;
}

function getDayAvailability(schedules: StaffSchedule[], date: LocalDate, options: SlotOptions): DayAvailability {
  if (date > options.bookingWindow.lastDate) return { date, isOpen: false, slots: [] };

  const slots = new Set<number>();
  let isOpen = false;
  // A booking that starts before midnight can run into a shift of the next date.
  const nextDate = addDaysToDate(date, 1);
  for (const schedule of schedules) {
    const workDay = getWorkDay(schedule, date);
    const workingIntervals = joinWorkDays([workDay, getWorkDay(schedule, nextDate)], schedule.timeOff);
    for (const shift of workDay.shifts) {
      isOpen ||= workingIntervals.some((workingInterval) => hasOverlap(workingInterval, shift));
      for (const startMs of listShiftSlots(schedule, shift, workingIntervals, options)) slots.add(startMs);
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
  return listDates(dateRange).map((date) => getDayAvailability(schedules, date, options));
}

export function isSlotAvailable(schedule: StaffSchedule, startMs: number, options: SlotOptions): boolean {
  return getDayAvailability([schedule], toLocalDate(startMs, schedule.timeZone), options).slots.includes(startMs);
}
