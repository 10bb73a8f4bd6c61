import { z } from "zod";
import { bookingSchema } from "./booking";

export const conflictCodeSchema = z.enum([
  "slot_taken",
  "stale",
  "cutoff_passed",
  "outside_hours",
  "invalid_status",
  "booking_limit_reached",
  "owner_not_removable",
  "bookings_affected",
  "has_future_bookings",
  "idempotency_conflict",
]);

const errorCodeSchema = z.enum([
  "validation_failed",
  "invalid_code",
  "unauthorized",
  "forbidden",
  "not_found",
  ...conflictCodeSchema.options,
  "payload_too_large",
  "rate_limited",
  "internal_error",
  "unavailable",
]);

const errorDetailsSchema = z.object({
  /** For `validation_failed`: the text to show under each field, keyed by its dotted path. */
  fields: z.record(z.string(), z.string()).optional(),
  bookings: z.array(bookingSchema).optional(),
});

export const errorResponseSchema = z.object({
  error: z.object({ code: errorCodeSchema, message: z.string(), details: errorDetailsSchema }),
});

export type ConflictCode = z.infer<typeof conflictCodeSchema>;
export type ErrorCode = z.infer<typeof errorCodeSchema>;
export type ErrorDetails = z.infer<typeof errorDetailsSchema>;
