import { MAX_UPCOMING_CLIENT_BOOKING_COUNT } from "@/shared/schemas/booking-input";
import type { ErrorCode, ErrorDetails } from "@/shared/schemas/error";

/** What a failed query or mutation rejects with. `network_error` means that no response arrived in time. */
export interface ApiError {
  code: ErrorCode | "network_error";
  details: ErrorDetails;
}

const ERROR_MESSAGES: Record<ApiError["code"], string> = {
  network_error: "Can’t reach Dayleaf. Check your connection and try again.",
  unavailable: "Dayleaf is unavailable right now. Try again in a moment.",
  internal_error: "Something went wrong on our side. Please try again.",
  validation_failed: "Check what you entered and try again.",
  invalid_code: "That code is wrong or has expired. Try again or send a new one.",
  unauthorized: "You’ve been signed out. Please sign in again.",
  forbidden: "You don’t have permission to do that.",
  not_found: "This is no longer available.",
  slot_taken: "That time is no longer free. Choose another.",
  stale: "This booking was just changed. Reload to see the latest.",
  cutoff_passed: "It’s too late to change this in the app. Please contact the business.",
  outside_hours: "That time is outside working hours.",
  invalid_status: "This booking can’t be changed that way any more.",
  booking_limit_reached: `You already have ${MAX_UPCOMING_CLIENT_BOOKING_COUNT} upcoming appointments here. Contact the business to book more.`,
  owner_not_removable: "The owner can’t be removed from the team.",
  bookings_affected: "Some bookings fall outside these hours.",
  has_future_bookings: "There are still upcoming bookings.",
  idempotency_conflict: "Your earlier booking already went through.",
  payload_too_large: "That’s too large to save.",
  rate_limited: "Too many attempts. Wait a while and try again.",
};

/** Returns true if `error` came from the API client and, if `code` is given, has that code. */
export function isApiError(error: unknown, code?: ApiError["code"]): error is ApiError {
  const hasShape = typeof error === "object" && error !== null && "code" in error && "details" in error;
  return hasShape && (code === undefined || error.code === code);
}

/** Returns the text that tells the user what went wrong. */
export function getErrorMessage(error: unknown): string {
  if (!isApiError(error)) return ERROR_MESSAGES.internal_error;
  return Object.values(error.details.fields ?? {})[0] ?? ERROR_MESSAGES[error.code];
}
