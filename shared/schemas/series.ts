import { z } from "zod";
import { staffBookingOptionsSchema, updateBookingSchema, versionSchema } from "./booking-input";
import { idSchema, instantInputSchema, instantSchema } from "./common";
import { conflictCodeSchema } from "./error";
import { durationMinSchema } from "./service";
import { staffSelectionSchema } from "./staff";

const MAX_INTERVAL_WEEKS = 8;
const MIN_VISIT_COUNT = 2;
const MAX_VISIT_COUNT = 52;

const INTERVAL_MESSAGE = `Choose 1 to ${MAX_INTERVAL_WEEKS} weeks`;
const VISIT_COUNT_MESSAGE = `Enter ${MIN_VISIT_COUNT} to ${MAX_VISIT_COUNT} visits`;

export const recurrenceSchema = z.object({
  intervalWeeks: z.int(INTERVAL_MESSAGE).min(1, INTERVAL_MESSAGE).max(MAX_INTERVAL_WEEKS, INTERVAL_MESSAGE),
  /** 0 is Sunday. */
  weekdays: z.array(z.int().min(0).max(6)).min(1, "Choose at least one day").max(7),
  /** Includes the visits that are skipped. */
  visitCount: z
    .int(VISIT_COUNT_MESSAGE)
    .min(MIN_VISIT_COUNT, VISIT_COUNT_MESSAGE)
    .max(MAX_VISIT_COUNT, VISIT_COUNT_MESSAGE),
});

export const previewSeriesSchema = z.object({
  serviceId: idSchema,
  staffId: idSchema,
  /** The earliest date, and the local time of every visit. */
  startAt: instantInputSchema,
  durationMin: durationMinSchema.optional(),
  recurrence: recurrenceSchema,
});

export const createSeriesSchema = previewSeriesSchema.extend({
  ...staffBookingOptionsSchema.shape,
  /** The `startAt` of each visit of the preview that is not to be booked. */
  skippedStarts: z.array(instantInputSchema).max(MAX_VISIT_COUNT).optional(),
});

export const moveFollowingSchema = staffBookingOptionsSchema
  .pick({ allowOutsideHours: true, notifyClient: true })
  .extend({
    version: versionSchema,
    /** The new start of the first visit that moves. */
    startAt: instantInputSchema,
    /** Without it, each visit keeps its staff member. */
    staffId: staffSelectionSchema.optional(),
  });

/** `priceMinor` also applies to the later visits. The other fields change only the first. */
export const repriceFollowingSchema = updateBookingSchema.required({ priceMinor: true });

const seriesVisitSchema = z.object({
  startAt: instantSchema,
  conflict: conflictCodeSchema.extract(["slot_taken", "outside_hours"]).nullable(),
});

export const seriesPreviewSchema = z.object({ visits: z.array(seriesVisitSchema) });

export type Recurrence = z.infer<typeof recurrenceSchema>;
export type PreviewSeriesInput = z.infer<typeof previewSeriesSchema>;
export type CreateSeriesInput = z.infer<typeof createSeriesSchema>;
export type MoveFollowingInput = z.infer<typeof moveFollowingSchema>;
export type RepriceFollowingInput = z.infer<typeof repriceFollowingSchema>;
export type SeriesVisit = z.infer<typeof seriesVisitSchema>;
export type SeriesPreview = z.infer<typeof seriesPreviewSchema>;
