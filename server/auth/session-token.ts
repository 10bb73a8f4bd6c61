import { addHours } from "date-fns/addHours";
import { errors, jwtVerify, SignJWT } from "jose";
import { UnauthorizedError } from "@/server/http/errors";

const ALGORITHM = "HS256";
const TOKEN_LIFETIME_HOURS = 1;

export function importSigningKey(secret: string): Promise<CryptoKey> {
  return crypto.subtle.importKey("raw", Buffer.from(secret), { name: "HMAC", hash: "SHA-256" }, false, [
    "sign",
    "verify",
  ]);
}

export async function signSessionToken(sessionId: string, secret: string, now: Date): Promise<string> {
  return new SignJWT({ sid: sessionId })
    .setProtectedHeader({ alg: ALGORITHM })
    .setExpirationTime(addHours(now, TOKEN_LIFETIME_HOURS))
    .sign(await importSigningKey(secret));
}

/** Returns the session id in `token`, or throws `UnauthorizedError`. */
export async function verifySessionToken(token: string, signingKey: CryptoKey, now: Date): Promise<string> {
  try {
    const { payload } = await jwtVerify<{ sid: string }>(token, signingKey, {
      algorithms: [ALGORITHM],
      currentDate: now,
    });
    return payload.sid;
  } catch (error) {
    throw error instanceof errors.JOSEError ? new UnauthorizedError(`invalid session token: ${error.code}`) : error;
  }
}
