import { pino } from "pino";
import { describe, expect, it } from "vitest";
import { buildAnonymousApi, buildEmail } from "@/dev/testing/fixtures";
import { getLatestSignInCode } from "@/dev/testing/get-latest-sign-in-code";
import { setUpTestServer } from "@/dev/testing/set-up-test-server";
import { sessions, signInCodes } from "@/drizzle/schema";
import { DEFAULT_RATE_LIMITS } from "@/server/http/rate-limits";

const server = await setUpTestServer({
  rateLimits: DEFAULT_RATE_LIMITS,
  config: { trustedProxyCount: 1 },
  logger: pino({ level: "silent" }),
});
const api = buildAnonymousApi(server);

async function requestCode(email = buildEmail()) {
  await api.post("/auth/code/request").send({ email }).expect(204);
  const code = getLatestSignInCode(server.mailbox.listEmails(email));
  return { email, code };
}

function verifyCode(input) {
  return api.post("/auth/code/verify").send(input);
}

function sendWrongCodes({ email, code }, attemptCount) {
  const wrongCode = code === "000000" ? "000001" : "000000";
  return Promise.all(Array.from({ length: attemptCount }, () => verifyCode({ email, code: wrongCode })));
}

async function signIn(email) {
  return (await verifyCode(await requestCode(email))).body;
}

function getAccount(token) {
  return api.get("/me").set("Authorization", `Bearer ${token}`);
}

describe("a sign-in code", () => {
  it("creates an account on first use", async () => {
    const { token } = await signIn("first@example.com");

    const response = await getAccount(token);

    expect(response.body).toMatchObject({
      user: { email: "first@example.com", name: "" },
      memberships: [],
      invitations: [],
    });
  });

  it("opens the same account for an address typed with capitals and spaces", async () => {
    const { user } = await signIn("mia@example.com");
    const { code } = await requestCode("mia@example.com");

    const response = await verifyCode({ email: " Mia@Example.COM ", code });

    expect(response.body.user.id).toBe(user.id);
  });

  it("is accepted with a space in the middle", async () => {
    const { email, code } = await requestCode();

    const response = await verifyCode({ email, code: `${code.slice(0, 3)} ${code.slice(3)}` });

    expect(response.status).toBe(200);
  });

  it("is not stored in plain text", async () => {
    const { code } = await requestCode();

    const rows = await server.context.db.select({ codeHash: signInCodes.codeHash }).from(signInCodes);

    expect(JSON.stringify(rows)).not.toContain(code);
  });

  it("works once, even for simultaneous requests", async () => {
    const input = await requestCode();

    const responses = await Promise.all([verifyCode(input), verifyCode(input), verifyCode(input)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
  });

  it("is replaced by a newer code", async () => {
    const input = await requestCode();
    await requestCode(input.email);

    const response = await verifyCode(input);

    expect(response.body.error.code).toBe("invalid_code");
  });

  it.each([
    ["2027-03-08T09:29:59Z", 200],
    ["2027-03-08T09:30:00Z", 400],
  ])("requested at 09:20 and verified at %s returns %i", async (now, expectedStatus) => {
    const input = await requestCode();
    server.setNow(now);

    expect((await verifyCode(input)).status).toBe(expectedStatus);
  });

  it.each([
    [4, 200],
    [5, 400],
  ])("after %i simultaneous wrong attempts returns %i", async (attemptCount, expectedStatus) => {
    const input = await requestCode();
    await sendWrongCodes(input, attemptCount);

    expect((await verifyCode(input)).status).toBe(expectedStatus);
  });
});

describe("code requests that fail during an SMTP outage", () => {
  async function sendFailingRequests(email, requestCount) {
    server.mailbox.setState("down");
    await Promise.all(Array.from({ length: requestCount }, () => api.post("/auth/code/request").send({ email })));
    server.mailbox.setState("up");
  }

  it("leave the earlier code valid", async () => {
    const input = await requestCode();
    await sendFailingRequests(input.email, 1);

    expect((await verifyCode(input)).status).toBe(200);
  });

  it("do not count towards the limit of the address", async () => {
    const email = buildEmail();
    await sendFailingRequests(email, 5);

    expect((await api.post("/auth/code/request").send({ email })).status).toBe(204);
  });
});

describe("code requests", () => {
  it("are limited to 5 an hour per address", async () => {
    const email = buildEmail();
    await Promise.all(Array.from({ length: 5 }, () => requestCode(email)));

    const response = await api.post("/auth/code/request").send({ email });

    expect(response.body.error.code).toBe("rate_limited");
    expect(Number(response.headers["retry-after"])).toBeGreaterThan(3000);
  });

  it("are limited to 60 an hour per IP address", async () => {
    const requestFromOneIp = (email) =>
      api.post("/auth/code/request").set("X-Forwarded-For", "203.0.113.7").send({ email });
    const email = buildEmail();
    await Promise.all(Array.from({ length: 60 }, () => requestFromOneIp(email)));

    const response = await requestFromOneIp(buildEmail());

    expect(response.status).toBe(429);
  });
});

describe("a session", () => {
  it("has a token that expires after an hour", async () => {
    const { token } = await signIn();
    server.setNow("2027-03-08T10:20:00Z");

    expect((await getAccount(token)).status).toBe(401);
  });

  it("has a token that also expires if it was used before", async () => {
    const { token } = await signIn();
    await getAccount(token).expect(200);
    server.setNow("2027-03-08T10:20:00Z");

    expect((await getAccount(token)).status).toBe(401);
  });

  it("rejects a token with a changed signature", async () => {
    const { token } = await signIn();

    expect((await getAccount(token.replace(/[^.]+$/, "A".repeat(43)))).status).toBe(401);
  });

  it("is extended by each refresh", async () => {
    const { refreshToken } = await signIn();
    server.setNow("2027-05-01T00:00:00Z");
    await api.post("/auth/refresh").send({ refreshToken });
    server.setNow("2027-06-15T00:00:00Z");

    const response = await api.post("/auth/refresh").send({ refreshToken });

    expect((await getAccount(response.body.token)).status).toBe(200);
  });

  it("expires after 60 days without use", async () => {
    const { refreshToken } = await signIn();
    server.setNow("2027-05-07T09:20:00Z");

    expect((await api.post("/auth/refresh").send({ refreshToken })).status).toBe(401);
  });

  it("does not store its refresh token in plain text", async () => {
    const { refreshToken } = await signIn();

    expect(JSON.stringify(await server.context.db.select().from(sessions))).not.toContain(refreshToken);
  });

  it("ends at sign-out, while another session of the user continues", async () => {
    const email = buildEmail();
    const tokens = [(await signIn(email)).token, (await signIn(email)).token];

    await api.post("/auth/logout").set("Authorization", `Bearer ${tokens[0]}`);

    const responses = await Promise.all(tokens.map(getAccount));
    expect(responses.map(({ status }) => status)).toEqual([401, 200]);
  });
});
