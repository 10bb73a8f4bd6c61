import { toLocalDate, toLocalTime } from "@/shared/scheduling/time-zone";
import type { Booking, BookingDetail } from "@/shared/schemas/booking";
import type { UpdateUserInput } from "@/shared/schemas/user";
import {
  createClientBooking,
  createSalon,
  createStaffBooking,
  createUser,
  readBody,
  type ServerAddresses,
  type TestSalon,
  type TestUser,
} from "./fixtures";
import { registerDevice } from "./jobs";
import { TEST_TIME_ZONE } from "./test-time";

const DEFAULT_START = "2027-03-09 15:00";

interface ReminderScenario {
  salon: TestSalon;
  booking: Booking;
}

/** Books in a new salon as a new user who has a phone number, a device and `settings`. */
export async function bookAsClient(
  server: ServerAddresses,
  settings: UpdateUserInput = {},
  berlinTime = DEFAULT_START,
): Promise<ReminderScenario & { client: TestUser }> {
  const salon = await createSalon(server);
  const client = await createUser(server, { phone: "+4915123456789" });
  await readBody(client.api.patch("/me").send(settings));
  await registerDevice(client);
  return { salon, client, booking: await createClientBooking(salon, client, berlinTime) };
}

/** Books in a new salon as its owner, for a new client Mia Kranz who has only `contact`. */
export async function bookWithoutAccount(
  server: ServerAddresses,
  contact: { email?: string; phone?: string },
  berlinTime = DEFAULT_START,
): Promise<ReminderScenario> {
  const salon = await createSalon(server);
  return { salon, booking: await createStaffBooking(salon, berlinTime, { client: { name: "Mia Kranz", ...contact } }) };
}

/** Returns rows such as `03-08 15:00 push pending`, in Berlin time. */
export async function listReminders({ salon, booking }: ReminderScenario): Promise<string[]> {
  const { reminders } = await readBody<BookingDetail>(salon.owner.api.get(`/bookings/${booking.id}`));
  return reminders.map(({ sendAt, channel, status }) => {
    const date = toLocalDate(Date.parse(sendAt), TEST_TIME_ZONE).slice(5);
    return `${date} ${toLocalTime(Date.parse(sendAt), TEST_TIME_ZONE)} ${channel} ${status}`;
  });
}
