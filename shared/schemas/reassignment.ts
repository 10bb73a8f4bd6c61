import { z } from "zod";
import { bookingSchema } from "./booking";
import { versionSchema } from "./booking-input";
import { idSchema } from "./common";
import { staffSelectionSchema } from "./staff";

/** Bounds how long one request holds the business's lock. */
export const MAX_BOOKING_BATCH_SIZE = 200;

const reassignableBookingSchema = bookingSchema.extend({
  /** The client's phone number, if they have neither an account nor an email address and so get no notice. */
  phoneOnlyNumber: z.string().nullable(),
  /** The colleagues who work and are not booked at that time. Those who offer the service come first. */
  freeColleagues: z.array(z.object({ staffId: idSchema, offersService: z.boolean() })),
});

export const reassignableBookingListSchema = z.object({
  /** The earliest `MAX_BOOKING_BATCH_SIZE` upcoming bookings. */
  items: z.array(reassignableBookingSchema),
  totalCount: z.int(),
});

export const bookingBatchSchema = z.object({
  bookings: z
    .array(z.object({ id: idSchema, version: versionSchema }))
    .min(1)
    .max(MAX_BOOKING_BATCH_SIZE),
});

export const reassignBookingsSchema = bookingBatchSchema.extend({ targetStaffId: staffSelectionSchema });

export const reassignmentResultSchema = z.object({
  reassignedCount: z.int(),
  /** The bookings that are unchanged, because the target is not free for them. */
  skippedCount: z.int(),
});

export type ReassignableBooking = z.infer<typeof reassignableBookingSchema>;
export type ReassignableBookingList = z.infer<typeof reassignableBookingListSchema>;
export type BookingBatch = z.infer<typeof bookingBatchSchema>;
export type ReassignBookingsInput = z.infer<typeof reassignBookingsSchema>;
export type ReassignmentResult = z.infer<typeof reassignmentResultSchema>;
