import {
  generateAuthenticationOptions,
  verifyAuthenticationResponse,
  type PublicKeyCredentialRequestOptionsJSON,
} from "@simplewebauthn/server";
import { eq } from "drizzle-orm";
import { passkeys, users } from "@/drizzle/schema";
import { createSession } from "@/server/auth/sessions";
import type { ServerContext } from "@/server/context";
import { UnauthorizedError } from "@/server/http/errors";
import { consumeHourlyLimit } from "@/server/http/rate-limits";
import type { SignInResult } from "@/shared/schemas/auth";
import type { AuthenticationResponse } from "@/shared/schemas/passkey";
import { CHALLENGE_LIFETIME_MS, consumeChallenge, storeChallenge } from "./challenges";
import { getRelyingPartyId, getUserHandle, listExpectedOrigins } from "./relying-party";

/** The options name no credential, so they need no email address and reveal no account. */
export async function createAuthenticationOptions(
  context: ServerContext,
  ipAddress: string,
): Promise<PublicKeyCredentialRequestOptionsJSON> {
  await consumeHourlyLimit(context, "passkeyChallengesPerIp", ipAddress);
  const options = await generateAuthenticationOptions({
    rpID: getRelyingPartyId(context.config),
    timeout: CHALLENGE_LIFETIME_MS,
    userVerification: "required",
  });
  await storeChallenge(context, options.challenge, null);
  return options;
}

export async function signInWithPasskey(context: ServerContext, input: AuthenticationResponse): Promise<SignInResult> {
  const { db, config, clock } = context;
  const expectedChallenge = await consumeChallenge(context, input.response.clientDataJSON, null);
  if (!expectedChallenge) throw new UnauthorizedError("challenge is unknown, used or expired");

  const [row] = await db
    .select({ passkey: passkeys, user: users })
    .from(passkeys)
    .innerJoin(users, eq(users.id, passkeys.userId))
    .where(eq(passkeys.credentialId, input.id));
  if (!row || !getUserHandle(row.user).equals(Buffer.from(input.response.userHandle, "base64url"))) {
    throw new UnauthorizedError("id and userHandle match no passkey");
  }

  const { passkey, user } = row;
  const { verified, authenticationInfo } = await verifyAuthenticationResponse({
    response: { ...input, rawId: input.id, clientExtensionResults: {} },
    expectedChallenge,
    expectedOrigin: listExpectedOrigins(config),
    expectedRPID: getRelyingPartyId(config),
    credential: { id: passkey.credentialId, publicKey: new Uint8Array(passkey.publicKey), counter: passkey.signCount },
  }).catch((error: Error) => {
    throw new UnauthorizedError(`response is invalid: ${error.message}`);
  });
  if (!verified) throw new UnauthorizedError("response.signature is invalid");

  await db
    .update(passkeys)
    .set({ signCount: authenticationInfo.newCounter, lastUsedAt: clock.getNow() })
    .where(eq(passkeys.id, passkey.id));
  return createSession(context, user);
}
