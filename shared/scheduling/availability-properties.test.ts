import { array, assert, constantFrom, integer, option, property, record, uniqueArray } from "fast-check";
import { expect, it } from "vitest";
import { buildSchedule } from "@/dev/testing/build-schedule";
import { listAvailability } from "./availability";
import { findBookingConflict } from "./booking-conflict";
import { addDaysToDate, buildDateRange, getWeekday } from "./local-date";
import { fromMinuteOfDay, toMinuteOfDay } from "./local-time";
import { getOccupiedInterval } from "./schedule";

const MINUTE_MS = 60_000;
const RUN_OPTIONS = { seed: 20270309, numRuns: 400 };

/** `changeMinute` is the wall-clock minute from which `changeMin` applies. The reference uses no zone database. */
const DAYS = [
  { timeZone: "Europe/Berlin", midnight: "2027-03-09T00:00+01:00", changeMinute: 0, changeMin: 0 },
  { timeZone: "Europe/Berlin", midnight: "2027-03-28T00:00+01:00", changeMinute: 180, changeMin: -60 },
  { timeZone: "Europe/Berlin", midnight: "2027-10-31T00:00+02:00", changeMinute: 180, changeMin: 60 },
  { timeZone: "America/New_York", midnight: "2027-03-13T00:00-05:00", changeMinute: 1440 + 180, changeMin: -60 },
  { timeZone: "Asia/Kathmandu", midnight: "2027-06-01T00:00+05:45", changeMinute: 0, changeMin: 0 },
];

function buildMinuteArbitrary(min, max) {
  return integer({ min: min / 5, max: max / 5 }).map((stepCount) => stepCount * 5);
}

function buildTimeRange(startMinute, endMinute) {
  return { start: fromMinuteOfDay(startMinute), end: fromMinuteOfDay(endMinute) };
}

/** Two shifts from six ascending minutes. The first has a break, and either can reach midnight or touch the other. */
const dayShiftsArbitrary = record({
  minutes: uniqueArray(buildMinuteArbitrary(5, 1435), { minLength: 6, maxLength: 6 }),
  layout: constantFrom("separate", "touching", "midnight"),
}).map(({ minutes, layout }) => {
  const [start, breakStart, breakEnd, end, secondStart, secondEnd] = minutes.toSorted(
    (first, second) => first - second,
  );
  return [
    { ...buildTimeRange(layout === "midnight" ? 0 : start, end), breaks: [buildTimeRange(breakStart, breakEnd)] },
    {
      ...buildTimeRange(layout === "touching" ? end : secondStart, layout === "midnight" ? 1440 : secondEnd),
      breaks: [],
    },
  ];
});

const rangeFields = { startMinute: buildMinuteArbitrary(-180, 1620), lengthMin: buildMinuteArbitrary(5, 120) };

const scenarioArbitrary = record({
  day: constantFrom(...DAYS),
  shiftsByDay: array(dayShiftsArbitrary, { minLength: 2, maxLength: 2 }),
  timeOff: array(record(rangeFields), { maxLength: 2 }),
  bookings: array(record({ ...rangeFields, status: constantFrom("confirmed", "completed", "no_show") }), {
    maxLength: 10,
  }),
  autoBreakRule: option(record({ afterMin: buildMinuteArbitrary(30, 240), breakMin: buildMinuteArbitrary(5, 60) })),
  durationMin: buildMinuteArbitrary(5, 150),
  bufferMin: buildMinuteArbitrary(0, 30),
  slotStepMin: constantFrom(5, 10, 15, 30),
  earliestMinute: integer({ min: -600, max: 600 }),
});

function listMinutes(startMinute, endMinute) {
  return Array.from({ length: endMinute - startMinute }, (_, index) => startMinute + index);
}

function coversMinute({ startMinute, lengthMin }, minute) {
  return startMinute <= minute && minute < startMinute + lengthMin;
}

/** Walks the minutes in order, ending a sequence after `breakMin` idle ones. */
function isAutoBreakViolated({ bookings, autoBreakRule }, candidate) {
  const countedBookings = [...bookings.filter(({ status }) => status !== "no_show"), candidate];
  let sequence = { bookedMin: 0, hasLateStart: false, hasCandidate: false };
  let idleMin = 0;
  for (let minute = -180; minute < 2000; minute++) {
    for (const booking of countedBookings) {
      if (booking.startMinute !== minute) continue;
      sequence.hasLateStart ||= sequence.bookedMin >= autoBreakRule.afterMin;
      sequence.hasCandidate ||= booking === candidate;
      sequence.bookedMin += booking.lengthMin;
    }
    idleMin = countedBookings.some((booking) => coversMinute(booking, minute)) ? 0 : idleMin + 1;
    if (idleMin !== autoBreakRule.breakMin) continue;
    if (sequence.hasCandidate) break;
    sequence = { bookedMin: 0, hasLateStart: false, hasCandidate: false };
  }
  return sequence.hasLateStart;
}

/** The reference implementation. It returns slots as elapsed minutes since local midnight. */
function listReferenceSlots(scenario) {
  const { day, shiftsByDay, timeOff, bookings, slotStepMin } = scenario;
  const listRangeMinutes = ({ start, end }, dayIndex) => {
    const wallMinutes = [start, end].map((time) => dayIndex * 1440 + toMinuteOfDay(time));
    return listMinutes(...wallMinutes.map((minute) => (minute >= day.changeMinute ? minute + day.changeMin : minute)));
  };
  const freeMinutes = new Set(
    shiftsByDay.flatMap((shifts, dayIndex) => shifts.flatMap((shift) => listRangeMinutes(shift, dayIndex))),
  );
  const blockedMinutes = [
    ...shiftsByDay.flatMap(([shift], dayIndex) => listRangeMinutes(shift.breaks[0], dayIndex)),
    ...[...timeOff, ...bookings.filter(({ status }) => status === "confirmed")].flatMap(({ startMinute, lengthMin }) =>
      listMinutes(startMinute, startMinute + lengthMin),
    ),
  ];
  for (const minute of blockedMinutes) freeMinutes.delete(minute);

  const lengthMin = scenario.durationMin + scenario.bufferMin;
  const gridMinutes = shiftsByDay[0].flatMap((shift) =>
    listRangeMinutes(shift, 0).filter((_, index) => index % slotStepMin === 0),
  );
  return [...new Set(gridMinutes)]
    .filter((startMinute) => startMinute >= scenario.earliestMinute)
    .filter((startMinute) =>
      listMinutes(startMinute, startMinute + lengthMin).every((minute) => freeMinutes.has(minute)),
    )
    .filter((startMinute) => !scenario.autoBreakRule || !isAutoBreakViolated(scenario, { startMinute, lengthMin }))
    .sort((first, second) => first - second);
}

function computeAvailability(scenario) {
  const { day, shiftsByDay, autoBreakRule } = scenario;
  const date = day.midnight.slice(0, 10);
  const toMs = (minute) => Date.parse(day.midnight) + minute * MINUTE_MS;
  const toInterval = ({ startMinute, lengthMin, status }) => ({
    startMs: toMs(startMinute),
    endMs: toMs(startMinute + lengthMin),
    status,
  });
  const schedule = buildSchedule({
    timeZone: day.timeZone,
    shifts: shiftsByDay.flatMap((shifts, dayIndex) =>
      shifts.map((shift) => ({ ...shift, weekday: getWeekday(addDaysToDate(date, dayIndex)) })),
    ),
    timeOff: scenario.timeOff.map(toInterval),
    bookings: scenario.bookings.map(toInterval),
    autoBreakRule,
  });
  const bookingWindow = { earliestStartMs: toMs(scenario.earliestMinute), lastDate: date };
  const [{ slots }] = listAvailability([schedule], buildDateRange(date, 1), { ...scenario, bookingWindow });
  return { schedule, slots, slotMinutes: slots.map((startMs) => (startMs - toMs(0)) / MINUTE_MS) };
}

it("offers the same slots as a minute-by-minute reference", () => {
  assert(
    property(scenarioArbitrary, (scenario) => {
      expect(computeAvailability(scenario).slotMinutes).toEqual(listReferenceSlots(scenario));
    }),
    RUN_OPTIONS,
  );
});

it("offers clients only slots that staff can book without a conflict", () => {
  assert(
    property(scenarioArbitrary, (scenario) => {
      const { schedule, slots } = computeAvailability(scenario);

      expect(slots.filter((startMs) => findBookingConflict(schedule, getOccupiedInterval(startMs, scenario)))).toEqual(
        [],
      );
    }),
    RUN_OPTIONS,
  );
});
