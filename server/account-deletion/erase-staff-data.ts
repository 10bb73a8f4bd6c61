import { and, eq, inArray, isNull, or, type SQL } from "drizzle-orm";
import { staffMembers, timeOff, type StaffMemberRow, type UserRow } from "@/drizzle/schema";
import type { Database } from "@/server/db/database";
import { deletePhoto } from "@/server/photos/queries";
import type { ScheduleTransaction } from "@/server/schedule/run-schedule-transaction";
import { ERASED_STAFF_NAME } from "@/shared/format/erased-names";

/** The app shows an accepted invite without a `userId` as a deleted account. */
const ERASED_STAFF_VALUES: Partial<StaffMemberRow> = {
  userId: null,
  inviteStatus: "accepted",
  name: ERASED_STAFF_NAME,
  email: null,
  phone: null,
  bookable: false,
};

/** Erases the personal data of the staff members that match `condition`. Their rows and bookings stay. */
export async function anonymizeStaffMembers(db: Database, condition: SQL | undefined): Promise<void> {
  const rows = await db.update(staffMembers).set(ERASED_STAFF_VALUES).where(condition).returning();
  const staffIds = rows.map(({ id }) => id);
  await db.update(timeOff).set({ reason: null }).where(inArray(timeOff.staffId, staffIds));
  for (const { photoId } of rows) {
    if (photoId) await deletePhoto(db, photoId);
  }
}

/** Erases `user` from the business's team: as a current or removed staff member, and as the recipient of an invite. */
export async function eraseStaffData({ db, business }: ScheduleTransaction, user: UserRow): Promise<void> {
  const isInBusiness = eq(staffMembers.businessId, business.id);
  const hasUserEmail = eq(staffMembers.email, user.email);
  const isInvite = and(isNull(staffMembers.userId), hasUserEmail);
  await anonymizeStaffMembers(db, and(isInBusiness, or(eq(staffMembers.userId, user.id), isInvite)));
  // A colleague can have the same address as their contact email.
  await db.update(staffMembers).set({ email: null }).where(and(isInBusiness, hasUserEmail));
}
