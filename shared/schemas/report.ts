import { z } from "zod";
import { idSchema, localDateSchema } from "./common";
import { publicStaffMemberSchema } from "./staff";

/** The maximum length of `topServices` and `topClients`. */
export const RANKING_LENGTH = 5;

export const reportQuerySchema = z.object({
  period: z.enum(["week", "month"]),
  /** The first date of the week, which depends on the phone's settings, or any date of the month. */
  date: localDateSchema,
});

/** Both figures cover completed bookings only. */
const earningsSchema = z.object({ revenueMinor: z.int(), visitCount: z.int() });

const reportDaySchema = earningsSchema.extend({ date: localDateSchema });

const rankingEntrySchema = earningsSchema.extend({ id: idSchema, name: z.string() });

const reportStaffMemberSchema = publicStaffMemberSchema.extend({
  isRemoved: z.boolean(),
  revenueMinor: z.int(),
  /** The length of all bookings that are not cancelled, with their buffers. */
  bookedMin: z.int(),
  /** Based on the current weekly hours, since earlier ones are not stored. It is 0 for a removed staff member. */
  workingMin: z.int(),
});

/** A booking belongs to the local date on which it starts. Dates after today add nothing. */
export const reportSchema = earningsSchema.extend({
  firstDate: localDateSchema,
  lastDate: localDateSchema,
  currency: z.string(),
  /** While the period is in progress, this covers the previous one only up to the same day and time. */
  previousRevenueMinor: z.int(),
  /** All bookings that are not cancelled. */
  bookingCount: z.int(),
  clientBookedCount: z.int(),
  noShowCount: z.int(),
  /** Confirmed bookings that have ended. */
  unmarkedCount: z.int(),
  days: z.array(reportDaySchema),
  /** Highest revenue first. */
  staff: z.array(reportStaffMemberSchema),
  /** Highest revenue first. */
  topServices: z.array(rankingEntrySchema),
  /** Highest revenue first, without walk-ins. */
  topClients: z.array(rankingEntrySchema),
});

export type ReportQuery = z.infer<typeof reportQuerySchema>;
export type ReportPeriod = ReportQuery["period"];
export type Earnings = z.infer<typeof earningsSchema>;
export type ReportDay = z.infer<typeof reportDaySchema>;
export type ReportStaffMember = z.infer<typeof reportStaffMemberSchema>;
export type Report = z.infer<typeof reportSchema>;
