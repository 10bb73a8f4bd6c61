import type { ErrorRequestHandler } from "express";
import type { Logger } from "pino";
import { ZodError } from "zod";
import { isDatabaseUnavailable, isDeletedUserReference } from "@/server/db/database-errors";
import { HttpError, RateLimitError, UnauthorizedError, UnavailableError, ValidationError } from "./errors";

const MAX_REPORTED_ISSUE_COUNT = 50;

function toValidationError(error: ZodError): ValidationError {
  const fields: Record<string, string> = {};
  for (const issue of error.issues.slice(0, MAX_REPORTED_ISSUE_COUNT)) {
    fields[issue.path.join(".") || "body"] ??= issue.message;
  }
  return new ValidationError(fields);
}

/** Express and its body parsers mark a malformed request with a 4xx `status`. */
function isMalformedRequestError(error: unknown): error is Error & { status: number } {
  return error instanceof Error && "status" in error && typeof error.status === "number" && error.status < 500;
}

function toHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) return error;
  if (error instanceof ZodError) return toValidationError(error);
  if (isMalformedRequestError(error)) {
    return error.status === 413
      ? new HttpError(413, "payload_too_large", "request body exceeds the size limit")
      : new ValidationError({ body: error.message });
  }
  if (isDeletedUserReference(error)) return new UnauthorizedError("user was deleted during the request");
  if (isDatabaseUnavailable(error)) return new UnavailableError("database", error);
  return new HttpError(500, "internal_error", "unexpected server error");
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, next) => {
    const httpError = toHttpError(error);
    const { status, code, message, details } = httpError;
    if (status >= 500) logger.error({ requestId: request.id, error }, "request failed");
    if (response.headersSent) return next(httpError);
    if (httpError instanceof RateLimitError) response.set("Retry-After", String(httpError.retryAfterSec));
    response.status(status).json({ error: { code, message, details } });
  };
}
