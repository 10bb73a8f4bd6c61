import { createHmac } from "node:crypto";

/** Hashes `value` so that a copy of the database, without `secret`, does not allow guessing it. */
export function computeKeyedHash(secret: string, value: string): string {
  // The prefix keeps these hashes distinct from session token signatures, which use the same secret.
  return createHmac("sha256", secret).update(`hash:${value}`).digest("base64url");
}
