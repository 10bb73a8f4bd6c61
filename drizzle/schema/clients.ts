import { boolean, index, integer, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { users } from "./accounts";
import { businesses } from "./businesses";
import { timestamptz } from "./column-types";

export const clients = pgTable(
  "clients",
  {
    id: uuid().primaryKey().defaultRandom(),
    businessId: uuid()
      .notNull()
      .references(() => businesses.id),
    userId: uuid().references(() => users.id, { onDelete: "set null" }),
    name: text().notNull(),
    /** `name` after `normalizeSearchText`. */
    searchName: text().notNull(),
    phone: text(),
    email: text(),
    /** Visible to the team only. */
    note: text(),
    /** A blocked client cannot book in the app. Staff can still book for them. */
    blocked: boolean().notNull().default(false),
    noShowCount: integer().notNull().default(0),
    createdAt: timestamptz().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.userId, table.businessId),
    index().on(table.businessId, table.searchName, table.id),
    index().on(table.email, table.businessId),
  ],
);

export type ClientRow = typeof clients.$inferSelect;
