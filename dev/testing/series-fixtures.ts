import { getWeekday } from "@/shared/scheduling/local-date";
import type { Booking } from "@/shared/schemas/booking";
import type { List } from "@/shared/schemas/common";
import type { CreateSeriesInput } from "@/shared/schemas/series";
import { readBody, type TestSalon } from "./fixtures";
import { parseBerlinTime } from "./test-time";

/** Builds three weekly visits with the salon's owner, from a Berlin time such as `2027-03-09 09:00`. */
export function buildSeriesInput(
  salon: TestSalon,
  berlinTime: string,
  overrides?: Partial<CreateSeriesInput>,
): CreateSeriesInput {
  return {
    serviceId: salon.service.id,
    staffId: salon.owner.staffId,
    startAt: parseBerlinTime(berlinTime),
    recurrence: { intervalWeeks: 1, weekdays: [getWeekday(berlinTime.slice(0, 10))], visitCount: 3 },
    ...overrides,
  };
}

/** Books `buildSeriesInput` as the owner and returns the bookings, earliest first. */
export async function createSeries(
  salon: TestSalon,
  berlinTime: string,
  overrides?: Partial<CreateSeriesInput>,
): Promise<Booking[]> {
  const request = salon.owner.api.post("/series").send(buildSeriesInput(salon, berlinTime, overrides));
  return (await readBody<List<Booking>>(request)).items;
}
