import { getWeekday } from "@/shared/scheduling/local-date";
import type { Booking } from "@/shared/schemas/booking";
import type { List } from "@/shared/schemas/common";
import type { CreateSeriesInput } from "@/shared/schemas/series";
import { updateBooking } from "./change-booking";
import {
  createEmployee,
  createSalon,
  readBody,
  type ServerAddresses,
  type TestSalon,
  type TestStaffMember,
  type TestUser,
} from "./fixtures";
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

/** Creates a salon with an employee's series, whose last visit the owner has taken over. */
export async function createSharedSeries(
  server: ServerAddresses,
  berlinTime: string,
): Promise<{ owner: TestStaffMember; employee: TestStaffMember; first: Booking }> {
  const salon = await createSalon(server);
  const { owner } = salon;
  const employee = await createEmployee(salon);
  const [first, , third] = await createSeries(salon, berlinTime, { staffId: employee.staffId });
  if (!first || !third) throw new Error("series has fewer than 3 visits");
  await updateBooking(owner, third, { staffId: owner.staffId });
  return { owner, employee, first };
}

/** Returns the field `fieldName` of each visit that `user` sees in the series of `booking`. */
export async function listSeriesValues<FieldName extends keyof Booking>(
  user: TestUser,
  booking: Booking,
  fieldName: FieldName,
): Promise<Booking[FieldName][]> {
  const { items } = await readBody<List<Booking>>(user.api.get(`/bookings/${booking.id}/series`));
  return items.map((item) => item[fieldName]);
}
