import { and, eq, isNotNull, isNull, or, sql } from "drizzle-orm";
import { clients, staffMembers, users } from "@/drizzle/schema";
import type { Database } from "@/server/db/database";
import { definePreparedQuery } from "@/server/db/define-prepared-query";
import { matchesAnyId } from "@/server/db/matches-any-id";
import type { ReminderChannel } from "@/shared/schemas/reminder";
import type { StaffRole } from "@/shared/schemas/staff";

export interface TeamRecipient {
  userId: string;
  staffId: string;
  role: StaffRole;
}

export interface ClientRecipient {
  id: string;
  name: string;
  /** The account's verified address, or else the one that the team entered. */
  email: string | null;
  phone: string | null;
  /** This and the remaining fields are null for a client without an account. */
  userId: string | null;
  reminderOffsetsMin: number[] | null;
  reminderChannels: ReminderChannel[] | null;
}

const getTeamRecipientsQuery = definePreparedQuery((db) =>
  db
    .select({ userId: sql<string>`${staffMembers.userId}`, staffId: staffMembers.id, role: staffMembers.role })
    .from(staffMembers)
    .where(
      and(
        eq(staffMembers.businessId, sql.placeholder("businessId")),
        or(eq(staffMembers.role, "owner"), matchesAnyId(staffMembers.id, "staffIds")),
        isNotNull(staffMembers.userId),
        isNull(staffMembers.removedAt),
      ),
    )
    .prepare("team_recipients"),
);

const getClientRecipientsQuery = definePreparedQuery((db) =>
  db
    .select({
      id: clients.id,
      name: clients.name,
      email: sql<string | null>`coalesce(${users.email}, ${clients.email})`,
      phone: clients.phone,
      userId: clients.userId,
      reminderOffsetsMin: users.reminderOffsetsMin,
      reminderChannels: users.reminderChannels,
    })
    .from(clients)
    .leftJoin(users, eq(users.id, clients.userId))
    .where(matchesAnyId(clients.id, "clientIds"))
    .prepare("client_recipients"),
);

/** Returns the owner and those of `staffIds` who have accepted their invite and have not been removed. */
export function listTeamRecipients(db: Database, businessId: string, staffIds: string[]): Promise<TeamRecipient[]> {
  return getTeamRecipientsQuery(db).execute({ businessId, staffIds });
}

export async function listClientRecipients(db: Database, clientIds: string[]): Promise<ClientRecipient[]> {
  return clientIds.length === 0 ? [] : getClientRecipientsQuery(db).execute({ clientIds });
}
