import { and, eq, inArray, sql, type SQL } from "drizzle-orm";
import { staffMembers, timeOff, type StaffMemberRow, type UserRow } from "@/drizzle/schema";
import type { Database } from "@/server/db/database";
import { deletePhoto } from "@/server/photos/queries";
import type { ScheduleTransaction } from "@/server/schedule/run-schedule-transaction";
import { ERASED_STAFF_NAME } from "@/shared/format/erased-names";
import { normalizeSearchText } from "@/shared/input/search-text";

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
export async function anonymizeStaffMembers(db: Database, condition: SQL): Promise<void> {
  const rows = await db.update(staffMembers).set(ERASED_STAFF_VALUES).where(condition).returning();
  const staffIds = rows.map(({ id }) => id);
  await db.update(timeOff).set({ reason: null }).where(inArray(timeOff.staffId, staffIds));
  for (const { photoId } of rows) {
    if (photoId) await deletePhoto(db, photoId);
  }
}

function haveCommonWord(name: string, otherName: string): boolean {
  const words = normalizeSearchText(name).split(" ");
  return normalizeSearchText(otherName)
    .split(" ")
    .some((word) => words.includes(word));
}

/** An invite to the email of `user` under an unrelated name describes someone else, as after a mistyped address. */
function isStaffRowOf(user: UserRow, row: StaffMemberRow): boolean {
  if (row.userId) return row.userId === user.id;
  return row.email === user.email && haveCommonWord(row.name, user.name);
}

/** Erases `user` from the business's team: as a current or removed staff member, and as the recipient of an invite. */
export async function eraseStaffData({ db, business }: ScheduleTransaction, user: UserRow): Promise<void> {
  const isInBusiness = eq(staffMembers.businessId, business.id);
  const rows = await db.select().from(staffMembers).where(isInBusiness);
  const ownStaffIds = rows.filter((row) => isStaffRowOf(user, row)).map(({ id }) => id);
  await anonymizeStaffMembers(db, inArray(staffMembers.id, ownStaffIds));
  // Another person's row stays, but loses the email of `user` and their phone if it has that too.
  await db
    .update(staffMembers)
    .set({ email: null, phone: sql`nullif(${staffMembers.phone}, ${user.phone})` })
    .where(and(isInBusiness, eq(staffMembers.email, user.email)));
}
