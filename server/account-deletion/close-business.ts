import { eq } from "drizzle-orm";
import { businesses, closedDates, services, type UserRow } from "@/drizzle/schema";
import { cancelMatchingBookings } from "@/server/bookings/cancel-matching-bookings";
import { isUpcomingBooking } from "@/server/bookings/queries";
import type { ScheduleTransaction } from "@/server/schedule/run-schedule-transaction";

/**
 * Cancels every upcoming booking with notice and erases the business's contact fields and free text. Clearing `active`
 * ends the staff's access and disables the booking code. The notices still need their recipients, so
 * `eraseClosedBusinesses` erases those later.
 */
export async function closeBusiness(transaction: ScheduleTransaction, owner: UserRow): Promise<void> {
  const { db, business, now } = transaction;
  await cancelMatchingBookings(transaction, isUpcomingBooking(now), { actorId: owner.id });
  await db
    .update(businesses)
    .set({ active: false, phone: "", email: "", address: null })
    .where(eq(businesses.id, business.id));
  await db.update(services).set({ description: null }).where(eq(services.businessId, business.id));
  await db.delete(closedDates).where(eq(closedDates.businessId, business.id));
}
