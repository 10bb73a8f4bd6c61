import type { Availability } from "@/shared/schemas/availability";
import type { ClosedPeriod } from "@/shared/schemas/closed-period";
import type { InstantRange } from "@/shared/schemas/common";
import type { AutoBreakRule, DayShift, Shift, ShiftOverride } from "@/shared/schemas/hours";
import type { TimeOff } from "@/shared/schemas/time-off";
import { readBody, type TestBusiness, type TestSalon, type TestStaffMember } from "./fixtures";
import { formatSlotTimes, parseBerlinTime } from "./test-time";

/** Builds a range from Berlin times such as `2027-03-09 09:00`. */
export function buildBerlinRange(start: string, end: string): InstantRange {
  return { startAt: parseBerlinTime(start), endAt: parseBerlinTime(end) };
}

export async function setWeeklyHours(
  { api, staffId }: TestStaffMember,
  shifts: Shift[],
  autoBreakRule: AutoBreakRule | null = null,
): Promise<void> {
  await readBody(api.put(`/staff/${staffId}/hours`).send({ shifts, autoBreakRule }));
}

export function createTimeOff(
  { api, staffId }: Pick<TestStaffMember, "api" | "staffId">,
  berlinStart: string,
  berlinEnd: string,
  reason?: string,
): Promise<TimeOff> {
  return readBody(api.post(`/staff/${staffId}/time-off`).send({ ...buildBerlinRange(berlinStart, berlinEnd), reason }));
}

export function createShiftOverride(
  { api, staffId }: TestStaffMember,
  date: string,
  shifts: DayShift[],
): Promise<ShiftOverride> {
  return readBody(api.put(`/staff/${staffId}/shift-overrides/${date}`).send({ shifts }));
}

export function createClosedPeriod(
  { business, owner }: TestBusiness,
  firstDate: string,
  lastDate: string,
  reason?: string,
): Promise<ClosedPeriod> {
  return readBody(owner.api.post(`/businesses/${business.id}/closed-dates`).send({ firstDate, lastDate, reason }));
}

/** Returns the Berlin start times at which `staffId` offers the salon's service on `date`. */
export async function listSlotTimes({ owner, service }: TestSalon, date: string, staffId = "any"): Promise<string[]> {
  const query = { serviceId: service.id, staffId, date };
  const { days } = await readBody<Availability>(owner.api.get("/availability").query(query));
  return formatSlotTimes(days.flatMap(({ slots }) => slots));
}
