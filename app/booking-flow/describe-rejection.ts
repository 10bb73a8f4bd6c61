import { describePassedCutoff } from "@/app/appointments/appointment-text";
import { getErrorMessage, isApiError } from "@/lib/api/api-error";
import type { Business } from "@/shared/schemas/business";

/** Explains an error that only the business can resolve. Returns null for any other. */
export function describeRejection(error: unknown, business: Business): string | null {
  if (!isApiError(error)) return null;
  if (error.code === "forbidden") return `You can’t book online with ${business.name}. Please call or text them.`;
  if (error.code === "cutoff_passed") return describePassedCutoff(business);
  return error.code === "booking_limit_reached" ? getErrorMessage(error) : null;
}
