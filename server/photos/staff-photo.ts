import type { UserRow } from "@/drizzle/schema";
import { requireStaffAccess } from "@/server/access/require-staff-access";
import { runStaffTransaction } from "@/server/access/run-staff-transaction";
import type { ServerContext } from "@/server/context";
import type { Database } from "@/server/db/database";
import { consumeHourlyLimit } from "@/server/http/rate-limits";
import { getStaffMemberRow, updateStaffMemberRow } from "@/server/staff/queries";
import { serializeStaffMember } from "@/server/staff/serialize-staff-member";
import type { StaffMember } from "@/shared/schemas/staff";
import { normalizePhoto } from "./normalize-photo";
import { deletePhoto, insertPhoto } from "./queries";

/** Each photo gets a new id, so the content behind a URL never changes. */
async function replacePhoto(transaction: Database, staffId: string, content: Buffer | null): Promise<StaffMember> {
  const previousPhotoId = (await getStaffMemberRow(transaction, staffId)).photoId;
  if (previousPhotoId) await deletePhoto(transaction, previousPhotoId);
  const photoId = content ? await insertPhoto(transaction, content) : null;
  return serializeStaffMember(await updateStaffMemberRow(transaction, staffId, { photoId }));
}

export async function setStaffPhoto(
  context: ServerContext,
  user: UserRow,
  staffId: string,
  upload: unknown,
): Promise<StaffMember> {
  await requireStaffAccess(context.db, user, staffId);
  await consumeHourlyLimit(context, "photoUploadsPerUser", user.id);
  const content = await normalizePhoto(upload);
  return runStaffTransaction(context, user, staffId, ({ db }) => replacePhoto(db, staffId, content));
}

export async function deleteStaffPhoto(context: ServerContext, user: UserRow, staffId: string): Promise<void> {
  await runStaffTransaction(context, user, staffId, ({ db }) => replacePhoto(db, staffId, null));
}
