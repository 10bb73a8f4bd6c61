import { toInstantMs, toLocalTime } from "@/shared/scheduling/time-zone";

export const TEST_TIME_ZONE = "Europe/Berlin";

/** Monday, 8 March 2027, 10:20 in Berlin. The clock of every test server is fixed at this instant. */
export const TEST_NOW = "2027-03-08T09:20:00.000Z";

/** Converts a Berlin wall-clock time such as `2027-03-09 09:00` to an ISO 8601 instant. */
export function parseBerlinTime(dateTime: string): string {
  return new Date(toInstantMs(dateTime.slice(0, 10), dateTime.slice(11), TEST_TIME_ZONE)).toISOString();
}

/** Converts instants to Berlin wall-clock times such as `09:00`. */
export function formatSlotTimes(slots: (string | number)[]): string[] {
  return slots.map((slot) => toLocalTime(new Date(slot).getTime(), TEST_TIME_ZONE));
}
