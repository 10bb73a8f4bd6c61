import { z } from "zod";
import { allowBlank, buildTextSchema, idSchema, nameSchema, priceMinorSchema } from "./common";
import { MAX_STAFF_COUNT } from "./staff";

const MAX_DURATION_MIN = 480;
const MAX_BUFFER_MIN = 120;

/** Bounds `start_at` in overlap queries, so that they read a short range of its index instead of all history. */
export const MAX_OCCUPIED_MIN = MAX_DURATION_MIN + MAX_BUFFER_MIN;
export const MAX_SERVICE_COUNT = 500;

const DURATION_MESSAGE = `Enter 5 to ${MAX_DURATION_MIN} minutes`;
const BUFFER_MESSAGE = `Enter 0 to ${MAX_BUFFER_MIN} minutes`;

export const durationMinSchema = z
  .int(DURATION_MESSAGE)
  .min(5, DURATION_MESSAGE)
  .max(MAX_DURATION_MIN, DURATION_MESSAGE);

export const createServiceSchema = z.object({
  name: nameSchema,
  description: allowBlank(buildTextSchema(500)).optional(),
  durationMin: durationMinSchema,
  bufferMin: z.int(BUFFER_MESSAGE).min(0, BUFFER_MESSAGE).max(MAX_BUFFER_MIN, BUFFER_MESSAGE),
  priceMinor: priceMinorSchema,
  staffIds: z
    .array(idSchema)
    .max(MAX_STAFF_COUNT)
    .overwrite((staffIds) => [...new Set(staffIds)]),
  archived: z.boolean().optional(),
});

export const updateServiceSchema = createServiceSchema.partial();

export const serviceSchema = z.object({
  id: idSchema,
  businessId: idSchema,
  name: z.string(),
  description: z.string().nullable(),
  durationMin: z.int(),
  bufferMin: z.int(),
  priceMinor: z.int(),
  currency: z.string(),
  staffIds: z.array(idSchema),
  archived: z.boolean(),
});

export type Service = z.infer<typeof serviceSchema>;
export type CreateServiceInput = z.infer<typeof createServiceSchema>;
export type UpdateServiceInput = z.infer<typeof updateServiceSchema>;
