import { randomUUID } from "node:crypto";
import { addMinutes } from "date-fns/addMinutes";
import { computeGridMetrics, type GridMetrics } from "@/app/calendar/layout/grid-metrics";
import type { CachedDay } from "@/lib/calendar-cache/cached-day";
import type { LocalDate } from "@/shared/scheduling/local-date";
import type { Booking } from "@/shared/schemas/booking";
import type { CalendarColumn, CalendarStaffMember } from "@/shared/schemas/calendar";
import type { InstantRange } from "@/shared/schemas/common";
import { parseBerlinTime, TEST_NOW, TEST_TIME_ZONE } from "./test-time";

export const BUSINESS_ID = randomUUID();

export const STAFF_MEMBER: CalendarStaffMember = {
  id: randomUUID(),
  name: "Ana Silva",
  title: "Stylist",
  colour: "#8B5CF6",
  photoId: null,
  bookable: true,
  isRemoved: false,
};

/** Builds a range from Berlin times such as `09:00-12:00`. */
export function buildInstantRange(times: string, date: LocalDate = "2027-03-09"): InstantRange {
  return {
    startAt: parseBerlinTime(`${date} ${times.slice(0, 5)}`),
    endAt: parseBerlinTime(`${date} ${times.slice(6)}`),
  };
}

/** Builds a confirmed booking without a buffer at a Berlin time such as `2027-03-09 09:00`. */
export function buildCalendarBooking(berlinTime: string, durationMin: number, overrides?: Partial<Booking>): Booking {
  const startAt = parseBerlinTime(berlinTime);
  return {
    id: randomUUID(),
    businessId: BUSINESS_ID,
    serviceId: randomUUID(),
    serviceName: "Cut & finish",
    staffId: STAFF_MEMBER.id,
    staffName: STAFF_MEMBER.name,
    staffColour: STAFF_MEMBER.colour,
    clientId: randomUUID(),
    clientName: "Lena Fischer",
    clientPhone: "+491713920042",
    seriesId: null,
    startAt,
    endAt: addMinutes(startAt, durationMin).toISOString(),
    bufferMin: 0,
    priceMinor: 2500,
    currency: "EUR",
    status: "confirmed",
    source: "client",
    note: null,
    staffNote: null,
    isOutsideHours: false,
    version: 1,
    createdAt: TEST_NOW,
    updatedAt: TEST_NOW,
    ...overrides,
  };
}

/** Builds a column with a shift from 09:00 to 12:00, on 2027-03-09 by default. */
export function buildColumn({ date = "2027-03-09", ...overrides }: Partial<CalendarColumn> = {}): CalendarColumn {
  const shifts = [buildInstantRange("09:00-12:00", date)];
  return {
    staffId: STAFF_MEMBER.id,
    date,
    isClosed: false,
    shifts,
    breaks: [],
    timeOff: [],
    bookings: [],
    ...overrides,
  };
}

export function buildCachedDay(date: LocalDate, bookings: Booking[] = []): CachedDay {
  return {
    businessId: BUSINESS_ID,
    date,
    fetchedAtMs: Date.parse(TEST_NOW),
    timeZone: TEST_TIME_ZONE,
    staff: [STAFF_MEMBER],
    columns: [buildColumn({ date, bookings })],
  };
}

/** Builds a day with 20 staff members, named `Staff1` to `Staff20`, who have 15 bookings each. */
export function buildLargeCachedDay(date: LocalDate): CachedDay {
  const staff = Array.from({ length: 20 }, (_, index) => ({
    ...STAFF_MEMBER,
    id: randomUUID(),
    name: `Staff${index + 1}`,
  }));
  const times = Array.from({ length: 15 }, (_, index) => `${date} ${String(index + 7).padStart(2, "0")}:00`);
  const columns = staff.map(({ id: staffId }) =>
    buildColumn({ date, staffId, bookings: times.map((time) => buildCalendarBooking(time, 30, { staffId })) }),
  );
  return { ...buildCachedDay(date), staff, columns };
}

/** Builds metrics in which a minute is one point high and a column 100 points wide. */
export function buildGridMetrics(overrides?: Partial<GridMetrics>): GridMetrics {
  const metrics = computeGridMetrics({
    mode: "day",
    timeZone: TEST_TIME_ZONE,
    slotStepMin: 15,
    columnCount: 3,
    screenWidth: 350,
    systemFontScale: 1,
    isZoomed: false,
  });
  return { ...metrics, minuteHeight: 1, minBlockHeight: 15, ...overrides };
}
