import { z } from "zod";
import { bookingSourceSchema, bookingStatusSchema } from "./booking";
import {
  allowBlank,
  buildLineSchema,
  emailSchema,
  idSchema,
  instantInputSchema,
  nameSchema,
  noteSchema,
  phoneTextSchema,
  priceMinorSchema,
} from "./common";
import { durationMinSchema } from "./service";
import { staffSelectionSchema } from "./staff";

export const MAX_UPCOMING_CLIENT_BOOKING_COUNT = 20;

export const contactSchema = z.object({ name: nameSchema, phone: allowBlank(phoneTextSchema).optional() });
export const newClientSchema = contactSchema.extend({ email: allowBlank(emailSchema).optional() });

/** The fields that only the owner and staff may send. */
export const staffBookingOptionsSchema = z
  .object({
    /** Null for a walk-in, as in a response. */
    clientId: idSchema.nullable(),
    client: newClientSchema.nullable(),
    staffNote: noteSchema,
    allowOutsideHours: z.boolean(),
    notifyClient: z.boolean(),
    durationMin: durationMinSchema,
    priceMinor: priceMinorSchema,
  })
  .partial();

export const createBookingSchema = staffBookingOptionsSchema.extend({
  /** Defaults to `client`. */
  source: bookingSourceSchema.optional(),
  serviceId: idSchema,
  staffId: staffSelectionSchema,
  startAt: instantInputSchema,
  note: noteSchema.optional(),
  contact: contactSchema.optional(),
});

export const idempotencyHeadersSchema = z.object({ "idempotency-key": buildLineSchema(200).min(1).optional() });

export const versionSchema = z.int32().min(0);

export const updateBookingSchema = staffBookingOptionsSchema.extend({
  version: versionSchema,
  /** Only the owner and staff may change it. */
  serviceId: idSchema.optional(),
  startAt: instantInputSchema.optional(),
  staffId: staffSelectionSchema.optional(),
  note: noteSchema.optional(),
  status: bookingStatusSchema.exclude(["cancelled"]).optional(),
});

export const cancelBookingSchema = z.object({ version: versionSchema, notifyClient: z.boolean().optional() });

export type Contact = z.infer<typeof contactSchema>;
export type StaffBookingOptions = z.infer<typeof staffBookingOptionsSchema>;
export type CreateBookingInput = z.infer<typeof createBookingSchema>;
export type UpdateBookingInput = z.infer<typeof updateBookingSchema>;
export type CancelBookingInput = z.infer<typeof cancelBookingSchema>;
