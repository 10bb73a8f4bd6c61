import {
  generateRegistrationOptions,
  verifyRegistrationResponse,
  type PublicKeyCredentialCreationOptionsJSON,
  type VerifiedRegistrationResponse,
} from "@simplewebauthn/server";
import { cose, decodeAttestationObject, isoBase64URL } from "@simplewebauthn/server/helpers";
import { eq } from "drizzle-orm";
import { passkeys, users, type PasskeyRow, type UserRow } from "@/drizzle/schema";
import type { ServerConfig, ServerContext } from "@/server/context";
import { runTransaction } from "@/server/db/run-transaction";
import { ValidationError } from "@/server/http/errors";
import { consumeHourlyLimit } from "@/server/http/rate-limits";
import { MAX_PASSKEY_COUNT, type Passkey, type RegistrationResponse } from "@/shared/schemas/passkey";
import { CHALLENGE_LIFETIME_MS, consumeChallenge, storeChallenge } from "./challenges";
import { getProviderName } from "./get-provider-name";
import { listPasskeyRows } from "./queries";
import { getRelyingPartyId, getUserHandle, listExpectedOrigins } from "./relying-party";
import { serializePasskey } from "./serialize-passkey";

const SUPPORTED_ALGORITHM_IDS = [cose.COSEALG.ES256, cose.COSEALG.RS256];

function rejectResponse(): never {
  throw new ValidationError({ response: "That passkey couldn’t be saved. Please try again." });
}

function enforcePasskeyLimit(storedRows: PasskeyRow[]): void {
  if (storedRows.length >= MAX_PASSKEY_COUNT) {
    throw new ValidationError({ id: `You already have ${MAX_PASSKEY_COUNT} passkeys. Remove one to add another.` });
  }
}

export async function createRegistrationOptions(
  context: ServerContext,
  user: UserRow,
): Promise<PublicKeyCredentialCreationOptionsJSON> {
  await consumeHourlyLimit(context, "passkeyChallengesPerUser", user.id);
  const storedRows = await listPasskeyRows(context.db, user.id);
  enforcePasskeyLimit(storedRows);

  const options = await generateRegistrationOptions({
    rpName: "Dayleaf",
    rpID: getRelyingPartyId(context.config),
    userID: getUserHandle(user),
    userName: user.email,
    userDisplayName: user.name,
    timeout: CHALLENGE_LIFETIME_MS,
    attestationType: "none",
    excludeCredentials: storedRows.map(({ credentialId }) => ({ id: credentialId })),
    // A discoverable credential signs in without an email address.
    authenticatorSelection: { residentKey: "required", userVerification: "required" },
    supportedAlgorithmIDs: SUPPORTED_ALGORITHM_IDS,
  });
  await storeChallenge(context, options.challenge, user.id);
  return options;
}

/** Every format besides `none` and self-attested `packed` carries a certificate. */
function hasCertificate(attestationObject: string): boolean {
  const attestation = decodeAttestationObject(isoBase64URL.toBuffer(attestationObject));
  const format = attestation.get("fmt");
  return format === "packed" ? attestation.get("attStmt").get("x5c") !== undefined : format !== "none";
}

/** Throws for a malformed or mismatched `input`. */
async function verifyAttestation(
  config: ServerConfig,
  input: RegistrationResponse,
  expectedChallenge: string,
): Promise<VerifiedRegistrationResponse> {
  // No certificate was requested. To verify one, the library would fetch the revocation URL that its sender chose.
  if (hasCertificate(input.response.attestationObject)) {
    throw new ValidationError({ response: "This kind of passkey isn’t supported. Use your phone’s password manager." });
  }

  return verifyRegistrationResponse({
    response: { ...input, rawId: input.id, clientExtensionResults: {} },
    expectedChallenge,
    expectedOrigin: listExpectedOrigins(config),
    expectedRPID: getRelyingPartyId(config),
    supportedAlgorithmIDs: SUPPORTED_ALGORITHM_IDS,
  });
}

function insertPasskey(context: ServerContext, values: typeof passkeys.$inferInsert): Promise<PasskeyRow> {
  return runTransaction(context.pools.general, async (db) => {
    // The lock makes the limit hold for concurrent registrations.
    await db.select({ id: users.id }).from(users).where(eq(users.id, values.userId)).for("no key update");
    enforcePasskeyLimit(await listPasskeyRows(db, values.userId));
    const [row] = await db.insert(passkeys).values(values).onConflictDoNothing().returning();
    return row ?? rejectResponse();
  });
}

export async function registerPasskey(
  context: ServerContext,
  user: UserRow,
  input: RegistrationResponse,
): Promise<Passkey> {
  const challenge = await consumeChallenge(context, input.response.clientDataJSON, user.id);
  if (!challenge) rejectResponse();
  const { registrationInfo } = await verifyAttestation(context.config, input, challenge).catch((error: unknown) => {
    if (error instanceof ValidationError) throw error;
    return rejectResponse();
  });
  // The library does not compare the two ids, and only the length of `input.id` has been checked.
  if (registrationInfo?.credential.id !== input.id) rejectResponse();

  const { credential, aaguid } = registrationInfo;
  const row = await insertPasskey(context, {
    userId: user.id,
    credentialId: credential.id,
    publicKey: Buffer.from(credential.publicKey),
    signCount: credential.counter,
    name: getProviderName(aaguid),
    createdAt: context.clock.getNow(),
  });
  return serializePasskey(row);
}
