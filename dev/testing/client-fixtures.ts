import type { Booking, BookingDetail } from "@/shared/schemas/booking";
import type { CreateBookingInput } from "@/shared/schemas/booking-input";
import type { ClientProfile, CreateClientInput } from "@/shared/schemas/client";
import { updateBooking } from "./change-booking";
import { createStaffBooking, readBody, type TestBusiness, type TestSalon } from "./fixtures";

/** Creates a client record, Mia Kranz, that is linked to no user. */
export function createClient(
  { business, owner }: TestBusiness,
  overrides?: Partial<CreateClientInput>,
): Promise<ClientProfile> {
  return readBody(owner.api.post(`/businesses/${business.id}/clients`).send({ name: "Mia Kranz", ...overrides }));
}

/** Returns the client's profile as the owner sees it. */
export function getClient({ owner }: TestBusiness, clientId: string): Promise<ClientProfile> {
  return readBody(owner.api.get(`/clients/${clientId}`));
}

/** Creates a booking at a past Berlin time and marks it as completed, or with `status`. */
export async function createPastVisit(
  salon: TestSalon,
  berlinTime: string,
  { status = "completed", ...overrides }: Partial<CreateBookingInput> & { status?: "completed" | "no_show" } = {},
): Promise<Booking> {
  const booking = await createStaffBooking(salon, berlinTime, { allowOutsideHours: true, ...overrides });
  return updateBooking(salon.owner, booking, { status });
}

export async function listPendingReminderChannels({ owner }: TestBusiness, bookingId: string): Promise<string[]> {
  const { reminders } = await readBody<BookingDetail>(owner.api.get(`/bookings/${bookingId}`));
  return reminders.filter(({ status }) => status === "pending").map(({ channel }) => channel);
}
