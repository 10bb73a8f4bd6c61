import { DrizzleQueryError } from "drizzle-orm";
import { DatabaseError } from "pg";

const IN_FAILED_TRANSACTION_SQLSTATE = "25P02";

/** SQLSTATE classes: connection exception, insufficient resources, operator intervention. */
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|53|57)/;
const SOCKET_ERROR_CODE_PATTERN = /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN)$/;

/** `pg` reports these failures without an error code. */
const CONNECTION_FAILURE_MESSAGE_PATTERN =
  /Connection terminated|timeout exceeded when trying to connect|Query read timeout|not queryable/;

function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

export function isConstraintViolation(error: unknown, constraintName: string): boolean {
  const cause = unwrapQueryError(error);
  return cause instanceof DatabaseError && cause.constraint === constraintName;
}

/** Returns true if a statement failed only because an earlier one of its transaction had failed. */
export function isAbortedTransaction(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  return cause instanceof DatabaseError && cause.code === IN_FAILED_TRANSACTION_SQLSTATE;
}

/** Returns true if a write referred to a user whose account was deleted after the request was authenticated. */
export function isDeletedUserReference(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  return cause instanceof DatabaseError && (cause.constraint?.endsWith("_users_id_fk") ?? false);
}

export function isDatabaseUnavailable(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  if (cause instanceof DatabaseError) return UNAVAILABLE_SQLSTATE_PATTERN.test(cause.code ?? "");
  if (!(cause instanceof Error)) return false;
  if ("code" in cause) return SOCKET_ERROR_CODE_PATTERN.test(String(cause.code));
  return CONNECTION_FAILURE_MESSAGE_PATTERN.test(cause.message);
}
