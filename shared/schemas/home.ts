import { z } from "zod";
import { bookingSchema } from "./booking";
import { idSchema } from "./common";

/** Counting stops here, so that years of unmarked bookings cost no more than a week of them. */
export const MAX_UNMARKED_COUNT = 100;

const clientFlagsSchema = z.object({
  clientId: idSchema,
  /** True if the client had no visit before today. */
  isNew: z.boolean(),
  noShowCount: z.int(),
  hasNote: z.boolean(),
});

const setupStatusSchema = z.object({
  /** True if a bookable staff member offers a service that is not archived. */
  hasService: z.boolean(),
  hasWorkingHours: z.boolean(),
  hasBooking: z.boolean(),
});

/** What Home shows besides the calendar. A staff member's figures cover only their own bookings. */
export const homeSummarySchema = z.object({
  /** Confirmed bookings that have ended, up to `MAX_UNMARKED_COUNT`. */
  unmarkedCount: z.int(),
  outsideHoursCount: z.int(),
  /** Staff members who deleted their account and have upcoming bookings. */
  deletedAccounts: z.array(z.object({ staffId: idSchema, bookingCount: z.int() })),
  /** One entry per client who has a booking today. */
  clientFlags: z.array(clientFlagsSchema),
  setup: setupStatusSchema,
});

export const attentionQuerySchema = z.object({ reason: z.enum(["outside_hours", "unmarked"]) });

export const attentionListSchema = z.object({
  /** At most `MAX_BOOKING_BATCH_SIZE` bookings, nearest to the present first. */
  items: z.array(bookingSchema),
  hasMore: z.boolean(),
});

export type ClientFlags = z.infer<typeof clientFlagsSchema>;
export type SetupStatus = z.infer<typeof setupStatusSchema>;
export type HomeSummary = z.infer<typeof homeSummarySchema>;
export type AttentionReason = z.infer<typeof attentionQuerySchema>["reason"];
export type AttentionList = z.infer<typeof attentionListSchema>;
