import { randomUUID } from "node:crypto";
import { eq, inArray } from "drizzle-orm";
import { autoBreakRules, breaks, shifts } from "@/drizzle/schema";
import type { Database } from "@/server/db/database";
import type { Hours } from "@/shared/schemas/hours";

export async function loadHours(db: Database, staffId: string): Promise<Hours> {
  const shiftRows = await db
    .select()
    .from(shifts)
    .where(eq(shifts.staffId, staffId))
    .orderBy(shifts.weekday, shifts.start);
  const shiftIds = shiftRows.map(({ id }) => id);
  const breakRows = await db.select().from(breaks).where(inArray(breaks.shiftId, shiftIds)).orderBy(breaks.start);
  const [rule] = await db.select().from(autoBreakRules).where(eq(autoBreakRules.staffId, staffId));
  return {
    shifts: shiftRows.map((shift) => ({
      weekday: shift.weekday,
      start: shift.start,
      end: shift.end,
      breaks: breakRows.filter(({ shiftId }) => shiftId === shift.id).map(({ start, end }) => ({ start, end })),
    })),
    autoBreakRule: rule ? { afterMin: rule.afterMin, breakMin: rule.breakMin } : null,
  };
}

export async function replaceHours(transaction: Database, staffId: string, hours: Hours): Promise<void> {
  const shiftRows = hours.shifts.map((shift) => ({ ...shift, id: randomUUID(), staffId }));
  const breakRows = shiftRows.flatMap((shift) => shift.breaks.map((range) => ({ ...range, shiftId: shift.id })));

  await transaction.delete(shifts).where(eq(shifts.staffId, staffId));
  await transaction.delete(autoBreakRules).where(eq(autoBreakRules.staffId, staffId));
  if (shiftRows.length > 0) await transaction.insert(shifts).values(shiftRows);
  if (breakRows.length > 0) await transaction.insert(breaks).values(breakRows);
  if (hours.autoBreakRule) await transaction.insert(autoBreakRules).values({ ...hours.autoBreakRule, staffId });
}
