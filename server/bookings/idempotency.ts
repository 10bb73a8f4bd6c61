import { createHash } from "node:crypto";
import { and, eq, sql } from "drizzle-orm";
import { idempotencyKeys, type UserRow } from "@/drizzle/schema";
import type { Database } from "@/server/db/database";
import { buildPlaceholders } from "@/server/db/build-placeholders";
import { definePreparedQuery } from "@/server/db/define-prepared-query";
import { ConflictError } from "@/server/http/errors";
import type { Booking } from "@/shared/schemas/booking";
import { loadVisibleBooking, requireBookingAccess } from "./booking-access";

interface IdempotentRequest {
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
    .onConflictDoNothing()
    .prepare("insert_idempotency_key"),
);

type KeyValues = Omit<typeof idempotencyKeys.$inferSelect, "bookingId">;

/** Returns the booking of an earlier request with the same key, or throws if that request had another body. */
async function findEarlierBooking(db: Database, user: UserRow, values: KeyValues): Promise<Booking | undefined> {
  const [earlierRequest] = await getKeyQuery(db).execute(values);
  if (!earlierRequest) return undefined;
  const booking = await loadVisibleBooking(db, await requireBookingAccess(db, user, earlierRequest.bookingId));
  if (earlierRequest.requestHash === values.requestHash) return booking;
  throw new ConflictError("idempotency_conflict", `Idempotency-Key ${values.key} was used with another body`, [
    booking,
  ]);
}

/** Runs `createBooking` unless the user has sent `idempotencyKey` before, in which case it returns that booking. */
export async function createBookingOnce(
  transaction: Database,
  { user, idempotencyKey: key, input }: IdempotentRequest,
  createBooking: () => Promise<Booking>,
): Promise<Booking> {
  if (key === undefined) return createBooking();

  const requestHash = createHash("sha256").update(JSON.stringify(input)).digest("base64url");
  const values = { userId: user.id, key, requestHash };
  const earlierBooking = await findEarlierBooking(transaction, user, values);
  if (earlierBooking) return earlierBooking;

  const booking = await createBooking();
  const { rowCount } = await getInsertKeyQuery(transaction).execute({ ...values, bookingId: booking.id });
  // A simultaneous request to another business has taken the key. Its body differs, so this throws and rolls back.
  if (rowCount === 0) await findEarlierBooking(transaction, user, values);
  return booking;
}
