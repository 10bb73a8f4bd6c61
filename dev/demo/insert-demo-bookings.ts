import { millisecondsInMinute } from "date-fns/constants";
import { min } from "date-fns/min";
import { subDays } from "date-fns/subDays";
import { subHours } from "date-fns/subHours";
import { sql } from "drizzle-orm";
import { createRandom } from "@/dev/create-random";
import { bookings, clients } from "@/drizzle/schema";
import { buildBookingTimes, toOccupiedInterval } from "@/server/bookings/booking-times";
import type { ServerContext } from "@/server/context";
import { loadStaffSchedules } from "@/server/schedule/load-schedules";
import { findBookingConflict } from "@/shared/scheduling/booking-conflict";
import { addDaysToDate, countDaysBetween, listDates } from "@/shared/scheduling/local-date";
import { toLocalDate } from "@/shared/scheduling/time-zone";
import { getWorkDay } from "@/shared/scheduling/working-time";
import type { BookingStatus } from "@/shared/schemas/booking";
import type { Business } from "@/shared/schemas/business";
import type { Service } from "@/shared/schemas/service";
import { buildClients } from "./build-clients";

const HISTORY_DAY_COUNT = 56;
const FUTURE_DAY_COUNT = 21;

const random = createRandom(2027);

function pickStatus(endAt: Date, now: Date): BookingStatus {
  if (endAt > subHours(now, 1)) return "confirmed";
  return random.getFraction() < 0.94 ? "completed" : random.pickItem(["no_show", "cancelled"] as const);
}

/** The probability that a booking starts at a free step. It falls for dates that are further ahead. */
function getBookingProbability(daysAhead: number): number {
  return daysAhead <= 0 ? 0.55 : 0.3 / (1 + daysAhead / 2);
}

/** Inserts eight weeks of history and three weeks of future bookings directly, so nobody is notified. */
export async function insertDemoBookings(
  { db, clock }: ServerContext,
  business: Business,
  services: Service[],
): Promise<void> {
  const { id: businessId, timeZone, currency } = business;
  const now = clock.getNow();
  const today = toLocalDate(now.getTime(), timeZone);
  const dateRange = {
    firstDate: addDaysToDate(today, -HISTORY_DAY_COUNT),
    lastDate: addDaysToDate(today, FUTURE_DAY_COUNT),
  };
  const clientRows = await db
    .select({ id: clients.id })
    .from(clients)
    .where(sql`business_id = ${businessId} and user_id is null`);
  const schedules = await loadStaffSchedules(db, {
    staffIds: services.flatMap(({ staffIds }) => staffIds),
    timeZone,
    dateRange,
  });

  for (const schedule of schedules) {
    const offeredServices = services.filter(({ staffIds }) => staffIds.includes(schedule.staffId));
    const shifts = listDates(dateRange).flatMap((date) => getWorkDay(schedule, date).shifts);
    const rows: (typeof bookings.$inferInsert)[] = [];
    for (const shift of shifts) {
      const probability = getBookingProbability(countDaysBetween(today, toLocalDate(shift.startMs, timeZone)));
      for (let startMs = shift.startMs; startMs < shift.endMs; startMs += business.slotStepMin * millisecondsInMinute) {
        const service = random.pickItem(offeredServices);
        const times = buildBookingTimes(new Date(startMs), service);
        if (random.getFraction() > probability || findBookingConflict(schedule, toOccupiedInterval(times))) continue;

        schedule.bookings.push({ ...toOccupiedInterval(times), status: "confirmed" });
        const createdAt = subDays(min([times.startAt, now]), random.pickItem([2, 4, 9]));
        rows.push({
          ...times,
          businessId,
          currency,
          serviceId: service.id,
          serviceName: service.name,
          priceMinor: service.priceMinor,
          staffId: schedule.staffId,
          clientId: random.pickItem(clientRows).id,
          status: pickStatus(times.endAt, now),
          source: random.getFraction() < 0.75 ? "client" : "staff",
          createdAt,
          updatedAt: createdAt,
        });
      }
    }
    await db.insert(bookings).values(rows);
  }
}

export async function insertDemoClients(
  { db, clock }: ServerContext,
  businessId: string,
  clientCount: number,
): Promise<void> {
  await db.insert(clients).values(buildClients(businessId, clientCount, subDays(clock.getNow(), HISTORY_DAY_COUNT)));
}

/** Adds what the booking operations would have stored for the directly inserted rows. */
export async function insertDerivedRows({ db, clock }: ServerContext): Promise<void> {
  await db.execute(sql`
    insert into booking_events (booking_id, booking_version, type, actor_id, at, after)
    select bookings.id, 1, 'created', case when source = 'staff' then owner_id end, created_at, jsonb_build_object(
      'serviceId', service_id, 'staffId', staff_id, 'startAt', start_at, 'endAt', end_at,
      'status', 'confirmed', 'priceMinor', price_minor)
    from bookings join businesses on businesses.id = business_id
    on conflict do nothing`);
  await db.execute(sql`
    insert into reminders (booking_id, offset_min, send_at, channel, status)
    select bookings.id, 24 * 60, start_at - interval '24 hours', 'sms', 'pending'
    from bookings join clients on clients.id = client_id
    where email is null and start_at > ${clock.getNow()}
      and not exists (select from reminders where booking_id = bookings.id)`);
  await db.execute(sql`
    update clients set no_show_count = (select count(*) from bookings where client_id = clients.id and status = 'no_show')`);
}
