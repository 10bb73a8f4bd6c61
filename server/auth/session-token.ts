import { addHours } from "date-fns/addHours";
import { fromUnixTime } from "date-fns/fromUnixTime";
import { errors, jwtVerify, SignJWT } from "jose";
import { UnauthorizedError } from "@/server/http/errors";

const ALGORITHM = "HS256";
const TOKEN_LIFETIME_HOURS = 1;

export interface SessionClaims {
  sessionId: string;
  expiresAt: Date;
}

export function signSessionToken(sessionId: string, secret: string, now: Date): Promise<string> {
  return new SignJWT({ sid: sessionId })
    .setProtectedHeader({ alg: ALGORITHM })
    .setExpirationTime(addHours(now, TOKEN_LIFETIME_HOURS))
    .sign(Buffer.from(secret));
}

/** Throws `UnauthorizedError` if `token` is invalid or has expired. */
export async function verifySessionToken(token: string, secret: string, now: Date): Promise<SessionClaims> {
  try {
    const { payload } = await jwtVerify<{ sid: string; exp: number }>(token, Buffer.from(secret), {
      algorithms: [ALGORITHM],
      currentDate: now,
    });
    return { sessionId: payload.sid, expiresAt: fromUnixTime(payload.exp) };
  } catch (error) {
    throw error instanceof errors.JOSEError ? new UnauthorizedError(`invalid session token: ${error.code}`) : error;
  }
}
