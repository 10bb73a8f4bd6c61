import { ValidationError } from "@/server/http/errors";
import { instantInputSchema } from "@/shared/schemas/common";

/** Throws a `ValidationError` for `fieldPath` if a computed start is later than a request could name. */
export function validateLastStart(startMs: number, fieldPath: string): void {
  if (!instantInputSchema.safeParse(new Date(startMs).toISOString()).success) {
    throw new ValidationError({ [fieldPath]: "The last visit must be before 2100" });
  }
}
