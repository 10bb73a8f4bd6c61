import { z } from "zod";
import { bookingSchema } from "./booking";
import { idSchema } from "./common";

/** The list holds the earliest bookings. Later ones are listed as texts are sent. */
export const MAX_DUE_TEXT_COUNT = 200;

/** An `sms` reminder that is due and waits for a staff member to send it. */
export const dueTextSchema = bookingSchema.pick({ serviceName: true, staffName: true, startAt: true }).extend({
  /** The id of the reminder. */
  id: idSchema,
  bookingId: idSchema,
  clientName: z.string(),
  clientPhone: z.string(),
});

export type DueText = z.infer<typeof dueTextSchema>;
