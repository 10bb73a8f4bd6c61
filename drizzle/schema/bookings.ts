import { sql } from "drizzle-orm";
import { boolean, index, integer, jsonb, pgTable, primaryKey, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import type { BookingEventType, BookingSnapshot, BookingSource, BookingStatus } from "@/shared/schemas/booking";
import { users } from "./accounts";
import { businesses } from "./businesses";
import { clients } from "./clients";
import { timestamptz } from "./column-types";
import { services } from "./services";
import { staffMembers } from "./staff";

/** Drizzle cannot declare the exclusion constraint `bookings_no_overlap`; a hand-written migration adds it. */
export const bookings = pgTable(
  "bookings",
  {
    id: uuid().primaryKey().defaultRandom(),
    businessId: uuid()
      .notNull()
      .references(() => businesses.id),
    serviceId: uuid()
      .notNull()
      .references(() => services.id),
    staffId: uuid()
      .notNull()
      .references(() => staffMembers.id),
    clientId: uuid().references(() => clients.id, { onDelete: "set null" }),
    /** Distinguishes the booking of a client who deleted their account from a walk-in. Neither has a `clientId`. */
    isClientErased: boolean().notNull().default(false),
    seriesId: uuid(),
    startAt: timestamptz().notNull(),
    endAt: timestamptz().notNull(),
    /** `endAt` plus `bufferMin`. Stored because a constraint cannot use `timestamptz` arithmetic. */
    occupiedUntil: timestamptz().notNull(),
    serviceName: text().notNull(),
    bufferMin: integer().notNull(),
    priceMinor: integer().notNull(),
    currency: text().notNull(),
    status: text().$type<BookingStatus>().notNull().default("confirmed"),
    source: text().$type<BookingSource>().notNull(),
    note: text(),
    staffNote: text(),
    version: integer().notNull().default(1),
    createdAt: timestamptz().notNull(),
    updatedAt: timestamptz().notNull(),
  },
  (table) => [
    index().on(table.staffId, table.startAt),
    index().on(table.businessId, table.startAt),
    index().on(table.clientId, table.startAt),
    // Finds the bookings that have ended but are not marked, without reading the completed ones.
    index()
      .on(table.staffId, table.endAt)
      .where(sql`status = 'confirmed'`),
    index()
      .on(table.seriesId)
      .where(sql`series_id is not null`),
  ],
);

export const bookingEvents = pgTable(
  "booking_events",
  {
    id: uuid().primaryKey().defaultRandom(),
    bookingId: uuid()
      .notNull()
      .references(() => bookings.id),
    /** The booking's `version` after the event. */
    bookingVersion: integer().notNull(),
    type: text().$type<BookingEventType>().notNull(),
    actorId: uuid().references(() => users.id, { onDelete: "set null" }),
    at: timestamptz().notNull(),
    before: jsonb().$type<BookingSnapshot>(),
    after: jsonb().$type<BookingSnapshot>().notNull(),
  },
  (table) => [uniqueIndex().on(table.bookingId, table.bookingVersion), index().on(table.actorId)],
);

export const idempotencyKeys = pgTable(
  "idempotency_keys",
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    key: text().notNull(),
    requestHash: text().notNull(),
    bookingId: uuid()
      .notNull()
      .references(() => bookings.id),
  },
  (table) => [primaryKey({ columns: [table.userId, table.key] })],
);

export type BookingRow = typeof bookings.$inferSelect;
