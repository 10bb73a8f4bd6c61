import { and, eq, isNull, sql } from "drizzle-orm";
import { businesses, staffMembers, type BusinessRow, type UserRow } from "@/drizzle/schema";
import type { Database } from "@/server/db/database";
import { definePreparedQuery } from "@/server/db/define-prepared-query";
import { ForbiddenError, NotFoundError } from "@/server/http/errors";
import type { StaffRole } from "@/shared/schemas/staff";

/** A user's membership of an active business. */
export interface Member {
  business: BusinessRow;
  staffId: string;
  role: StaffRole;
}

const getMemberQuery = definePreparedQuery((db) =>
  db
    .select({ business: businesses, staffId: staffMembers.id, role: staffMembers.role })
    .from(staffMembers)
    .innerJoin(businesses, eq(businesses.id, staffMembers.businessId))
    .where(
      and(
        eq(staffMembers.userId, sql.placeholder("userId")),
        eq(staffMembers.businessId, sql.placeholder("businessId")),
        isNull(staffMembers.removedAt),
        eq(businesses.active, true),
      ),
    )
    .prepare("member"),
);

export async function findMember(db: Database, user: UserRow, businessId: string): Promise<Member | undefined> {
  const [member] = await getMemberQuery(db).execute({ userId: user.id, businessId });
  return member;
}

/** Throws `NotFoundError` unless `user` works at the business. */
export async function requireMember(db: Database, user: UserRow, businessId: string): Promise<Member> {
  const member = await findMember(db, user, businessId);
  if (!member) throw new NotFoundError("business", businessId);
  return member;
}

/** Throws `NotFoundError` for an outsider and `ForbiddenError` for a staff member. */
export async function requireOwner(db: Database, user: UserRow, businessId: string): Promise<Member> {
  const member = await requireMember(db, user, businessId);
  if (member.role !== "owner") throw new ForbiddenError(`user ${user.id} is not the owner of business ${businessId}`);
  return member;
}

/** The owner manages everyone's bookings and hours. A staff member manages only their own. */
export function canManageStaffMember(member: Member, staffId: string): boolean {
  return member.role === "owner" || member.staffId === staffId;
}
