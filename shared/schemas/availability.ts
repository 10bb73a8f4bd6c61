import { z } from "zod";
import { dayCountSchema, idSchema, instantSchema, localDateSchema } from "./common";
import { staffSelectionSchema } from "./staff";

export const availabilityQuerySchema = z.object({
  serviceId: idSchema,
  staffId: staffSelectionSchema,
  date: localDateSchema,
  dayCount: dayCountSchema,
  /** The booking being moved: it blocks no slot, and its length replaces the service's. */
  excludeBookingId: idSchema.optional(),
});

export const availabilitySchema = z.object({
  timeZone: z.string(),
  days: z.array(z.object({ date: localDateSchema, isOpen: z.boolean(), slots: z.array(instantSchema) })),
});

export type AvailabilityQuery = z.infer<typeof availabilityQuerySchema>;
export type Availability = z.infer<typeof availabilitySchema>;
