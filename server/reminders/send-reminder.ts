import { and, eq, ne } from "drizzle-orm";
import type { Job } from "graphile-worker";
import { bookings, businesses, reminders, staffMembers, type BusinessRow } from "@/drizzle/schema";
import type { ServerContext } from "@/server/context";
import type { Database } from "@/server/db/database";
import { runTransaction } from "@/server/db/run-transaction";
import type { ReminderPayload } from "@/server/jobs/job-payloads";
import { enqueueJobs } from "@/server/jobs/message-queue";
import { sendEmail } from "@/server/mail/send-email";
import type { Visit } from "@/server/notifications/load-notice";
import { listClientRecipients, type ClientRecipient } from "@/server/notifications/recipients";
import { trySendPush } from "@/server/push/try-send-push";
import type { ReminderStatus } from "@/shared/schemas/reminder";
import { matchesBookingStart, type ReminderRow } from "./plan-reminders";
import { buildReminderEmail, buildReminderPush } from "./reminder-messages";

interface DueReminder {
  reminder: ReminderRow;
  visit: Visit;
  business: BusinessRow;
  client: ClientRecipient;
}

/** Returns undefined if the booking has been moved or cancelled, has started, or has lost its client since the scan. */
async function findDueReminder({ db, clock }: ServerContext, reminderId: string): Promise<DueReminder | undefined> {
  const [row] = await db
    .select({ reminder: reminders, booking: bookings, business: businesses, staffName: staffMembers.name })
    .from(reminders)
    .innerJoin(bookings, eq(bookings.id, reminders.bookingId))
    .innerJoin(businesses, eq(businesses.id, bookings.businessId))
    .innerJoin(staffMembers, eq(staffMembers.id, bookings.staffId))
    .where(and(eq(reminders.id, reminderId), eq(bookings.status, "confirmed")));
  if (!row) return undefined;

  const { reminder, booking, business, staffName } = row;
  if (!booking.clientId || booking.startAt <= clock.getNow() || !matchesBookingStart(reminder, booking)) {
    return undefined;
  }
  const [client] = await listClientRecipients(db, [booking.clientId]);
  const times = { startAt: booking.startAt.toISOString(), endAt: booking.endAt.toISOString() };
  return client && { reminder, visit: { ...booking, ...times, bookingId: booking.id, staffName }, business, client };
}

/** Changes only a pending row, so a push row stays `failed` after its fallback email. */
async function recordResult(db: Database, reminderId: string, status: ReminderStatus): Promise<void> {
  await db
    .update(reminders)
    .set({ status })
    .where(and(eq(reminders.id, reminderId), eq(reminders.status, "pending")));
}

async function isCoveredByEmail(db: Database, { bookingId, sendAt }: ReminderRow): Promise<boolean> {
  const emailRowCount = await db.$count(
    reminders,
    and(
      eq(reminders.bookingId, bookingId),
      eq(reminders.sendAt, sendAt),
      eq(reminders.channel, "email"),
      ne(reminders.status, "skipped"),
    ),
  );
  return emailRowCount > 0;
}

export async function sendReminderPush(context: ServerContext, payload: ReminderPayload): Promise<void> {
  const dueReminder = await findDueReminder(context, payload.reminderId);
  if (dueReminder?.reminder.status !== "pending") return;
  const { reminder, visit, business, client } = dueReminder;
  if (!client.userId) return recordResult(context.db, reminder.id, "skipped");

  const message = buildReminderPush(visit, business, context.clock.getNow());
  if (await trySendPush(context, client.userId, message)) return recordResult(context.db, reminder.id, "sent");

  await runTransaction(context.pools.general, async (db) => {
    await recordResult(db, reminder.id, "failed");
    if (!(await isCoveredByEmail(db, reminder))) await enqueueJobs(db, [{ task: "send_reminder_email", payload }]);
  });
}

/** Sends an email row, or the fallback of a failed push row. */
export async function sendReminderEmail(context: ServerContext, payload: ReminderPayload, job: Job): Promise<void> {
  const { db, config, clock } = context;
  const dueReminder = await findDueReminder(context, payload.reminderId);
  if (!dueReminder || dueReminder.reminder.status === "sent") return;
  const { reminder, visit, business, client } = dueReminder;
  if (!client.email) return recordResult(db, reminder.id, "skipped");

  const content = buildReminderEmail(visit, business, { client, publicUrl: config.publicUrl, now: clock.getNow() });
  try {
    const isAccepted = await sendEmail(context, { to: client.email, replyTo: business, content });
    await recordResult(db, reminder.id, isAccepted ? "sent" : "failed");
  } catch (error) {
    if (job.attempts >= job.max_attempts) await recordResult(db, reminder.id, "failed");
    throw error;
  }
}
