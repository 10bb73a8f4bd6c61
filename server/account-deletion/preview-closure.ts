import { and, count, eq, sql } from "drizzle-orm";
import { bookings, clients } from "@/drizzle/schema";
import { isUpcomingBooking } from "@/server/bookings/queries";
import { clientHasEmail } from "@/server/clients/queries";
import type { ServerContext } from "@/server/context";
import { listStaffMemberRows } from "@/server/staff/queries";
import { MAX_PHONE_ONLY_CLIENT_COUNT, type Closure } from "@/shared/schemas/account-deletion";
import type { Business } from "@/shared/schemas/business";

export async function previewClosure({ db, clock }: ServerContext, business: Business): Promise<Closure> {
  const isAffectedBooking = and(eq(bookings.businessId, business.id), isUpcomingBooking(clock.getNow()));
  const earliestStartAt = sql`min(${bookings.startAt})`.mapWith(bookings.startAt);
  const bookedClients = await db
    .select({
      id: clients.id,
      name: clients.name,
      phone: clients.phone,
      hasEmail: clientHasEmail,
      nextStartAt: earliestStartAt,
      bookingCount: count(),
    })
    .from(bookings)
    .innerJoin(clients, eq(clients.id, bookings.clientId))
    .where(isAffectedBooking)
    .groupBy(clients.id)
    .orderBy(earliestStartAt, clients.id);
  const clientsWithoutEmail = bookedClients.filter(({ hasEmail }) => !hasEmail);
  const phoneOnlyClients = clientsWithoutEmail.flatMap(({ id, name, phone, nextStartAt, bookingCount }) =>
    phone ? { id, name, phone, nextStartAt: nextStartAt.toISOString(), bookingCount } : [],
  );
  const staffRows = await listStaffMemberRows(db, business.id);

  return {
    business,
    bookingCount: await db.$count(bookings, isAffectedBooking),
    employeeCount: staffRows.filter(({ role, userId }) => role === "staff" && userId !== null).length,
    emailedClientCount: bookedClients.length - clientsWithoutEmail.length,
    phoneOnlyClientCount: phoneOnlyClients.length,
    unreachableClientCount: clientsWithoutEmail.length - phoneOnlyClients.length,
    phoneOnlyClients: phoneOnlyClients.slice(0, MAX_PHONE_ONLY_CLIENT_COUNT),
  };
}
