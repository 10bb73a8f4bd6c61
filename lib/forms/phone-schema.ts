import type { z } from "zod";
import { INVALID_PHONE_MESSAGE, parsePhone } from "@/shared/input/phone";
import { allowBlank, phoneTextSchema } from "@/shared/schemas/common";

/** Applies the server's check of a number typed in `country`, so that a form shows all of its errors at once. */
export function buildOptionalPhoneSchema(country: string): z.ZodOptional<z.ZodType<string | null, string | null>> {
  const phoneSchema = phoneTextSchema.refine((text) => parsePhone(text, country) !== null, INVALID_PHONE_MESSAGE);
  return allowBlank(phoneSchema).optional();
}
