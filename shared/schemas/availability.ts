import { z } from "zod";
import { bookingSourceSchema } from "./booking";
import { dayCountSchema, idSchema, instantSchema, localDateSchema } from "./common";
import { durationMinSchema } from "./service";
import { staffSelectionSchema } from "./staff";

export const availabilityQuerySchema = z.object({
  serviceId: idSchema,
  staffId: staffSelectionSchema,
  date: localDateSchema,
  dayCount: dayCountSchema,
  /** The booking being moved: it blocks no slot, and its length replaces the service's. */
  excludeBookingId: idSchema.optional(),
  /** With `staff`, neither the lead time nor `maxAdvanceDays` applies. Defaults to `client`. */
  source: bookingSourceSchema.optional(),
  /** Replaces the duration of the service or booking. Requires `source` to be `staff`. */
  durationMin: z.coerce.number().pipe(durationMinSchema).optional(),
});

export const availabilitySchema = z.object({
  timeZone: z.string(),
  days: z.array(z.object({ date: localDateSchema, isOpen: z.boolean(), slots: z.array(instantSchema) })),
});

export type AvailabilityQuery = z.infer<typeof availabilityQuerySchema>;
export type Availability = z.infer<typeof availabilitySchema>;
