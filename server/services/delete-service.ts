import { eq } from "drizzle-orm";
import { bookings, services, type UserRow } from "@/drizzle/schema";
import { requireOwner } from "@/server/access/membership";
import { rejectUpcomingBookings } from "@/server/bookings/reject-upcoming-bookings";
import type { ServerContext } from "@/server/context";
import { runScheduleTransaction } from "@/server/schedule/run-schedule-transaction";
import { getService } from "./queries";

export async function deleteService(context: ServerContext, user: UserRow, serviceId: string): Promise<void> {
  const { businessId } = await getService(context.db, serviceId);
  await runScheduleTransaction(context, businessId, async (transaction) => {
    const { db, now } = transaction;
    await requireOwner(db, user, businessId);
    await rejectUpcomingBookings(transaction, eq(bookings.serviceId, serviceId), `service ${serviceId}`);
    await db.update(services).set({ archived: true, deletedAt: now }).where(eq(services.id, serviceId));
  });
}
