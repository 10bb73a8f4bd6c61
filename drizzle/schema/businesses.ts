import { boolean, index, integer, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import type { Business, BusinessCategory } from "@/shared/schemas/business";
import { users } from "./accounts";
import { timestamptz } from "./column-types";

export const businesses = pgTable(
  "businesses",
  {
    id: uuid().primaryKey().defaultRandom(),
    ownerId: uuid().references(() => users.id, { onDelete: "set null" }),
    name: text().notNull(),
    category: text().$type<BusinessCategory>().notNull(),
    timeZone: text().notNull(),
    country: text().notNull(),
    currency: text().notNull(),
    phone: text().notNull(),
    email: text().notNull(),
    address: text(),
    bookingCode: text().notNull().unique("businesses_booking_code_unique"),
    slotStepMin: integer().$type<Business["slotStepMin"]>().notNull(),
    leadTimeMin: integer().notNull(),
    cancelCutoffMin: integer().notNull(),
    maxAdvanceDays: integer().notNull(),
    reminderOffsetsMin: integer().array().notNull(),
    active: boolean().notNull().default(true),
  },
  (table) => [index().on(table.ownerId)],
);

export const savedBusinesses = pgTable(
  "saved_businesses",
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    businessId: uuid()
      .notNull()
      .references(() => businesses.id),
    createdAt: timestamptz().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.businessId] })],
);

export type BusinessRow = typeof businesses.$inferSelect;
