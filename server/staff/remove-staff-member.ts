import { eq } from "drizzle-orm";
import { bookings, type UserRow } from "@/drizzle/schema";
import { requireOwner } from "@/server/access/membership";
import { rejectUpcomingBookings } from "@/server/bookings/reject-upcoming-bookings";
import type { ServerContext } from "@/server/context";
import { ConflictError } from "@/server/http/errors";
import { deletePhoto } from "@/server/photos/queries";
import { runScheduleTransaction } from "@/server/schedule/run-schedule-transaction";
import { getStaffMemberRow, updateStaffMemberRow } from "./queries";
import { replaceStaffServices } from "./replace-staff-services";

/** Ends the person's access and erases their contact details and photo. Past bookings keep their name and colour. */
export async function removeStaffMember(context: ServerContext, user: UserRow, staffId: string): Promise<void> {
  const { businessId } = await getStaffMemberRow(context.db, staffId);
  await runScheduleTransaction(context, businessId, async (transaction) => {
    const { db, now } = transaction;
    await requireOwner(db, user, businessId);
    const { role, photoId } = await getStaffMemberRow(db, staffId);
    if (role === "owner") throw new ConflictError("owner_not_removable", `staff member ${staffId} is the owner`);
    await rejectUpcomingBookings(transaction, eq(bookings.staffId, staffId), `staff member ${staffId}`);

    await updateStaffMemberRow(db, staffId, { removedAt: now, bookable: false, email: null, phone: null });
    await replaceStaffServices(transaction, staffId, []);
    if (photoId) await deletePhoto(db, photoId);
  });
}
