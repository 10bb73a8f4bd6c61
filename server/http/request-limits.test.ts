import { expect, it } from "vitest";
import { buildAnonymousApi, createUser } from "@/dev/testing/fixtures";
import { setUpTestServer } from "@/dev/testing/set-up-test-server";
import { DEFAULT_RATE_LIMITS } from "./rate-limits";

const server = await setUpTestServer({ rateLimits: { ...DEFAULT_RATE_LIMITS, requestsPerMin: 5 } });

async function createLimitedUser() {
  const user = await createUser(server);
  await Promise.all(Array.from({ length: 5 }, () => user.api.get("/me")));
  return user;
}

it("answers a user over the request limit with 429 and Retry-After", async () => {
  const user = await createLimitedUser();

  const response = await user.api.get("/me");

  expect(response).toMatchObject({ status: 429, headers: { "retry-after": expect.stringMatching(/^\d+$/) } });
});

it("counts each user's requests separately", async () => {
  await createLimitedUser();
  const otherUser = await createUser(server);

  expect((await otherUser.api.get("/me")).status).toBe(200);
});

it("limits sign-in requests per IP address", async () => {
  const sendRefresh = () => buildAnonymousApi(server).post("/auth/refresh").send({ refreshToken: "unknown" });

  const responses = await Promise.all(Array.from({ length: 6 }, sendRefresh));

  expect(responses.map(({ status }) => status).sort()).toEqual([401, 401, 401, 401, 401, 429]);
});

it("answers a JSON body over 256 kB with payload_too_large", async () => {
  const user = await createUser(server);

  const response = await user.api.patch("/me").send({ name: "x".repeat(300_000) });

  expect(response).toMatchObject({ status: 413, body: { error: { code: "payload_too_large" } } });
});

it.each([
  ["invalid JSON", (api) => api.patch("/me").type("json").send('{"name":')],
  ["a missing body", (api) => api.patch("/me")],
  ["an invalid percent-encoding", (api) => api.get("/bookings/%E0%A4%A")],
])("answers %s with validation_failed", async (_description, sendRequest) => {
  const response = await sendRequest((await createUser(server)).api);

  expect(response).toMatchObject({ status: 400, body: { error: { code: "validation_failed" } } });
});
