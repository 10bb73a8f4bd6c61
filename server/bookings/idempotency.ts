import { createHash } from "node:crypto";
import { and, eq, sql } from "drizzle-orm";
import { idempotencyKeys, type UserRow } from "@/drizzle/schema";
import type { Database } from "@/server/db/database";
import { buildPlaceholders } from "@/server/db/build-placeholders";
import { definePreparedQuery } from "@/server/db/define-prepared-query";
import { ConflictError } from "@/server/http/errors";
import type { Booking } from "@/shared/schemas/booking";
import { loadVisibleBooking, requireBookingAccess } from "./booking-access";

export interface IdempotentRequest {
  user: UserRow;
  idempotencyKey: string | undefined;
  /** The parsed body. Parsing fixes the key order, so equal bodies have equal hashes. */
  input: object;
}

const getKeyQuery = definePreparedQuery((db) =>
  db
    .select()
    .from(idempotencyKeys)
    .where(and(eq(idempotencyKeys.userId, sql.placeholder("userId")), eq(idempotencyKeys.key, sql.placeholder("key"))))
    .prepare("idempotency_key"),
);

const getInsertKeyQuery = definePreparedQuery((db) =>
  db
    .insert(idempotencyKeys)
    .values(buildPlaceholders("userId", "key", "requestHash", "bookingId"))
    .prepare("insert_idempotency_key"),
);

/** Runs `createBooking` unless the user has sent `idempotencyKey` before, in which case it returns that booking. */
export async function createBookingOnce(
  transaction: Database,
  { user, idempotencyKey: key, input }: IdempotentRequest,
  createBooking: () => Promise<Booking>,
): Promise<Booking> {
  if (key === undefined) return createBooking();

  // The business lock does not serialize one key that is sent to two businesses.
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtext(${user.id}), hashtext(${key}))`);
  const requestHash = createHash("sha256").update(JSON.stringify(input)).digest("base64url");
  const [previous] = await getKeyQuery(transaction).execute({ userId: user.id, key });
  if (previous) {
    const booking = await loadVisibleBooking(
      transaction,
      await requireBookingAccess(transaction, user, previous.bookingId),
    );
    if (previous.requestHash === requestHash) return booking;
    throw new ConflictError("idempotency_conflict", `Idempotency-Key ${key} was used with a different body`, [booking]);
  }

  const booking = await createBooking();
  await getInsertKeyQuery(transaction).execute({ userId: user.id, key, requestHash, bookingId: booking.id });
  return booking;
}
