import type { Booking } from "@/shared/schemas/booking";
import type { CreateBookingInput } from "@/shared/schemas/booking-input";
import { updateBooking } from "./change-booking";
import { createStaffBooking, type TestSalon } from "./fixtures";

/** Creates a booking at a past Berlin time such as `2027-03-01 09:00`, also outside hours, and sets its `status`. */
export async function createMarkedBooking(
  salon: TestSalon,
  berlinTime: string,
  status: "completed" | "no_show",
  overrides?: Partial<CreateBookingInput>,
): Promise<Booking> {
  const booking = await createStaffBooking(salon, berlinTime, { allowOutsideHours: true, ...overrides });
  return updateBooking(salon.owner, booking, { status });
}
