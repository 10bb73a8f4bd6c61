import type { ClientRow, UserRow } from "@/drizzle/schema";
import { findMember, type Member } from "@/server/access/membership";
import type { ServerContext } from "@/server/context";
import type { Database } from "@/server/db/database";
import { ForbiddenError, NotFoundError } from "@/server/http/errors";
import { runScheduleTransaction, type ScheduleTransaction } from "@/server/schedule/run-schedule-transaction";
import { getClientRow } from "./queries";

interface ClientAccess {
  client: ClientRow;
  member: Member;
}

/** Throws `NotFoundError` unless `user` works at the client's business. */
export async function requireClientAccess(db: Database, user: UserRow, clientId: string): Promise<ClientAccess> {
  const client = await getClientRow(db, clientId);
  const member = await findMember(db, user, client.businessId);
  if (!member) throw new NotFoundError("client", clientId);
  return { client, member };
}

export function requireOwnerAccess({ client, member }: ClientAccess): void {
  if (member.role !== "owner") throw new ForbiddenError(`only the owner can block, merge or erase client ${client.id}`);
}

/** Runs `operation` under the business lock, with the client as read after the lock was acquired. */
export async function runClientTransaction<Result>(
  context: ServerContext,
  user: UserRow,
  clientId: string,
  operation: (transaction: ScheduleTransaction, access: ClientAccess) => Promise<Result>,
): Promise<Result> {
  const { client } = await requireClientAccess(context.db, user, clientId);
  return runScheduleTransaction(context, client.businessId, async (transaction) =>
    operation(transaction, await requireClientAccess(transaction.db, user, clientId)),
  );
}
