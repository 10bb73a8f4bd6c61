import type { Booking } from "@/shared/schemas/booking";
import type { ConflictCode, ErrorCode, ErrorDetails } from "@/shared/schemas/error";

/** A failure with a defined response. `message` is for programmers; the app picks the user's text from `code`. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
  }
}

export class ValidationError extends HttpError {
  /** `fields` maps the path of each invalid field to the text that the app shows under it. */
  constructor(fields: Record<string, string>) {
    super(400, "validation_failed", `invalid fields: ${Object.keys(fields).join(", ")}`, { fields });
  }
}

export class UnauthorizedError extends HttpError {
  constructor(message: string) {
    super(401, "unauthorized", message);
  }
}

/** The caller can see the resource but lacks the role. */
export class ForbiddenError extends HttpError {
  constructor(message: string) {
    super(403, "forbidden", message);
  }
}

/** The resource does not exist, or the caller may not see it. */
export class NotFoundError extends HttpError {
  constructor(resourceName: string, id: string) {
    super(404, "not_found", `${resourceName} ${id} not found`);
  }
}

export class ConflictError extends HttpError {
  constructor(code: ConflictCode, message: string, bookings?: Booking[]) {
    super(409, code, message, { bookings });
  }
}

export class RateLimitError extends HttpError {
  constructor(readonly retryAfterSec: number) {
    super(429, "rate_limited", `rate limit exceeded, retry after ${retryAfterSec} s`);
  }
}

export class UnavailableError extends HttpError {
  constructor(dependencyName: string, cause: unknown) {
    super(503, "unavailable", `${dependencyName} is unavailable`);
    this.cause = cause;
  }
}
