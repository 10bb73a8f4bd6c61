import { subMinutes } from "date-fns/subMinutes";
import type { BookingRow, reminders } from "@/drizzle/schema";
import type { ClientRecipient } from "@/server/notifications/recipients";
import type { ReminderChannel } from "@/shared/schemas/reminder";

export type ReminderRow = typeof reminders.$inferSelect;
type PlannedReminder = Omit<ReminderRow, "id" | "enqueuedAt">;

interface ReminderSettings {
  offsetsMin: number[];
  channels: ReminderChannel[];
}

interface ReminderPlan {
  obsoleteIds: string[];
  newReminders: PlannedReminder[];
}

type RemindedBooking = Pick<BookingRow, "id" | "startAt">;

/** `client` is undefined for a walk-in. */
export function getReminderSettings(
  client: ClientRecipient | undefined,
  businessOffsetsMin: number[],
): ReminderSettings {
  if (!client) return { offsetsMin: [], channels: [] };
  const channels = client.reminderChannels ?? [client.email ? "email" : "sms"];
  return {
    offsetsMin: client.reminderOffsetsMin ?? businessOffsetsMin,
    channels: channels.filter((channel) => channel !== "sms" || client.phone),
  };
}

/** Returns false if `booking` has moved since `reminder` was planned. */
export function matchesBookingStart({ sendAt, offsetMin }: PlannedReminder, booking: RemindedBooking): boolean {
  return sendAt.getTime() === subMinutes(booking.startAt, offsetMin).getTime();
}

/** Lists one row per offset for push and email, and one SMS row at the largest offset that is still ahead. */
function listExpectedReminders(booking: RemindedBooking, settings: ReminderSettings, now: Date): PlannedReminder[] {
  const offsetsMin = [...settings.offsetsMin].sort((first, second) => second - first);
  return settings.channels.flatMap((channel) => {
    const rows = offsetsMin.map((offsetMin): PlannedReminder => {
      const sendAt = subMinutes(booking.startAt, offsetMin);
      return { bookingId: booking.id, offsetMin, sendAt, channel, status: sendAt < now ? "skipped" : "pending" };
    });
    return channel === "sms" ? rows.filter(({ status }) => status === "pending").slice(0, 1) : rows;
  });
}

function isSameReminder(first: PlannedReminder, second: PlannedReminder): boolean {
  return first.channel === second.channel && first.offsetMin === second.offsetMin;
}

/**
 * Returns the writes that make the `storedRows` of a confirmed booking match `settings`.
 * A row that is still expected stays, so a reminder that is due at this moment is neither lost nor sent twice.
 */
export function planReminders(
  booking: RemindedBooking,
  settings: ReminderSettings,
  storedRows: ReminderRow[],
  now: Date,
): ReminderPlan {
  const currentRows = storedRows.filter((row) => matchesBookingStart(row, booking));
  let expectedRows = listExpectedReminders(booking, settings, now);

  // A booking has at most one SMS row. One that is already in "Texts to send", or sent, takes precedence.
  const dueSms = currentRows.find(({ channel, sendAt }) => channel === "sms" && sendAt <= now);
  if (dueSms && settings.channels.includes("sms") && settings.offsetsMin.length > 0) {
    expectedRows = [...expectedRows.filter(({ channel }) => channel !== "sms"), dueSms];
  }

  const keptRows = currentRows.filter((row) => expectedRows.some((expected) => isSameReminder(row, expected)));
  const newReminders = expectedRows.filter((expected) => !keptRows.some((row) => isSameReminder(row, expected)));
  const hasNewSms = newReminders.some(({ channel }) => channel === "sms");
  const obsoleteRows = storedRows.filter(
    (row) => !keptRows.includes(row) && (row.status === "pending" || (row.channel === "sms" && hasNewSms)),
  );
  return { obsoleteIds: obsoleteRows.map(({ id }) => id), newReminders };
}
