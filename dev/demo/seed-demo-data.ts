import { subHours } from "date-fns/subHours";
import type { UserRow } from "@/drizzle/schema";
import { getAvailability } from "@/server/availability/get-availability";
import { cancelBooking } from "@/server/bookings/cancel-booking";
import { createBooking } from "@/server/bookings/create-booking";
import { updateBooking } from "@/server/bookings/update-booking";
import type { ServerContext } from "@/server/context";
import { addDaysToDate } from "@/shared/scheduling/local-date";
import { toLocalDate } from "@/shared/scheduling/time-zone";
import type { Booking } from "@/shared/schemas/booking";
import type { CreateBookingInput } from "@/shared/schemas/booking-input";
import { createDemoBusiness, insertDemoUser, type CreatedDemoBusiness } from "./create-demo-business";
import { DEMO_CLINIC, DEMO_SALON } from "./demo-businesses";
import { DEMO_LOGINS } from "./demo-logins";
import { insertDemoBookings, insertDemoClients, insertDerivedRows } from "./insert-demo-bookings";

interface DemoBooking extends Partial<CreateBookingInput> {
  user: UserRow;
  serviceIndex?: number;
  /** The earliest date of the booking, relative to today. */
  daysAhead: number;
  /** When the booking was made. */
  hoursAgo: number;
}

function buildEarlierContext(context: ServerContext, hourCount: number): ServerContext {
  return { ...context, clock: { getNow: () => subHours(context.clock.getNow(), hourCount) } };
}

/** Books a free morning slot through the real operation, which also fills the inbox, the reminders and the mailbox. */
async function bookFreeSlot(
  context: ServerContext,
  { business, services }: CreatedDemoBusiness,
  demoBooking: DemoBooking,
): Promise<Booking> {
  const { user, serviceIndex = 0, daysAhead, hoursAgo, ...fields } = demoBooking;
  const earlierContext = buildEarlierContext(context, hoursAgo);
  const date = addDaysToDate(toLocalDate(context.clock.getNow().getTime(), business.timeZone), daysAhead);
  const selection = { serviceId: services[serviceIndex]?.id ?? "", staffId: "any" };
  const { days } = await getAvailability(earlierContext, user, { ...selection, date, dayCount: 7 });
  const startAt = days.flatMap(({ slots }) => slots)[4];
  if (!startAt) throw new Error(`${business.name} has no free slot in the week from ${date}`);
  return createBooking(earlierContext, user, { ...selection, startAt, ...fields });
}

async function createRecentActivity(
  context: ServerContext,
  salon: CreatedDemoBusiness,
  clinic: CreatedDemoBusiness,
): Promise<void> {
  const mia = await insertDemoUser(context, { ...DEMO_LOGINS.client, phone: "+19715550142" });
  const theo = await insertDemoUser(context, { name: "Theo Marsh", email: "theo@example.com" });

  const lastVisit = await bookFreeSlot(context, salon, { user: mia, daysAhead: -42, hoursAgo: 45 * 24 });
  await updateBooking(buildEarlierContext(context, 40 * 24), salon.owner, lastVisit.id, {
    version: 1,
    status: "completed",
  });
  await bookFreeSlot(context, clinic, { user: mia, daysAhead: 18, hoursAgo: 72 });

  const phoneClient = { name: "Walter Brandt", phone: "971 555 0177" };
  await bookFreeSlot(context, salon, {
    user: salon.owner,
    serviceIndex: 3,
    daysAhead: 1,
    hoursAgo: 48,
    source: "staff",
    client: phoneClient,
  });
  const cancelled = await bookFreeSlot(context, salon, { user: theo, serviceIndex: 2, daysAhead: 3, hoursAgo: 30 });
  const moved = await bookFreeSlot(context, salon, { user: theo, serviceIndex: 3, daysAhead: 5, hoursAgo: 29 });
  await cancelBooking(buildEarlierContext(context, 24), theo, cancelled.id, { version: 1 });
  await updateBooking(buildEarlierContext(context, 2), theo, moved.id, { version: 1, startAt: cancelled.startAt });
  await bookFreeSlot(context, salon, {
    user: mia,
    daysAhead: 1,
    hoursAgo: 1,
    note: "Keep the length, tidy the layers.",
  });
}

/** Creates a busy salon and a solo clinic, with dates relative to the context's clock. */
export async function seedDemoData(context: ServerContext): Promise<void> {
  const salon = await createDemoBusiness(context, DEMO_SALON);
  const clinic = await createDemoBusiness(context, DEMO_CLINIC);
  await createRecentActivity(context, salon, clinic);

  await insertDemoClients(context, salon.business.id, DEMO_SALON.clientCount);
  await insertDemoClients(context, clinic.business.id, DEMO_CLINIC.clientCount);
  for (const { business, services } of [salon, clinic]) await insertDemoBookings(context, business, services);
  await insertDerivedRows(context);
}
