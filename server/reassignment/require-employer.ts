import { eq } from "drizzle-orm";
import { staffMembers, type UserRow } from "@/drizzle/schema";
import { requireOwner, type Member } from "@/server/access/membership";
import type { Database } from "@/server/db/database";
import { NotFoundError } from "@/server/http/errors";

/** Requires the owner of the business of `staffId`. That person may have left the team or have no account. */
export async function requireEmployer(db: Database, user: UserRow, staffId: string): Promise<Member> {
  const [staffMember] = await db.select().from(staffMembers).where(eq(staffMembers.id, staffId));
  if (!staffMember) throw new NotFoundError("staff member", staffId);
  return requireOwner(db, user, staffMember.businessId);
}
