import { and, count, eq, gt, sql } from "drizzle-orm";
import { bookings, type ClientRow, type UserRow } from "@/drizzle/schema";
import { linkMatchingClient } from "@/server/clients/link-matching-client";
import { findUserClient, getClientRow, insertClientRow, updateClientRow } from "@/server/clients/queries";
import { definePreparedQuery } from "@/server/db/define-prepared-query";
import { ConflictError, ForbiddenError, NotFoundError, ValidationError } from "@/server/http/errors";
import { parseOptionalPhoneField } from "@/server/http/parse-phone-field";
import { replacePendingReminders } from "@/server/reminders/replace-reminders";
import type { ScheduleTransaction } from "@/server/schedule/run-schedule-transaction";
import {
  MAX_UPCOMING_CLIENT_BOOKING_COUNT,
  type Contact,
  type StaffBookingOptions,
} from "@/shared/schemas/booking-input";

const getSelfBookedCountQuery = definePreparedQuery((db) =>
  db
    .select({ bookingCount: count() })
    .from(bookings)
    .where(
      and(
        eq(bookings.clientId, sql.placeholder("clientId")),
        gt(bookings.startAt, sql.placeholder("now")),
        eq(bookings.status, "confirmed"),
        eq(bookings.source, "client"),
      ),
    )
    .prepare("self_booked_count"),
);

export function rejectBlockedClient(client: ClientRow | null): void {
  if (client?.blocked) throw new ForbiddenError(`client ${client.id} cannot book online`);
}

async function enforceBookingLimit({ db, now }: ScheduleTransaction, clientId: string): Promise<void> {
  const [row] = await getSelfBookedCountQuery(db).execute({ clientId, now });
  if (row && row.bookingCount >= MAX_UPCOMING_CLIENT_BOOKING_COUNT) {
    throw new ConflictError("booking_limit_reached", `client ${clientId} has ${row.bookingCount} upcoming bookings`);
  }
}

/** Returns the id of the client record of `user`, who is booking for themself, and stores `contact` on it. */
export async function resolveOwnClientId(
  transaction: ScheduleTransaction,
  user: UserRow,
  contact: Contact | undefined,
): Promise<string> {
  const { db, business, now } = transaction;
  const phone = parseOptionalPhoneField("contact.phone", contact?.phone, business.country);
  const client =
    (await findUserClient(db, user.id, business.id)) ?? (await linkMatchingClient(transaction, user, contact?.name));

  if (!client) {
    const name = contact?.name ?? user.name;
    if (!name) throw new ValidationError({ "contact.name": "Enter your name" });
    const values = { businessId: business.id, userId: user.id, name, email: user.email, createdAt: now };
    return (await insertClientRow(db, { ...values, phone: phone === undefined ? user.phone : phone })).id;
  }

  rejectBlockedClient(client);
  await enforceBookingLimit(transaction, client.id);
  const changes = { name: contact?.name ?? client.name, phone: phone ?? client.phone };
  if (changes.name !== client.name || changes.phone !== client.phone) await updateClientRow(db, client, changes);
  if (changes.phone !== client.phone) await replacePendingReminders(transaction, client.id);
  return client.id;
}

/** Returns the id of the client that the team chose or entered, or null for a walk-in. */
export async function resolveChosenClientId(
  { db, business, now }: ScheduleTransaction,
  { clientId, client }: StaffBookingOptions,
): Promise<string | null> {
  if (clientId && client) throw new ValidationError({ client: "Choose an existing client or a new one, not both" });
  if (clientId) {
    if ((await getClientRow(db, clientId)).businessId !== business.id) throw new NotFoundError("client", clientId);
    return clientId;
  }
  if (!client) return null;
  const phone = parseOptionalPhoneField("client.phone", client.phone, business.country);
  return (await insertClientRow(db, { ...client, phone, businessId: business.id, createdAt: now })).id;
}
