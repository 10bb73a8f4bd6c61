import { and, eq } from "drizzle-orm";
import { reminders, type UserRow } from "@/drizzle/schema";
import { requireBookingAccess } from "@/server/bookings/booking-access";
import type { ServerContext } from "@/server/context";
import { ForbiddenError, NotFoundError } from "@/server/http/errors";
import { publishChange } from "@/server/live/changes";

/**
 * Records that a staff member sent an `sms` reminder from their phone. The text is already sent, so this succeeds
 * even if the booking has started or was cancelled while the composer was open.
 */
export async function markTextSent({ db }: ServerContext, user: UserRow, reminderId: string): Promise<void> {
  const isText = and(eq(reminders.id, reminderId), eq(reminders.channel, "sms"));
  const [reminder] = await db.select().from(reminders).where(isText);
  if (!reminder) throw new NotFoundError("text", reminderId);
  const { business, member } = await requireBookingAccess(db, user, reminder.bookingId);
  if (!member) throw new ForbiddenError(`a client cannot mark text ${reminderId} as sent`);

  await db.update(reminders).set({ status: "sent" }).where(isText);
  await publishChange(db, { scope: "bookings", businessId: business.id });
}
