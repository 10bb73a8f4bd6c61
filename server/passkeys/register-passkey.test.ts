import { cose, isoCBOR } from "@simplewebauthn/server/helpers";
import { describe, expect, it } from "vitest";
import { createUser } from "@/dev/testing/fixtures";
import { createPasskey, listPasskeys, requestRegistrationOptions } from "@/dev/testing/passkey-fixtures";
import { runConcurrently } from "@/dev/testing/run-concurrently";
import { setUpTestServer } from "@/dev/testing/set-up-test-server";
import { createSoftwareAuthenticator } from "@/dev/testing/software-authenticator";
import { TEST_NOW } from "@/dev/testing/test-time";
import { DEFAULT_RATE_LIMITS } from "@/server/http/rate-limits";

const server = await setUpTestServer({ rateLimits: DEFAULT_RATE_LIMITS });

async function createAttestation(user, overrides?) {
  return createSoftwareAuthenticator().createAttestation(await requestRegistrationOptions(user), overrides);
}

/** Creates an attestation in `format` whose statement has the credential's own signature and `extraEntries`. */
async function createSignedAttestation(user, format, extraEntries = []) {
  const authenticator = createSoftwareAuthenticator();
  const attestation = authenticator.createAttestation(await requestRegistrationOptions(user));
  const { response } = attestation;
  const entries = isoCBOR.decodeFirst(Buffer.from(response.attestationObject, "base64url"));
  const clientData = Buffer.from(response.clientDataJSON, "base64url");
  const signature = new Uint8Array(authenticator.createSignature(entries.get("authData"), clientData));
  entries
    .set("fmt", format)
    .set("attStmt", new Map([["alg", cose.COSEALG.ES256], ["sig", signature], ...extraEntries]));
  response.attestationObject = Buffer.from(isoCBOR.encode(entries)).toString("base64url");
  return attestation;
}

function registerPasskey(user, attestation) {
  return user.api.post("/auth/passkey/register").send(attestation);
}

describe("registering a passkey", () => {
  it("lists it under the name of its password manager", async () => {
    const user = await createUser(server);

    await createPasskey(user, { aaguid: "ea9b8d66-4d01-1d21-3ce4-b6b48cb575d4" });

    expect(await listPasskeys(user)).toEqual([
      {
        id: expect.any(String),
        name: "Google Password Manager",
        createdAt: new Date(TEST_NOW).toISOString(),
        lastUsedAt: null,
      },
    ]);
  });

  it("excludes the user's existing credentials", async () => {
    const user = await createUser(server);
    const attestation = await createAttestation(user);
    await registerPasskey(user, attestation);

    const options = await requestRegistrationOptions(user);

    expect(options.excludeCredentials).toEqual([{ id: attestation.id, type: "public-key" }]);
  });

  it("refuses a challenge that has been used", async () => {
    const user = await createUser(server);
    const options = await requestRegistrationOptions(user);
    await registerPasskey(user, createSoftwareAuthenticator().createAttestation(options)).expect(201);

    const response = await registerPasskey(user, createSoftwareAuthenticator().createAttestation(options));

    expect(response.status).toBe(400);
  });

  it("refuses a challenge that was issued to another user", async () => {
    const attestation = await createAttestation(await createUser(server));

    const response = await registerPasskey(await createUser(server), attestation);

    expect(response.status).toBe(400);
  });

  it("refuses a credential that belongs to another user", async () => {
    const { authenticator } = await createPasskey(await createUser(server));
    const user = await createUser(server);

    const response = await registerPasskey(
      user,
      authenticator.createAttestation(await requestRegistrationOptions(user)),
    );

    expect(response.status).toBe(400);
  });

  it.each([
    ["another origin", { origin: "https://other.example" }],
    ["no user verification", { isUserVerified: false }],
  ])("refuses a response with %s", async (_description, overrides) => {
    const user = await createUser(server);

    const response = await registerPasskey(user, await createAttestation(user, overrides));

    expect(response.status).toBe(400);
  });

  it.each([
    ["is not CBOR", Buffer.from("text")],
    ["has no members", Buffer.from(isoCBOR.encode(new Map()))],
  ])("refuses an attestation object that %s", async (_description, bytes) => {
    const user = await createUser(server);
    const attestation = await createAttestation(user);
    attestation.response.attestationObject = bytes.toString("base64url");

    const response = await registerPasskey(user, attestation);

    expect(response.status).toBe(400);
  });

  it("accepts a self-attestation", async () => {
    const user = await createUser(server);

    const response = await registerPasskey(user, await createSignedAttestation(user, "packed"));

    expect(response.status).toBe(201);
  });

  it.each(["packed", "android-key", "apple", "fido-u2f", "tpm"])(
    "refuses a certificate in the format %s without verifying it",
    async (format) => {
      const user = await createUser(server);
      const attestation = await createSignedAttestation(user, format, [["x5c", [new Uint8Array(32)]]]);

      const response = await registerPasskey(user, attestation);

      expect(response.body.error.details.fields).toEqual({
        response: "This kind of passkey isn’t supported. Use your phone’s password manager.",
      });
    },
  );

  it("stops before the prompt once the user has 10 passkeys", async () => {
    const user = await createUser(server);
    await runConcurrently(10, () => createPasskey(user));

    const response = await user.api.post("/auth/passkey/register/options");

    expect(response.body.error.details.fields).toEqual({
      id: "You already have 10 passkeys. Remove one to add another.",
    });
  });

  it("holds the limit of 10 under concurrent registrations", async () => {
    const user = await createUser(server);
    const attestations = await runConcurrently(12, () => createAttestation(user));

    await Promise.all(attestations.map((attestation) => registerPasskey(user, attestation)));

    expect(await listPasskeys(user)).toHaveLength(10);
  });

  it("is limited to 30 challenges an hour for one user", async () => {
    const user = await createUser(server);
    await runConcurrently(30, () => requestRegistrationOptions(user));

    const response = await user.api.post("/auth/passkey/register/options");

    expect(response.status).toBe(429);
  });
});
