import { and, eq, gt, sql } from "drizzle-orm";
import { bookings, businesses, clients, reminders, type BookingRow } from "@/drizzle/schema";
import type { ServerContext } from "@/server/context";
import type { Database } from "@/server/db/database";
import type { RecordedChange } from "@/server/notifications/plan-notices";
import { listClientRecipients, type ClientRecipient } from "@/server/notifications/recipients";
import { runScheduleTransaction, type ScheduleTransaction } from "@/server/schedule/run-schedule-transaction";
import { getReminderSettings, planReminders, type ReminderRow } from "./plan-reminders";

const INSERT_REMINDERS_STATEMENT = {
  name: "insert_reminders",
  text: `
    insert into reminders (booking_id, offset_min, send_at, channel, status)
    select * from json_to_recordset($1) as reminder(
      "bookingId" uuid, "offsetMin" int, "sendAt" timestamptz, channel text, status text
    )`,
};

async function loadRowsByBookingId(db: Database, bookingRows: BookingRow[]): Promise<Map<string, ReminderRow[]>> {
  const rowsByBookingId = new Map<string, ReminderRow[]>(bookingRows.map(({ id }) => [id, []]));
  if (bookingRows.length === 0) return rowsByBookingId;
  const rows = await db
    .select()
    .from(reminders)
    .where(sql`${reminders.bookingId} = any(${sql.param([...rowsByBookingId.keys()])})`);
  for (const row of rows) rowsByBookingId.get(row.bookingId)?.push(row);
  return rowsByBookingId;
}

async function writeReminders(
  { db, business, now }: ScheduleTransaction,
  confirmedBookings: BookingRow[],
  recipients: ClientRecipient[],
  rowsByBookingId: Map<string, ReminderRow[]>,
): Promise<void> {
  const clientById = new Map<string | null, ClientRecipient>(recipients.map((client) => [client.id, client]));
  const plans = confirmedBookings.map((booking) => {
    const settings = getReminderSettings(clientById.get(booking.clientId), business.reminderOffsetsMin);
    return planReminders(booking, settings, rowsByBookingId.get(booking.id) ?? [], now);
  });

  const obsoleteIds = plans.flatMap((plan) => plan.obsoleteIds);
  if (obsoleteIds.length > 0) await db.delete(reminders).where(sql`${reminders.id} = any(${sql.param(obsoleteIds)})`);
  const newReminders = plans.flatMap((plan) => plan.newReminders);
  if (newReminders.length > 0) {
    await db.$client.query({ ...INSERT_REMINDERS_STATEMENT, values: [JSON.stringify(newReminders)] });
  }
}

/** Plans the reminders of new and changed bookings, and skips those of bookings that are no longer confirmed. */
export async function updateReminders(
  transaction: ScheduleTransaction,
  changes: RecordedChange[],
  recipients: ClientRecipient[],
): Promise<void> {
  const { db } = transaction;
  const unconfirmedIds = changes.filter(({ after }) => after.status !== "confirmed").map(({ after }) => after.id);
  if (unconfirmedIds.length > 0) {
    await db
      .update(reminders)
      .set({ status: "skipped" })
      .where(and(sql`${reminders.bookingId} = any(${sql.param(unconfirmedIds)})`, eq(reminders.status, "pending")));
  }

  const confirmedChanges = changes.filter(({ after }) => after.status === "confirmed");
  const confirmedBookings = confirmedChanges.map(({ after }) => after);
  const existingBookings = confirmedChanges.flatMap(({ before }) => before ?? []);
  await writeReminders(transaction, confirmedBookings, recipients, await loadRowsByBookingId(db, existingBookings));
}

/**
 * Plans the reminders of the business's future bookings again, or only those of `clientId`.
 * Call it after a change of the business's offsets, or of a client's contact data, account or bookings.
 */
export async function replacePendingReminders(transaction: ScheduleTransaction, clientId?: string): Promise<void> {
  const { db, business, now } = transaction;
  const futureBookings = await db
    .select()
    .from(bookings)
    .where(
      and(
        eq(bookings.businessId, business.id),
        clientId ? eq(bookings.clientId, clientId) : undefined,
        eq(bookings.status, "confirmed"),
        gt(bookings.startAt, now),
      ),
    );
  const clientIds = futureBookings.flatMap((booking) => booking.clientId ?? []);
  const recipients = await listClientRecipients(db, clientIds);
  await writeReminders(transaction, futureBookings, recipients, await loadRowsByBookingId(db, futureBookings));
}

/** Applies the user's offsets and channels to their bookings, under the lock of one business at a time. */
export async function replaceUserReminders(context: ServerContext, userId: string): Promise<void> {
  const clientRecords = await context.db
    .select({ id: clients.id, businessId: clients.businessId })
    .from(clients)
    .innerJoin(businesses, eq(businesses.id, clients.businessId))
    .where(and(eq(clients.userId, userId), eq(businesses.active, true)));
  for (const { id, businessId } of clientRecords) {
    await runScheduleTransaction(context, businessId, (transaction) => replacePendingReminders(transaction, id));
  }
}
