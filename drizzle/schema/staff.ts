import { sql } from "drizzle-orm";
import { bigint, boolean, index, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import type { InviteStatus, StaffRole } from "@/shared/schemas/staff";
import { users } from "./accounts";
import { businesses } from "./businesses";
import { bytea, timestamptz } from "./column-types";

export const photos = pgTable("photos", {
  id: uuid().primaryKey().defaultRandom(),
  content: bytea().notNull(),
});

export const staffMembers = pgTable(
  "staff_members",
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Rises in the order in which staff members were added. */
    sequenceNumber: bigint({ mode: "number" }).generatedAlwaysAsIdentity(),
    businessId: uuid()
      .notNull()
      .references(() => businesses.id),
    /** Null until the invite is accepted. */
    userId: uuid().references(() => users.id, { onDelete: "set null" }),
    name: text().notNull(),
    email: text(),
    phone: text(),
    title: text().notNull(),
    colour: text().notNull(),
    photoId: uuid().references(() => photos.id, { onDelete: "set null" }),
    role: text().$type<StaffRole>().notNull(),
    inviteStatus: text().$type<InviteStatus>().notNull(),
    bookable: boolean().notNull().default(true),
    /** A removed staff member's row stays, because past bookings refer to it. */
    removedAt: timestamptz(),
  },
  (table) => [
    index().on(table.businessId),
    uniqueIndex()
      .on(table.userId, table.businessId)
      .where(sql`removed_at is null`),
    uniqueIndex()
      .on(table.email, table.businessId)
      .where(sql`removed_at is null`),
  ],
);

export type StaffMemberRow = typeof staffMembers.$inferSelect;
