import { addMinutes } from "date-fns/addMinutes";
import { describe, expect, it } from "vitest";
import { buildAnonymousApi, createUser, readBody } from "@/dev/testing/fixtures";
import { createPasskey, listPasskeys } from "@/dev/testing/passkey-fixtures";
import { runConcurrently } from "@/dev/testing/run-concurrently";
import { setUpTestServer } from "@/dev/testing/set-up-test-server";
import { TEST_NOW } from "@/dev/testing/test-time";
import { DEFAULT_RATE_LIMITS } from "@/server/http/rate-limits";

const ANDROID_FINGERPRINT = `${"FB:".repeat(31)}FF`;
const ANDROID_ORIGIN = "android:apk-key-hash:-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_8";

const server = await setUpTestServer({
  config: { androidCertFingerprints: [ANDROID_FINGERPRINT], trustedProxyCount: 1 },
  rateLimits: { ...DEFAULT_RATE_LIMITS, hourly: { ...DEFAULT_RATE_LIMITS.hourly, passkeyChallengesPerIp: 40 } },
});
const anonymousApi = buildAnonymousApi(server);

async function createAssertion(authenticator, overrides?) {
  return authenticator.createAssertion(await readBody(anonymousApi.post("/auth/passkey/login/options")), overrides);
}

function signIn(assertion) {
  return anonymousApi.post("/auth/passkey/login").send(assertion);
}

function listSortedStatuses(responses) {
  return responses.map(({ status }) => status).sort();
}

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
