import { randomInt } from "node:crypto";
import { addMinutes } from "date-fns/addMinutes";
import { and, eq, gt, lt, sql } from "drizzle-orm";
import { signInCodes } from "@/drizzle/schema";
import { findOrCreateUser } from "@/server/account/find-or-create-user";
import type { ServerContext } from "@/server/context";
import { runTransaction } from "@/server/db/run-transaction";
import { HttpError } from "@/server/http/errors";
import { consumeHourlyLimit, refundHourlyLimit } from "@/server/http/rate-limits";
import { sendSignInCodeEmail } from "@/server/mail/send-sign-in-code-email";
import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MIN,
  type SignInResult,
  type VerifyCodeInput,
} from "@/shared/schemas/auth";
import { computeKeyedHash } from "./compute-keyed-hash";
import { createSession } from "./sessions";

const MAX_ATTEMPT_COUNT = 5;

function hashCode(context: ServerContext, { email, code }: VerifyCodeInput): string {
  return computeKeyedHash(context.config.authSecret, `${email}:${code}`);
}

/** Emails a new code that replaces any earlier one. The result does not depend on whether an account exists. */
export async function requestSignInCode(context: ServerContext, email: string, ipAddress: string): Promise<void> {
  await consumeHourlyLimit(context, "signInCodesPerIp", ipAddress);
  await consumeHourlyLimit(context, "signInCodesPerEmail", email);

  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, "0");
  try {
    await sendSignInCodeEmail(context, email, code);
  } catch (error) {
    // Retries during an SMTP outage must not lock the address out. The code is not stored, so it cannot be guessed.
    await refundHourlyLimit(context, "signInCodesPerEmail", email);
    throw error;
  }

  const values = {
    email,
    codeHash: hashCode(context, { email, code }),
    attemptCount: 0,
    expiresAt: addMinutes(context.clock.getNow(), SIGN_IN_CODE_LIFETIME_MIN),
  };
  await context.db.insert(signInCodes).values(values).onConflictDoUpdate({ target: signInCodes.email, set: values });
}

/** Counts one attempt and deletes the code if it matches. The row lock serializes concurrent guesses. */
function consumeCode(context: ServerContext, input: VerifyCodeInput): Promise<boolean> {
  return runTransaction(context.pools.general, async (transaction) => {
    const hasEmail = eq(signInCodes.email, input.email);
    const [storedCode] = await transaction
      .update(signInCodes)
      .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
      .where(
        and(
          hasEmail,
          lt(signInCodes.attemptCount, MAX_ATTEMPT_COUNT),
          gt(signInCodes.expiresAt, context.clock.getNow()),
        ),
      )
      .returning();
    if (storedCode?.codeHash !== hashCode(context, input)) return false;
    await transaction.delete(signInCodes).where(hasEmail);
    return true;
  });
}

export async function verifySignInCode(context: ServerContext, input: VerifyCodeInput): Promise<SignInResult> {
  if (!(await consumeCode(context, input))) {
    throw new HttpError(400, "invalid_code", `code is wrong, expired or has had ${MAX_ATTEMPT_COUNT} attempts`);
  }
  return createSession(context, await findOrCreateUser(context, input.email));
}
