import { sql } from "drizzle-orm";
import { bigint, index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import type { ReminderChannel, ReminderStatus } from "@/shared/schemas/reminder";
import { users } from "./accounts";
import { bookingEvents, bookings } from "./bookings";
import { businesses } from "./businesses";
import { timestamptz } from "./column-types";

export const reminders = pgTable(
  "reminders",
  {
    id: uuid().primaryKey().defaultRandom(),
    bookingId: uuid()
      .notNull()
      .references(() => bookings.id),
    offsetMin: integer().notNull(),
    sendAt: timestamptz().notNull(),
    channel: text().$type<ReminderChannel>().notNull(),
    status: text().$type<ReminderStatus>().notNull(),
    /** Set when the scan enqueues the row's job. The row stays pending until that job ends. */
    enqueuedAt: timestamptz(),
  },
  (table) => [
    index().on(table.bookingId),
    index()
      .on(table.sendAt)
      .where(sql`status = 'pending'`),
  ],
);

export const inboxItems = pgTable(
  "inbox_items",
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Rises in the order in which items were created. */
    sequenceNumber: bigint({ mode: "number" }).generatedAlwaysAsIdentity(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    businessId: uuid()
      .notNull()
      .references(() => businesses.id),
    eventId: uuid()
      .notNull()
      .references(() => bookingEvents.id),
    /** One item covers all of the user's bookings that one action changed. `eventId` is the earliest one's event. */
    bookingCount: integer().notNull().default(1),
    readAt: timestamptz(),
  },
  (table) => [
    index().on(table.userId, table.businessId, table.sequenceNumber),
    index("inbox_items_unread_index")
      .on(table.userId, table.businessId, table.sequenceNumber)
      .where(sql`read_at is null`),
  ],
);
