import { cose, isoCBOR } from "@simplewebauthn/server/helpers";
import { addMinutes } from "date-fns/addMinutes";
import { describe, expect, it } from "vitest";
import { buildAnonymousApi, createUser, readBody } from "@/dev/testing/fixtures";
import { createPasskey, requestRegistrationOptions } from "@/dev/testing/passkey-fixtures";
import { setUpTestServer } from "@/dev/testing/set-up-test-server";
import { createSoftwareAuthenticator } from "@/dev/testing/software-authenticator";
import { TEST_NOW } from "@/dev/testing/test-time";
import { DEFAULT_RATE_LIMITS } from "@/server/http/rate-limits";

const ANDROID_FINGERPRINT = `${"FB:".repeat(31)}FF`;
const ANDROID_ORIGIN = "android:apk-key-hash:-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_8";

const server = await setUpTestServer({
  config: { androidCertFingerprints: [ANDROID_FINGERPRINT], trustedProxyCount: 1 },
  rateLimits: { ...DEFAULT_RATE_LIMITS, hourly: { ...DEFAULT_RATE_LIMITS.hourly, passkeyChallengesPerIp: 40 } },
});
const anonymousApi = buildAnonymousApi(server);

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

async function createAssertion(authenticator, overrides?) {
  return authenticator.createAssertion(await readBody(anonymousApi.post("/auth/passkey/login/options")), overrides);
}

function signIn(assertion) {
  return anonymousApi.post("/auth/passkey/login").send(assertion);
}

async function listPasskeys(user) {
  return (await readBody(user.api.get("/me/passkeys"))).items;
}

function runConcurrently(callCount, operation) {
  return Promise.all(Array.from({ length: callCount }, () => operation()));
}

function listSortedStatuses(responses) {
  return responses.map(({ status }) => status).sort();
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

describe("signing in with a passkey", () => {
  it("opens a session of its user without an email address", async () => {
    const user = await createUser(server);
    const { authenticator } = await createPasskey(user);

    const { token } = await readBody(signIn(await createAssertion(authenticator)));

    const account = await readBody(anonymousApi.get("/me").set("Authorization", `Bearer ${token}`));
    expect(account.user.email).toBe(user.email);
  });

  it("accepts the origin of the Android app", async () => {
    const { authenticator } = await createPasskey(await createUser(server), { origin: ANDROID_ORIGIN });

    const response = await signIn(await createAssertion(authenticator, { origin: ANDROID_ORIGIN }));

    expect(response.status).toBe(200);
  });

  it("records the time of use", async () => {
    const user = await createUser(server);
    const { authenticator } = await createPasskey(user);
    server.setNow("2027-04-01T10:00:00.000Z");

    await signIn(await createAssertion(authenticator));

    expect(await listPasskeys(user)).toMatchObject([{ lastUsedAt: "2027-04-01T10:00:00.000Z" }]);
  });

  it("accepts one of several simultaneous uses of a challenge", async () => {
    const { authenticator } = await createPasskey(await createUser(server));
    const assertion = await createAssertion(authenticator);

    const responses = await runConcurrently(3, () => signIn(assertion));

    expect(listSortedStatuses(responses)).toEqual([200, 401, 401]);
  });

  it.each([
    [4, 200],
    [5, 401],
  ])("answers a challenge that is %i minutes old with %i", async (ageMin, expectedStatus) => {
    const { authenticator } = await createPasskey(await createUser(server));
    const assertion = await createAssertion(authenticator);
    server.setNow(addMinutes(TEST_NOW, ageMin).toISOString());

    const response = await signIn(assertion);

    expect(response.status).toBe(expectedStatus);
  });

  it.each([
    ["another origin", { origin: "https://other.example" }],
    ["the origin of another Android app", { origin: `android:apk-key-hash:${"A".repeat(43)}` }],
    ["no user verification", { isUserVerified: false }],
  ])("refuses a response with %s", async (_description, overrides) => {
    const { authenticator } = await createPasskey(await createUser(server));

    const response = await signIn(await createAssertion(authenticator, overrides));

    expect(response.status).toBe(401);
  });

  it.each(["signature", "userHandle"])("refuses the %s of another user's passkey", async (fieldName) => {
    const assertion = await createAssertion((await createPasskey(await createUser(server))).authenticator);
    const otherAssertion = await createAssertion((await createPasskey(await createUser(server))).authenticator);
    assertion.response[fieldName] = otherAssertion.response[fieldName];

    const response = await signIn(assertion);

    expect(response.status).toBe(401);
  });

  it.each(["text", "null", '{"challenge":"\\u0000"}'])("refuses the client data %s", async (clientData) => {
    const assertion = await createAssertion((await createPasskey(await createUser(server))).authenticator);
    assertion.response.clientDataJSON = Buffer.from(clientData).toString("base64url");

    const response = await signIn(assertion);

    expect(response.status).toBe(401);
  });

  it("refuses a signature counter that has not increased", async () => {
    const { authenticator } = await createPasskey(await createUser(server));
    await signIn(await createAssertion(authenticator, { signCount: 7 })).expect(200);

    const response = await signIn(await createAssertion(authenticator, { signCount: 7 }));

    expect(response.status).toBe(401);
  });

  it("refuses a removed passkey", async () => {
    const user = await createUser(server);
    const { passkey, authenticator } = await createPasskey(user);
    await user.api.delete(`/me/passkeys/${passkey.id}`).expect(204);

    const response = await signIn(await createAssertion(authenticator));

    expect(response.status).toBe(401);
  });

  it("limits the challenges of one IP address", async () => {
    const requestOptions = () => anonymousApi.post("/auth/passkey/login/options").set("X-Forwarded-For", "192.0.2.1");
    await runConcurrently(40, () => requestOptions().expect(200));

    const response = await requestOptions();

    expect(response.status).toBe(429);
  });
});
