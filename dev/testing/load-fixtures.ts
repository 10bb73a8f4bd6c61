import { addDaysToDate } from "@/shared/scheduling/local-date";
import { fromMinuteOfDay } from "@/shared/scheduling/local-time";
import { toLocalDate } from "@/shared/scheduling/time-zone";
import type { CreateBookingInput } from "@/shared/schemas/booking-input";
import { buildBookingInput, createSalon, setDailyHours, type ServerAddresses, type TestSalon } from "./fixtures";
import { TEST_TIME_ZONE } from "./test-time";

const FIRST_DATE = addDaysToDate(toLocalDate(Date.now(), TEST_TIME_ZONE), 7);
const SLOTS_PER_DAY = 8;

/** Creates a salon that opens every day, for servers that run on the system clock. */
export async function createDailySalon(server: ServerAddresses): Promise<TestSalon> {
  const salon = await createSalon(server);
  await setDailyHours(salon.owner, { shift: "09:00-17:00" });
  return salon;
}

/** Returns a different free Berlin time for each `slotIndex`, from a week after today. */
export function getFutureSlot(slotIndex: number): string {
  const date = addDaysToDate(FIRST_DATE, Math.floor(slotIndex / SLOTS_PER_DAY));
  return `${date} ${fromMinuteOfDay((9 + (slotIndex % SLOTS_PER_DAY)) * 60)}`;
}

/** Builds the owner's booking for a new client whose address is `client<slotIndex>@example.com`. */
export function buildNumberedBooking(salon: TestSalon, slotIndex: number): CreateBookingInput {
  const client = { name: `Client ${slotIndex}`, email: `client${slotIndex}@example.com` };
  return buildBookingInput(salon, getFutureSlot(slotIndex), { source: "staff", client });
}
