import { and, eq } from "drizzle-orm";
import { bookings, services, type UserRow } from "@/drizzle/schema";
import { requireOwner } from "@/server/access/membership";
import { isUpcomingBooking, listBookings } from "@/server/bookings/queries";
import type { ServerContext } from "@/server/context";
import { ConflictError } from "@/server/http/errors";
import { runScheduleTransaction } from "@/server/schedule/run-schedule-transaction";
import { getService } from "./queries";

export async function deleteService(context: ServerContext, user: UserRow, serviceId: string): Promise<void> {
  const { businessId } = await getService(context.db, serviceId);
  await runScheduleTransaction(context, businessId, async ({ db, business, now }) => {
    await requireOwner(db, user, businessId);

    const upcomingBookings = await listBookings(
      db,
      business,
      and(eq(bookings.serviceId, serviceId), isUpcomingBooking(now)),
    );
    if (upcomingBookings.length > 0) {
      const message = `service ${serviceId} has ${upcomingBookings.length} future bookings`;
      throw new ConflictError("has_future_bookings", message, upcomingBookings);
    }
    await db.update(services).set({ archived: true, deletedAt: now }).where(eq(services.id, serviceId));
  });
}
