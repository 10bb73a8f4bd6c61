import { bigint, boolean, index, integer, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { businesses } from "./businesses";
import { timestamptz } from "./column-types";
import { staffMembers } from "./staff";

export const services = pgTable(
  "services",
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Rises in the order in which services were added. */
    sequenceNumber: bigint({ mode: "number" }).generatedAlwaysAsIdentity(),
    businessId: uuid()
      .notNull()
      .references(() => businesses.id),
    name: text().notNull(),
    description: text(),
    durationMin: integer().notNull(),
    bufferMin: integer().notNull(),
    priceMinor: integer().notNull(),
    currency: text().notNull(),
    archived: boolean().notNull().default(false),
    /** A deleted service's row stays, because past bookings refer to it. */
    deletedAt: timestamptz(),
  },
  (table) => [index().on(table.businessId)],
);

export const serviceAssignments = pgTable(
  "service_assignments",
  {
    serviceId: uuid()
      .notNull()
      .references(() => services.id),
    staffId: uuid()
      .notNull()
      .references(() => staffMembers.id),
  },
  (table) => [primaryKey({ columns: [table.serviceId, table.staffId] }), index().on(table.staffId)],
);

export type ServiceRow = typeof services.$inferSelect;
