import { and, eq, isNull } from "drizzle-orm";
import { businesses, staffMembers, users, type UserRow } from "@/drizzle/schema";
import { serializeBusiness } from "@/server/businesses/serialize-business";
import type { ServerContext } from "@/server/context";
import type { Account, Invite, Membership } from "@/shared/schemas/user";
import { serializeUser } from "./serialize-user";

const isCurrentStaffMember = and(isNull(staffMembers.removedAt), eq(businesses.active, true));

async function listMemberships({ db, config }: ServerContext, user: UserRow): Promise<Membership[]> {
  const rows = await db
    .select({ businessId: businesses.id, staffId: staffMembers.id, role: staffMembers.role, business: businesses })
    .from(staffMembers)
    .innerJoin(businesses, eq(businesses.id, staffMembers.businessId))
    .where(and(eq(staffMembers.userId, user.id), isCurrentStaffMember))
    .orderBy(staffMembers.sequenceNumber);
  return rows.map((row) => ({ ...row, business: serializeBusiness(row.business, config.publicUrl) }));
}

function listInvites({ db }: ServerContext, user: UserRow): Promise<Invite[]> {
  return db
    .select({
      staffId: staffMembers.id,
      title: staffMembers.title,
      businessName: businesses.name,
      inviterName: users.name,
      inviteeName: staffMembers.name,
    })
    .from(staffMembers)
    .innerJoin(businesses, eq(businesses.id, staffMembers.businessId))
    .innerJoin(users, eq(users.id, businesses.ownerId))
    .where(and(eq(staffMembers.email, user.email), eq(staffMembers.inviteStatus, "pending"), isCurrentStaffMember))
    .orderBy(staffMembers.sequenceNumber);
}

export async function getAccount(context: ServerContext, user: UserRow): Promise<Account> {
  const [memberships, invitations] = await Promise.all([listMemberships(context, user), listInvites(context, user)]);
  return { user: serializeUser(user), memberships, invitations };
}
