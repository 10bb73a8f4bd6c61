import { subMinutes } from "date-fns/subMinutes";
import { and, eq, inArray, isNull, lt, lte, ne, or, type SQL, type SQLWrapper } from "drizzle-orm";
import { bookings, reminders } from "@/drizzle/schema";
import type { ServerContext } from "@/server/context";
import type { Database } from "@/server/db/database";
import { runTransaction } from "@/server/db/run-transaction";
import { enqueueJobs } from "@/server/jobs/message-queue";

const MAX_DELAY_MIN = 15;

/** The server never sends SMS: such a row stays pending until the team sends it or the booking starts. */
const NEEDS_JOB = and(ne(reminders.channel, "sms"), isNull(reminders.enqueuedAt));

/** Omits rows that another scan or a booking change has locked, so that they neither repeat work nor deadlock. */
function selectDueIds(db: Database, now: Date, condition: SQL | undefined): SQLWrapper {
  return db
    .select({ id: reminders.id })
    .from(reminders)
    .innerJoin(bookings, eq(bookings.id, reminders.bookingId))
    .where(and(eq(reminders.status, "pending"), lte(reminders.sendAt, now), condition))
    .for("update", { of: reminders, skipLocked: true });
}

/** Skips the due reminders that are obsolete, and enqueues one job for each of the others. */
export function scanReminders({ pools, clock }: ServerContext): Promise<void> {
  const now = clock.getNow();
  const isObsolete = or(
    ne(bookings.status, "confirmed"),
    lte(bookings.startAt, now),
    and(NEEDS_JOB, lt(reminders.sendAt, subMinutes(now, MAX_DELAY_MIN))),
  );

  return runTransaction(pools.general, async (db) => {
    await db
      .update(reminders)
      .set({ status: "skipped" })
      .where(inArray(reminders.id, selectDueIds(db, now, isObsolete)));

    const dueReminders = await db
      .update(reminders)
      .set({ enqueuedAt: now })
      .from(bookings)
      .where(and(eq(bookings.id, reminders.bookingId), inArray(reminders.id, selectDueIds(db, now, NEEDS_JOB))))
      .returning({ reminderId: reminders.id, channel: reminders.channel, businessId: bookings.businessId });
    await enqueueJobs(
      db,
      dueReminders.map(({ channel, ...payload }) => ({
        task: channel === "push" ? "send_reminder_push" : "send_reminder_email",
        payload,
      })),
    );
  });
}
