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
    // Holds every searched column, so that a common or very short term is matched in an index-only scan.
    index("clients_name_order_index").on(table.businessId, table.searchName, table.id, table.email, table.phone),
    // Finds a rare term without a scan. Each search reads the whole pending list, so that is limited to 256 kB.
    index("clients_trigram_index")
      .using("gin", table.searchName.op("gin_trgm_ops"), table.email.op("gin_trgm_ops"), table.phone.op("gin_trgm_ops"))
      .with({ gin_pending_list_limit: 256 }),
    index().on(table.email, table.businessId),
  ],
);

export type ClientRow = typeof clients.$inferSelect;
