import { date, index, integer, jsonb, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import type { DayShift } from "@/shared/schemas/hours";
import { businesses } from "./businesses";
import { timestamptz } from "./column-types";
import { staffMembers } from "./staff";

export const shifts = pgTable(
  "shifts",
  {
    id: uuid().primaryKey().defaultRandom(),
    staffId: uuid()
      .notNull()
      .references(() => staffMembers.id),
    weekday: integer().notNull(),
    start: text("start_time").notNull(),
    end: text("end_time").notNull(),
  },
  (table) => [index().on(table.staffId)],
);

export const breaks = pgTable(
  "breaks",
  {
    id: uuid().primaryKey().defaultRandom(),
    shiftId: uuid()
      .notNull()
      .references(() => shifts.id, { onDelete: "cascade" }),
    start: text("start_time").notNull(),
    end: text("end_time").notNull(),
  },
  (table) => [index().on(table.shiftId)],
);

export const autoBreakRules = pgTable("auto_break_rules", {
  staffId: uuid()
    .primaryKey()
    .references(() => staffMembers.id),
  afterMin: integer().notNull(),
  breakMin: integer().notNull(),
});

export const shiftOverrides = pgTable(
  "shift_overrides",
  {
    staffId: uuid()
      .notNull()
      .references(() => staffMembers.id),
    date: date().notNull(),
    shifts: jsonb().$type<DayShift[]>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.staffId, table.date] })],
);

export const timeOff = pgTable(
  "time_off",
  {
    id: uuid().primaryKey().defaultRandom(),
    staffId: uuid()
      .notNull()
      .references(() => staffMembers.id),
    startAt: timestamptz().notNull(),
    endAt: timestamptz().notNull(),
    reason: text(),
  },
  (table) => [index().on(table.staffId, table.endAt)],
);

export const closedDates = pgTable(
  "closed_dates",
  {
    businessId: uuid()
      .notNull()
      .references(() => businesses.id),
    date: date().notNull(),
    reason: text(),
  },
  (table) => [primaryKey({ columns: [table.businessId, table.date] })],
);

export type TimeOffRow = typeof timeOff.$inferSelect;
